import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';

/** Runs a program in the foreground, and exits as it did if it fails. */
export function run(command: string, args: string[], env: NodeJS.ProcessEnv = {}): void {
  const { status } = spawnSync(command, args, {
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}

/** Starts a program at the lowest priority. The function returned shows its output and ends as `run` does. */
export function runMeanwhile(command: string, args: string[]): () => Promise<void> {
  const child = spawn('nice', ['-n', '19', command, ...args]);
  const closed = once(child, 'close');
  process.on('exit', () => child.kill());
  return async () => {
    child.stdout.pipe(process.stdout);
    child.stderr.pipe(process.stderr);
    await closed;
    if (child.exitCode !== 0) process.exit(child.exitCode ?? 1);
  };
}
