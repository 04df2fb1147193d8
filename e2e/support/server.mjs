import { serve } from '../../scripts/serve.mjs';

export default async function startServer() {
  const { url, close } = await serve(0);
  process.env.APP_URL = url;
  return close;
}
