#!/usr/bin/env node
// An installed command starts on the machine's own Node, and the server needs the package's.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { constants } from 'node:os';
import { fileURLToPath } from 'node:url';

const node = createRequire(import.meta.url).resolve('node/package.json');
const program = node.replace(/package\.json$/, 'bin/node');
const main = fileURLToPath(new URL('../server/dist/cli/main.js', import.meta.url));

const child = spawn(program, [main, ...process.argv.slice(2)], { stdio: 'inherit' });
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
child.on('exit', (code, signal) => process.exit(code ?? 128 + constants.signals[signal]));
child.on('error', () => {
  console.error(
    'Node 24 was not installed. Install again, and let the "node" package run its script.',
  );
  process.exit(1);
});
