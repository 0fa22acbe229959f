/** The one place where plaintext meets the server. It passes through memory and is never kept. */
import {
  createFileDecryptor,
  encryptedFileSize,
  isCryptoError,
  throughCipher,
} from '@bulkhead/crypto';
import { nodePrimitives } from '@bulkhead/crypto/adapters/node';
import { safeFileName } from '@bulkhead/protocol/attachments';
import {
  dateFields,
  EXPORT_HEADER,
  exportDocument,
  exportOrder,
  foldersOf,
  type ExportOrder,
} from '@bulkhead/protocol/documentSystem';
import { Refusal } from '@bulkhead/protocol/errors';
import { EXPORT_RATE } from '@bulkhead/protocol/limits/files';
import type { FastifyRequest } from 'fastify';
import { encryptedFileIn, type FileBody } from '../attachments/requestBody.ts';
import { appendAudit } from '../audit/log.ts';
import { confirmCaller } from '../devices/tokens.ts';
import type { Caller } from '../http/access.ts';
import { route } from '../http/route.ts';
import type { CoreServices } from '../services.ts';
import { known } from '../walls/gate.ts';
import type { Organisation } from '../walls/organisation.ts';
import { workspaceById } from '../workspaces/workspaces.ts';
import { ConnectionFailure } from './problems.ts';
import { loadSystem } from './settings.ts';
import { createTransport } from './transport.ts';
import { WebDav, type Path } from './webDav.ts';

function orderIn({ headers }: FastifyRequest): ExportOrder {
  try {
    const json = Buffer.from(String(headers[EXPORT_HEADER]), 'base64url').toString();
    return exportOrder.parse(JSON.parse(json));
  } catch {
    throw new Refusal('invalid_request', `The ${EXPORT_HEADER} header is missing or malformed`);
  }
}

function requireExportAllowed({ policy }: Organisation): void {
  if (!policy.allowExport) throw new Refusal('export_blocked', 'Policy does not allow export.');
}

async function* decrypted(fileKey: Uint8Array, { bytes }: FileBody): AsyncIterable<Uint8Array> {
  try {
    yield* throughCipher(await createFileDecryptor(nodePrimitives, fileKey), bytes);
  } catch (error) {
    throw isCryptoError(error) ? new Refusal('file_damaged', 'The key does not open it.') : error;
  }
}

/** The log cannot be edited, so it gets no file or chat name. */
const recordExport = (
  { database, walls }: CoreServices,
  caller: Caller,
  sizeBytes: number,
): Promise<void> =>
  database.write(caller.workspaceId, async (write) => {
    const organisation = await walls.inWrite(write);
    await confirmCaller(write, caller);
    requireExportAllowed(organisation);
    const event = { actorId: caller.userId, detail: { sizeBytes } };
    await appendAudit(write, organisation, { ...event, action: 'document.export' });
  });

async function exportFile(
  services: CoreServices,
  caller: Caller,
  { fileKey, sizeBytes, name, chatName }: ExportOrder,
  file: FileBody,
): Promise<Path> {
  const { database, walls, vault, clock } = services;
  const organisation = await walls.current(caller.workspaceId);
  requireExportAllowed(organisation);
  const system = await loadSystem(database.read, caller.workspaceId);
  if (!system) throw new Refusal('no_document_system', 'No document system is connected.');
  if (file.sizeBytes !== encryptedFileSize(sizeBytes)) {
    throw new Refusal('invalid_request', 'The body is not a file of the declared size');
  }
  const folders = foldersOf(system.config.folderTemplate, {
    ...dateFields(clock.now()),
    workspace: (await workspaceById(database.read, caller.workspaceId)).name,
    member: known(organisation.people.get(caller.userId)).displayName,
    chat: chatName,
  });
  const dav = await WebDav.connect(createTransport(services.config), system.openWith(vault));
  await dav.makeFolders(folders);
  return dav.add(folders, safeFileName(name), { sizeBytes, bytes: decrypted(fileKey, file) }, () =>
    recordExport(services, caller, sizeBytes),
  );
}

export const exportRoute = route(
  exportDocument,
  'member',
  async ({ services, caller, request, reply }) => {
    const file = encryptedFileIn(request, reply);
    try {
      return { path: (await exportFile(services, caller, orderIn(request), file)).join('/') };
    } catch (error) {
      if (!(error instanceof ConnectionFailure)) throw error;
      const { problem } = error;
      request.log.warn({ problem }, 'An export to the document system failed');
      throw new Refusal('export_failed', 'Export failed', { problem });
    }
  },
  { streamsBody: true, rate: EXPORT_RATE },
);
