import { spawn } from 'node:child_process';
import './build-web.mjs';
import { serve } from './serve.mjs';

// A browser keeps its data per address, so the port must stay the same from one run to the next.
const port = Number(process.env.PORT ?? 8080);
const { url } = await serve(port).catch((error) => {
  if (error.code !== 'EADDRINUSE') throw error;
  console.error(
    `Port ${port} is in use. Stop what is using it, or set PORT (each port has its own budgets).`,
  );
  process.exit(1);
});
console.log(`\nBudget Calculator is running at ${url} (Ctrl+C stops it)`);

const opener = { darwin: 'open', win32: 'explorer' }[process.platform] ?? 'xdg-open';
spawn(opener, [url], { stdio: 'ignore' }).on('error', () => console.log('Open that address in a browser.'));
