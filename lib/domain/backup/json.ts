import { Refusal } from '../budget';
import { cleanName, shorten } from '../text';
import { FILE_TOO_LARGE, MAX_BACKUP_BYTES } from './format';

const MAX_DEPTH = 64;
const DETAIL_LIMIT = 120;

function textOf(bytes: Uint8Array): string {
  if (bytes.length > MAX_BACKUP_BYTES) throw new Refusal(FILE_TOO_LARGE);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal('The file is not UTF-8 text. Save it as UTF-8, or export it again.');
  }
}

/** Follows brackets and quotes, to tell a cut-off or endlessly nested file from one that is just not JSON. */
function structureProblem(text: string): string | undefined {
  if (!/^\s*[[{]/.test(text)) return undefined;
  let depth = 0;
  let quoted = false;
  for (let at = 0; at < text.length; at++) {
    const character = text[at];
    if (character === '\\') at++;
    else if (character === '"') quoted = !quoted;
    else if (quoted) continue;
    else if (character === '{' || character === '[') depth++;
    else if (character === '}' || character === ']') depth--;
    if (depth > MAX_DEPTH) return 'The file is nested too deeply to be a budget backup.';
  }
  return depth > 0
    ? 'The file is cut off: its JSON stops before the end. Export or copy it again.'
    : undefined;
}

/** Hands the file's JSON to `read`. Whatever goes wrong is a `Refusal` that names the cause. */
export function withJson<Result>(bytes: Uint8Array, read: (json: unknown) => Result): Result {
  const text = textOf(bytes);
  if (!text.trim()) throw new Refusal('The file is empty.');
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    const detail = shorten(cleanName((error as Error).message), DETAIL_LIMIT);
    throw new Refusal(structureProblem(text) ?? `The file is not valid JSON (${detail}).`);
  }
  try {
    return read(json);
  } catch (error) {
    const problem = structureProblem(text);
    throw problem ? new Refusal(problem) : error;
  }
}
