import type { Command } from 'commander';
import { type Config, readConfig } from '../config/config.ts';
import { CHECKS, Warning } from './checks.ts';

/** `fetch` and a host with several addresses both keep the real reason one level down. */
function reasonOf(error: unknown): string {
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? reasonOf(error.cause) : error.message;
}

async function examine(config: Config): Promise<void> {
  for (const [name, check] of Object.entries(CHECKS)) {
    const [verdict, finding] = await check(config).then(
      (found) => ['ok', found] as const,
      (error: unknown) => [error instanceof Warning ? 'note' : 'FAIL', reasonOf(error)] as const,
    );
    if (verdict === 'FAIL') process.exitCode = 1;
    console.log(`${verdict.padEnd(6)}${name.padEnd(13)}${finding}`);
  }
}

export function addDoctorCommand(program: Command): void {
  program
    .command('doctor')
    .description("check a running server's database, mail, blob store, relay and certificate")
    .action(() => examine(readConfig(process.env)));
}
