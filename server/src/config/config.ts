/** Turns the environment into the server's configuration, or says which settings are wrong. */
import { join, resolve } from 'node:path';
import type { Workspace } from '@bulkhead/protocol/workspace';
import type { DatabaseLocation } from '../database/database.ts';
import type { RelaySettings } from '../relay/index.ts';
import { conflictsIn } from './conflicts.ts';
import { isLoopback, type Settings, settingsSchema } from './settings.ts';

export type Environment = Record<string, string | undefined>;

export interface S3Settings {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface Config {
  dataDirectory: string;
  appDirectory: string;
  host: string;
  port: number;
  /** An origin, with no trailing slash. */
  publicUrl: string;
  /** The public address is localhost, so only people at this machine can be using the server. */
  isLocal: boolean;
  tls: { certFile: string; keyFile: string } | null;
  trustedProxies: string[];
  deploymentMode: Workspace['deploymentMode'];
  logLevel: Settings['LOG_LEVEL'];
  requestsPerMinute: { public: number; device: number };
  metrics: { host: string; port: number } | null;
  database: DatabaseLocation;
  /** Null means that the secret is kept in the data folder. */
  serverSecret: string | null;
  smtp: { url: string; from: string } | null;
  s3: S3Settings | null;
  attachmentQuotaBytes: number;
  relay: RelaySettings;
  android: { packageName: string; fingerprints: string[] } | null;
  iosAppId: string | null;
  /** Other pages, such as the provider's, that may use this server's passkeys. */
  passkeyOrigins: string[];
}

export class ConfigError extends Error {
  constructor(problems: string[]) {
    super(['The configuration is not valid:', ...new Set(problems)].join('\n  '));
    this.name = 'ConfigError';
  }
}

export const localUrl = (port: number): string => new URL(`http://localhost:${port}`).origin;

export const databaseFileIn = (folder: string): string => join(folder, 'bulkhead.sqlite');

function readSettings(environment: Environment): Settings {
  // Unit files and containers often pass a setting that is not used as an empty one.
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new ConfigError(error.issues.map(({ path, message }) => `${String(path[0])} ${message}`));
  }
  const conflicts = conflictsIn(data);
  if (conflicts.length > 0) throw new ConfigError(conflicts);
  return data;
}

/** The group of settings, or null if it is not in use. */
function whenSet<Group extends object>(
  group: Group,
): { [Name in keyof Group]: NonNullable<Group[Name]> } | null {
  const isSet = Object.values(group).every((value) => value !== undefined);
  return isSet ? (group as { [Name in keyof Group]: NonNullable<Group[Name]> }) : null;
}

export function readConfig(environment: Environment): Config {
  const settings = readSettings(environment);
  const dataDirectory = resolve(settings.BULKHEAD_DATA);
  const publicUrl = settings.PUBLIC_URL ?? localUrl(settings.PORT);
  const { hostname } = new URL(publicUrl);
  const turn = whenSet({ urls: settings.TURN_URLS, secret: settings.TURN_SECRET });
  return {
    dataDirectory,
    appDirectory: resolve(settings.APP_DIRECTORY ?? join(import.meta.dirname, '../../../app/dist')),
    host: settings.HOST,
    port: settings.PORT,
    publicUrl,
    isLocal: isLoopback(hostname),
    tls: whenSet({ certFile: settings.TLS_CERT_FILE, keyFile: settings.TLS_KEY_FILE }),
    trustedProxies: settings.TRUSTED_PROXIES,
    deploymentMode: settings.DEPLOYMENT_MODE,
    logLevel: settings.LOG_LEVEL,
    requestsPerMinute: {
      public: settings.PUBLIC_REQUESTS_PER_MINUTE,
      device: settings.DEVICE_REQUESTS_PER_MINUTE,
    },
    metrics: whenSet({ host: settings.METRICS_HOST, port: settings.METRICS_PORT }),
    database: whenSet({ url: settings.DATABASE_URL }) ?? {
      file: databaseFileIn(dataDirectory),
    },
    serverSecret: settings.SERVER_SECRET ?? null,
    smtp: whenSet({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    s3: whenSet({
      endpoint: settings.S3_ENDPOINT,
      bucket: settings.S3_BUCKET,
      region: settings.S3_REGION,
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    }),
    attachmentQuotaBytes: settings.ATTACHMENT_QUOTA_MB * 2 ** 20,
    relay: turn
      ? { kind: 'external', ...turn }
      : {
          kind: 'embedded',
          publicHost: settings.RELAY_HOST ?? hostname,
          port: settings.RELAY_PORT ?? settings.PORT,
        },
    android: whenSet({
      packageName: settings.ANDROID_PACKAGE,
      fingerprints: settings.ANDROID_CERT_FINGERPRINTS,
    }),
    iosAppId: settings.IOS_APP_ID ?? null,
    passkeyOrigins: settings.PASSKEY_ORIGINS,
  };
}
