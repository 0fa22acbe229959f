import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { setTimeout as pause } from 'node:timers/promises';

const KEPT_OUTPUT_CHARACTERS = 4000;
/** Under a test's own time limit, whose failure would not say what it was waiting for. */
const READY_WITHIN_MS = 100_000;

/** Resolves with a function that ends the program and deletes its folder. */
export async function runUntilReady(
  folder: string,
  [program, ...args]: [string, ...string[]],
  isReady: () => Promise<boolean>,
) {
  const child = spawn(program, args, {
    cwd: folder,
    env: { PATH: process.env.PATH, HOME: folder },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (text) => (output = (output + text).slice(-KEPT_OUTPUT_CHARACTERS)));
  }
  await once(child, 'spawn');
  const killWithTests = () => child.kill('SIGKILL');
  process.once('exit', killWithTests);
  async function close() {
    process.off('exit', killWithTests);
    if (child.kill('SIGKILL')) await once(child, 'exit');
    await rm(folder, { recursive: true, force: true });
  }

  const deadline = AbortSignal.timeout(READY_WITHIN_MS);
  while (!(await isReady().catch(() => false))) {
    const ending = child.exitCode ?? child.signalCode;
    if (ending !== null || deadline.aborted) {
      await close();
      const fate = ending === null ? 'never became ready' : `ended with ${ending}`;
      throw new Error(`${program} ${fate}:\n${output}`);
    }
    await pause(50);
  }
  return close;
}
