import { install, run } from './shell.mjs';

install();
run('npx expo export --platform web --output-dir dist');
