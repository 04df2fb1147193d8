import { ensureChromium } from './chromium.mjs';
import { install, run } from './shell.mjs';

install();
ensureChromium();
run('npx prettier --check .');
run('npm run lint');
run('npm run typecheck');
run('npm run test:unit');
run('npm run test:components');
run('npm run build:native');
run('npm run build:web');
run('npm run test:browser');
console.log('\nAll checks passed.');
