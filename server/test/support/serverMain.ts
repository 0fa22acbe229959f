/** The child's side of `startServerProcess`. */
import { readConfig } from '../../src/config/config.ts';
import { createLog } from '../../src/log.ts';
import { startServer } from '../../src/server.ts';
import { TestClock } from './clock.ts';
import { Inbox } from './mail.ts';
import type { ChildReport } from './serverProcess.ts';

const report = (message: ChildReport): void => void (process.connected && process.send!(message));

const [offsetMs, mailMode] = process.argv.slice(2);
const config = readConfig(process.env);
const clock = new TestClock();
clock.advance(Number(offsetMs));
const forwarding = new Inbox();
forwarding.send = async (mail) => report({ mail });

const server = await startServer(config, {
  clock,
  log: createLog(config.logLevel, process.stdout),
  mailer: mailMode === 'captured' ? forwarding : undefined,
});

process.on('message', async (target: Pick<TestClock, 'offsetMs' | 'stoppedAt'>) => {
  clock.stoppedAt = target.stoppedAt;
  clock.advance(target.offsetMs - clock.offsetMs);
  await server.scheduler.runDue();
  report({ advanced: true });
});
process.once('SIGTERM', () => process.disconnect!());
// Also when the test's process dies, so that no server is left behind.
process.once('disconnect', () => void server.close());
report({ listening: true });
