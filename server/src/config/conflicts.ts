/** Settings that are each valid but do not work together. */
import { isLoopback, type Settings } from './settings.ts';

const SET_TOGETHER: (keyof Settings)[][] = [
  ['TLS_CERT_FILE', 'TLS_KEY_FILE'],
  ['SMTP_URL', 'MAIL_FROM'],
  ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  ['TURN_URLS', 'TURN_SECRET'],
  ['ANDROID_PACKAGE', 'ANDROID_CERT_FINGERPRINTS'],
];

const HOW_TO_ENCRYPT = 'set TLS_CERT_FILE and TLS_KEY_FILE, or name your proxy in TRUSTED_PROXIES';

function missingPartners(settings: Settings): string[] {
  return SET_TOGETHER.flatMap((names) => {
    const given = names.find((name) => settings[name] !== undefined);
    const missing = given ? names.filter((name) => settings[name] === undefined) : [];
    return missing.map((name) => `${name} is needed because ${given} is set`);
  });
}

function transportConflicts(settings: Settings): string[] {
  const isEncrypted = settings.TLS_CERT_FILE !== undefined || settings.TRUSTED_PROXIES.length > 0;
  const promisesTls = settings.PUBLIC_URL?.startsWith('https:') === true;
  if (isEncrypted) {
    return promisesTls ? [] : ['PUBLIC_URL must be the https:// address that members use'];
  }
  if (!isLoopback(settings.HOST)) {
    return [`HOST is not a loopback address, and plain HTTP is refused: ${HOW_TO_ENCRYPT}`];
  }
  return promisesTls ? [`PUBLIC_URL starts with https://, so ${HOW_TO_ENCRYPT}`] : [];
}

export function conflictsIn(settings: Settings): string[] {
  const conflicts = [...missingPartners(settings), ...transportConflicts(settings)];
  if (settings.DATABASE_URL && !settings.SERVER_SECRET) {
    conflicts.push(
      'SERVER_SECRET is needed with DATABASE_URL, so that every node has the same one',
    );
  }
  return conflicts;
}
