/** The real server in a child process, for measuring it alone or killing it. */
import { type ChildProcess, fork } from 'node:child_process';
import { on, once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { readConfig } from '../../src/config/config.ts';
import { createLog } from '../../src/log.ts';
import type { Mail } from '../../src/mail/mailer.ts';
import { closeServices, openServices } from '../../src/services.ts';
import { TestClock } from './clock.ts';
import { COMPILE_CACHE } from './compileCache.ts';
import { Inbox } from './mail.ts';
import { createPlace } from './place.ts';
import { freePort } from './ports.ts';
import { keepLog, type TestServerOptions, type TestTarget } from './server.ts';

const RESET_PEAK = '5';

export type ChildReport = { listening: true } | { mail: Mail } | { advanced: true };

export interface ServerProcess extends TestTarget {
  child: ChildProcess;
  /** SIGKILL. `restart` brings it back. */
  kill(): Promise<void>;
  /** The most resident memory that it has had since the last call, from Linux's /proc. */
  takePeakMb(): number;
}

export interface ServerProcessOptions extends TestServerOptions {
  /** The process dies if its heap needs more. */
  heapMb?: number;
}

async function nextReport<Key extends string>(
  child: ChildProcess,
  key: Key,
): Promise<Extract<ChildReport, Record<Key, unknown>>> {
  for await (const [report] of on(child, 'message', { close: ['exit'] })) {
    if (key in report) return report;
  }
  throw new Error(`The server process ended with code ${child.exitCode}`);
}

async function end(child: ChildProcess, signal: NodeJS.Signals): Promise<void> {
  if (child.kill(signal)) await once(child, 'exit');
}

/** Its `services` are the test's own, on the same database, as an operator's command has them. */
export async function startServerProcess(
  options: ServerProcessOptions = {},
): Promise<ServerProcess> {
  const place = options.place ?? (await createPlace());
  const clock = options.clock ?? new TestClock();
  const mail = options.mail instanceof Inbox ? options.mail : new Inbox();
  const logs: string[] = [];
  const env = { ...place.env, PORT: String(await freePort()), ...options.env };

  async function start(): Promise<ChildProcess> {
    const mailMode = options.mail === 'configured' ? 'configured' : 'captured';
    const child = fork(new URL('serverMain.ts', import.meta.url), [`${clock.offsetMs}`, mailMode], {
      env: { PATH: process.env.PATH, ...COMPILE_CACHE, ...env },
      execArgv: options.heapMb ? [`--max-old-space-size=${options.heapMb}`] : [],
      serialization: 'advanced',
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    });
    createInterface(child.stdout!).on('line', (line) => keepLog(logs).write(`${line}\n`));
    child.on('message', (report: ChildReport) => {
      if ('mail' in report) void mail.send(report.mail);
    });
    await nextReport(child, 'listening');
    return child;
  }

  const child = await start();
  const log = createLog('warn', keepLog(logs));
  const services = await openServices(readConfig(env), { clock, log, mailer: mail });
  const server: ServerProcess = {
    url: `http://localhost:${env.PORT}`,
    child,
    services,
    place,
    clock,
    mail,
    logs,
    async advance(ms) {
      clock.advance(ms);
      const advanced = nextReport(server.child, 'advanced');
      server.child.send({ offsetMs: clock.offsetMs, stoppedAt: clock.stoppedAt });
      await advanced;
    },
    stop: () => end(server.child, 'SIGTERM'),
    kill: () => end(server.child, 'SIGKILL'),
    takePeakMb() {
      const folder = `/proc/${server.child.pid}`;
      const [, kib] = /VmHWM:\s+(\d+)/.exec(readFileSync(`${folder}/status`, 'utf8'))!;
      writeFileSync(`${folder}/clear_refs`, RESET_PEAK);
      return Number(kib) / 1024;
    },
    async restart() {
      await server.stop();
      server.child = await start();
    },
    async close() {
      await server.stop();
      await closeServices(services);
      if (!options.place) await place.remove();
    },
  };
  return server;
}
