import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { commands } from './officeMain.mts';

export type Office = Awaited<ReturnType<typeof openOffice>>;

/** Starts officeMain.mts, whose commands are then asked one at a time. */
export async function openOffice() {
  const child = fork(join(__dirname, 'officeMain.mts'), { execArgv: ['--no-warnings'] });
  const exit = once(child, 'exit');
  const reply = async () => {
    const [message] = await Promise.race([once(child, 'message'), exit]);
    if (!child.connected || message.error)
      throw new Error(message?.error ?? 'The office process ended');
    return message.result;
  };
  await reply();
  return {
    ask(name: keyof typeof commands, argument?: unknown) {
      child.send({ name, argument });
      return reply();
    },
    async close() {
      child.disconnect();
      await exit;
    },
  };
}
