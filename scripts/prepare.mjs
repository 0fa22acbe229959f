// npm runs this to pack, to install from git, and after every install in a checkout. The last of
// those needs no build, since `npm start` and the tests make their own.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

const NODE = 'node_modules/node/bin/node';
const { npm_command: command, INIT_CWD: calledFrom } = process.env;

if (['pack', 'publish'].includes(command) || calledFrom !== process.cwd()) {
  if (!existsSync(NODE)) await import('./install.mjs');
  // To standard error, so that `npm pack` prints only the tarball's name.
  process.exitCode = spawnSync(NODE, ['scripts/build.ts'], { stdio: ['ignore', 2, 2] }).status ?? 1;
}
