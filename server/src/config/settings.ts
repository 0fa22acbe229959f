/** Every environment variable that the server reads, each checked on its own. */
import { accessSync, constants } from 'node:fs';
import { isIP } from 'node:net';
import {
  DEVICE_REQUESTS_PER_MINUTE,
  PUBLIC_REQUESTS_PER_MINUTE,
} from '@bulkhead/protocol/limits/accounts';
import { ATTACHMENT_QUOTA_MB } from '@bulkhead/protocol/limits/files';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';

const MIN_SECRET_CHARACTERS = 32;

const wholeNumber = (min: number, max: number): z.ZodType<number, string> =>
  z
    .string()
    .refine(
      (text) => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max,
      `must be a whole number from ${min} to ${max}`,
    )
    .transform(Number);

const oneOf = <const Choice extends string>(...choices: Choice[]): z.ZodType<Choice> =>
  z.enum(choices, `must be one of ${choices.join(', ')}`);

const listOf = <Item>(item: z.ZodType<Item, string>): z.ZodType<Item[], string> =>
  z
    .string()
    .transform((text) => text.split(',').map((part) => part.trim()))
    .pipe(z.array(item));

const address = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must be an address such as ${example}`, abort: true });

export function isLoopback(host: string): boolean {
  const bare = host.replace(/^\[|\]$/g, '');
  if (isIP(bare)) return ipaddr.process(bare).range() === 'loopback';
  return bare === 'localhost' || bare.endsWith('.localhost');
}

/** Where a server is reached: a scheme, a host and a port, with TLS unless it is on loopback. */
export const serverOrigin = address(/^https?$/, 'https://chat.example.com')
  .transform((text) => new URL(text))
  .refine((url) => url.href === `${url.origin}/`, 'must have no path, query or user name')
  .refine(
    (url) => url.protocol === 'https:' || isLoopback(url.hostname),
    'must start with https:// unless it names localhost',
  )
  .transform((url) => url.origin);

const readableFile = z.string().check((check) => {
  try {
    accessSync(check.value, constants.R_OK);
  } catch {
    const message = `names a file that cannot be read: ${check.value}`;
    check.issues.push({ code: 'custom', message, input: check.value });
  }
});

const port = wholeNumber(0, 65_535);
const perMinute = wholeNumber(1, 1e9);
const text = z.string();

export const settingsSchema = z.object({
  BULKHEAD_DATA: text.default('data'),
  HOST: text.default('127.0.0.1'),
  PORT: port.default(8080),
  PUBLIC_URL: serverOrigin.optional(),
  TLS_CERT_FILE: readableFile.optional(),
  TLS_KEY_FILE: readableFile.optional(),
  TRUSTED_PROXIES: listOf(
    text.refine(
      (entry) => isIP(entry) !== 0 || ipaddr.isValidCIDR(entry),
      'must list addresses or ranges, such as 127.0.0.1,10.0.0.0/24',
    ),
  ).default([]),
  DEPLOYMENT_MODE: oneOf('on_premises', 'hosted').default('on_premises'),
  APP_DIRECTORY: text.optional(),
  LOG_LEVEL: oneOf('debug', 'info', 'warn', 'error', 'silent').default('info'),
  PUBLIC_REQUESTS_PER_MINUTE: perMinute.default(PUBLIC_REQUESTS_PER_MINUTE),
  DEVICE_REQUESTS_PER_MINUTE: perMinute.default(DEVICE_REQUESTS_PER_MINUTE),
  METRICS_HOST: text.default('127.0.0.1'),
  METRICS_PORT: port.optional(),

  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/bulkhead').optional(),
  SERVER_SECRET: text
    .min(MIN_SECRET_CHARACTERS, `must have at least ${MIN_SECRET_CHARACTERS} characters`)
    .optional(),

  SMTP_URL: address(/^smtps?$/, 'smtp://user:password@mail.example.com:587').optional(),
  MAIL_FROM: text.regex(z.regexes.html5Email, 'must be a bare email address').optional(),

  ATTACHMENT_QUOTA_MB: wholeNumber(1, 1e9).default(ATTACHMENT_QUOTA_MB),
  S3_ENDPOINT: address(/^https?$/, 'https://s3.example.com').optional(),
  S3_BUCKET: text.optional(),
  S3_ACCESS_KEY_ID: text.optional(),
  S3_SECRET_ACCESS_KEY: text.optional(),
  S3_REGION: text.default('us-east-1'),

  TURN_URLS: listOf(text.regex(/^turns?:\S+$/, 'must list turn: or turns: addresses')).optional(),
  TURN_SECRET: text.optional(),
  RELAY_HOST: text.optional(),
  RELAY_PORT: port.optional(),

  ANDROID_PACKAGE: text.regex(/^\w+(\.\w+)+$/, 'must be like com.example.chat').optional(),
  ANDROID_CERT_FINGERPRINTS: listOf(
    text
      .toUpperCase()
      .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'must list SHA-256 fingerprints, such as AB:12:…'),
  ).optional(),
  IOS_APP_ID: text
    .regex(/^[\dA-Z]{10}\.[\w.-]+$/, 'must be like ABCDE12345.com.example.chat')
    .optional(),
  PASSKEY_ORIGINS: listOf(serverOrigin).default([]),
});

export type Settings = z.output<typeof settingsSchema>;
