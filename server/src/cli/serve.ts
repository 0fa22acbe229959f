import type { Command } from 'commander';
import { type Config, readConfig } from '../config/config.ts';
import { type RunningServer, startServer } from '../server.ts';
import { reportFailure } from './support.ts';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];

/** Starts the server and keeps it running until the process is told to stop. */
export async function serve(config: Config): Promise<RunningServer> {
  const server = await startServer(config);
  // A terminal and npm each pass on one Ctrl-C, so a repeated signal must not cut the stop short.
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => void server.close().catch(reportFailure));
  }
  console.log(`Bulkhead is listening at ${config.publicUrl}`);
  return server;
}

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('serve the API, the socket and the browser app')
    .action(async () => {
      await serve(readConfig(process.env));
    });
}
