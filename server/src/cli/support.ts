/** What every command shares. */
import { Refusal } from '@bulkhead/protocol/errors';
import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';
import { ConfigError, readConfig } from '../config/config.ts';
import { explainFailure } from '../database/failures.ts';
import { NewerSchemaError } from '../database/migrations.ts';
import { closeServices, type CoreServices, openServices } from '../services.ts';

/** Opens the server's database for one command. The server may be running or not. */
export async function withServices<Result>(
  work: (services: CoreServices) => Promise<Result>,
): Promise<Result> {
  const config = readConfig(process.env);
  // A command prints its invites itself, so it has no use for mail on the terminal.
  const services = await openServices(config, config.smtp ? {} : { mailer: null });
  try {
    return await work(services);
  } finally {
    await closeServices(services);
  }
}

/** Checks an argument or option with the schema that the API uses for the same value. */
export const parsedBy =
  <Value>(schema: z.ZodType<Value>) =>
  (text: string): Value => {
    const { data, error } = schema.safeParse(text);
    if (error) throw new InvalidArgumentError(`${error.issues[0]?.message}.`);
    return data;
  };

/** Prints what the operator can act on as one message, and anything else with its stack. */
export function reportFailure(error: unknown): void {
  const explained = explainFailure(error);
  const isExpected = [Refusal, ConfigError, NewerSchemaError].some(
    (kind) => explained instanceof kind,
  );
  console.error(isExpected ? (explained as Error).message : error);
  if (explained !== error) console.error((error as Error).message);
  process.exitCode = 1;
}
