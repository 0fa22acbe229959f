import { pipeline, Transform, type Readable } from 'node:stream';
import { countGarbage } from '@bulkhead/crypto/adapters/nodeGarbage';
import { DOWNLOAD_RECHECK_BYTES } from '@bulkhead/protocol/limits/files';
import { callerOf, requireGoodStanding } from '../devices/tokens.ts';
import type { Caller } from '../http/access.ts';
import type { CoreServices } from '../services.ts';
import { forbidden, known, requireSharedSeat } from '../walls/gate.ts';

/** Resolves with the blob's size. Unknown, expired, deleted and out of reach all look the same. */
async function requireReader(
  { database, walls, clock }: CoreServices,
  { workspaceId, userId }: Caller,
  id: string,
): Promise<number> {
  const { uploaderId, sizeBytes, dropAt } = known(
    await database.read
      .selectFrom('attachments')
      .innerJoin('attachmentReaders', 'attachmentId', 'attachments.id')
      .select(['uploaderId', 'sizeBytes', 'dropAt'])
      .where('attachments.workspaceId', '=', workspaceId)
      .where((row) => row.and({ id, userId }))
      .executeTakeFirst(),
  );
  if (uploaderId === null || (dropAt ?? Infinity) <= clock.now()) throw forbidden();
  const organisation = await walls.current(workspaceId);
  requireGoodStanding(known(organisation.people.get(userId)).status);
  requireSharedSeat(organisation, userId, uploaderId);
  return sizeBytes;
}

/** A long download is cut off by a wall, a deletion, an expiry or the end of the device's session. */
export async function openDownload(
  services: CoreServices,
  caller: Caller,
  id: string,
): Promise<{ sizeBytes: number; stream: Readable }> {
  const sizeBytes = await requireReader(services, caller, id);
  const blob = await services.blobs.get(id);
  if (!blob) throw forbidden();
  let unchecked = 0;
  const guard = new Transform({
    transform(piece: Buffer, _encoding, pass) {
      countGarbage(piece.length);
      if ((unchecked += piece.length) < DOWNLOAD_RECHECK_BYTES) return pass(null, piece);
      unchecked = 0;
      callerOf(services, caller.tokenHash)
        .then(() => requireReader(services, caller, id))
        .then(() => pass(null, piece), pass);
    },
  });
  // Fastify hears of a failure from the stream itself.
  return { sizeBytes, stream: pipeline(blob, guard, () => undefined) };
}
