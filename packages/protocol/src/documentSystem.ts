/** The organisation's document management system, which the server reaches over WebDAV. */
import { z } from 'zod';
import { safeFileName } from './attachments.ts';
import { endpoint } from './endpoint.ts';
import {
  MAX_ADDRESS_CHARACTERS,
  MAX_CREDENTIAL_CHARACTERS,
  MAX_FILE_BYTES,
  MAX_FILE_LABEL_CHARACTERS,
  MAX_FOLDER_DEPTH,
  MAX_FOLDER_TEMPLATE_CHARACTERS,
} from './limits/files.ts';
import { jsonBytes, toBase64Url } from './values.ts';

export const FOLDER_FIELDS = ['workspace', 'member', 'chat', 'year', 'month', 'day'] as const;
export type FolderFields = Record<(typeof FOLDER_FIELDS)[number], string>;
export const DEFAULT_FOLDER_TEMPLATE = 'Messages/{chat}/{year}-{month}';

const FIELD = new RegExp(`\\{(${FOLDER_FIELDS.join('|')})\\}`, 'g');

const segmentsOf = (template: string): string[] =>
  template.split('/').filter((segment) => segment.trim() !== '');

/** The template is split before it is filled, so a value never adds or climbs a level. */
export const foldersOf = (template: string, fields: FolderFields): string[] =>
  segmentsOf(template).map((segment) =>
    safeFileName(segment.replace(FIELD, (_, name: keyof FolderFields) => fields[name])),
  );

/** The levels above the first field. */
export function sharedFoldersOf(template: string): string[] {
  const fixed = template.replace(/[^/]*\{.*/s, '');
  return segmentsOf(fixed).map(safeFileName);
}

export const dateFields = (instant: number): Pick<FolderFields, 'year' | 'month' | 'day'> => {
  const [year = '', month = '', day = ''] = new Date(instant).toISOString().split(/[-T]/);
  return { year, month, day };
};

function isPlainSegment(segment: string): boolean {
  const filled = segment.trim().replace(FIELD, 'x');
  return !/[{}]/.test(filled) && safeFileName(filled) === filled;
}

export const folderTemplate = z
  .string()
  .trim()
  .max(MAX_FOLDER_TEMPLATE_CHARACTERS)
  .refine((text) => segmentsOf(text).length <= MAX_FOLDER_DEPTH, 'has too many levels')
  .refine((text) => segmentsOf(text).every(isPlainSegment), 'has an unknown field or a bad name');

const LOOPBACK_HOST = /^((.+\.)?localhost|127(\.\d+){3}|\[::1\])$/;

function isServiceAddress(text: string): boolean {
  const { protocol, hostname, username, password, search, hash } = new URL(text);
  const isSecure = protocol === 'https:' || LOOPBACK_HOST.test(hostname);
  return isSecure && [username, password, search, hash].every((part) => part === '');
}

export const serviceAddress = z
  .url({ protocol: /^https?$/, abort: true })
  .max(MAX_ADDRESS_CHARACTERS)
  .refine(isServiceAddress, 'must start with https:// and hold no password or query');

/** It goes into a header, so it is one line. */
export const credential = z
  .string()
  .max(MAX_CREDENTIAL_CHARACTERS)
  .regex(/^[\x20-\x7e]*$/, 'must be printable ASCII');

const common = { baseUrl: serviceAddress, folderTemplate };

export const dmsConfig = z.discriminatedUnion('authType', [
  /** With a user name the secret is its password (Basic). Without, it is a bearer token. */
  z.object({ ...common, authType: z.literal('token'), username: credential }),
  /** The client credentials grant. The secret is the client's. */
  z.object({
    ...common,
    authType: z.literal('oauth'),
    tokenUrl: serviceAddress,
    clientId: credential.min(1),
    scope: credential,
  }),
]);
export type DmsConfig = z.output<typeof dmsConfig>;

/** Leave `secret` out to keep the saved one, which is allowed while `keepsSecret` holds. */
const dmsSettings = z.object({ config: dmsConfig, secret: credential.min(1).optional() });
export type DmsSettings = z.output<typeof dmsSettings>;

const destinationsOf = (config: DmsConfig): string =>
  config.authType === 'oauth' ? `${config.baseUrl} ${config.tokenUrl}` : config.baseUrl;

/** Otherwise an admin could read a saved secret by pointing it at a server of their own. */
export const keepsSecret = (saved: DmsConfig, next: DmsConfig): boolean =>
  destinationsOf(saved) === destinationsOf(next);

export const connectionProblem = z.enum([
  'unreachable',
  'untrusted_certificate',
  'internal_address',
  'credentials_refused',
  'redirected',
  'not_found',
  'full',
  'failed',
]);
export type ConnectionProblem = z.output<typeof connectionProblem>;

const path = '/admin/document-system';
const current = z.object({ config: dmsConfig.nullable() });

export const readDocumentSystem = endpoint({
  method: 'GET',
  path,
  summary: 'The document system that is connected, without its secret',
  response: current,
});

export const saveDocumentSystem = endpoint({
  method: 'PUT',
  path,
  summary: 'Connect a document system, or change its settings',
  body: dmsSettings,
  response: current,
});

export const disconnectDocumentSystem = endpoint({
  method: 'DELETE',
  path,
  summary: 'Disconnect the document system and erase its secret',
  response: current,
});

export const testDocumentSystem = endpoint({
  method: 'POST',
  path: `${path}/test`,
  summary: 'Write, rename and delete a small file with these settings, without saving them',
  body: dmsSettings,
  response: z.object({ problem: connectionProblem.nullable() }),
});

/** A header, because proxies log query strings. */
export const EXPORT_HEADER = 'bulkhead-export';

export const exportOrder = z.object({
  fileKey: jsonBytes(32),
  sizeBytes: z.int().min(0).max(MAX_FILE_BYTES),
  name: z.string().min(1).max(MAX_FILE_LABEL_CHARACTERS),
  chatName: z.string().max(MAX_FILE_LABEL_CHARACTERS),
});
export type ExportOrder = z.output<typeof exportOrder>;

export const encodeExportOrder = (order: ExportOrder): string =>
  toBase64Url(new TextEncoder().encode(JSON.stringify(z.encode(exportOrder, order))));

export const exportDocument = endpoint({
  method: 'POST',
  path: '/documents',
  summary: `Decrypt the file in the body into the document system. The ${EXPORT_HEADER} header is base64url JSON with its fileKey, sizeBytes, name and chatName`,
  response: z.object({ path: z.string() }),
});
