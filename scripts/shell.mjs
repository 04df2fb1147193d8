import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Runs a command line in the project's folder, and stops the script if it fails. */
export function run(command, env = {}) {
  console.log(`\n> ${command}`);
  const { status } = spawnSync(command, {
    cwd: ROOT,
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}

/** Installs the packages, unless they are newer than the files that list them. */
export function install() {
  const changed = (file) => fs.statSync(path.join(ROOT, file), { throwIfNoEntry: false })?.mtimeMs ?? 0;
  const lock = changed('package-lock.json');
  if (changed('node_modules/.package-lock.json') >= Math.max(lock, changed('package.json'), 1)) return;
  // The archive that `npm pack` makes has no lock file.
  run(`npm ${lock ? 'ci' : 'install'} --include=dev --no-audit --no-fund`);
}
