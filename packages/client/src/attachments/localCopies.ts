/** Which encrypted files this device keeps, and the removal of all others. */
import { discardedFiles, localFileOf } from '../history/rows.ts';
import { jobs, type Job } from '../outbox/jobs.ts';
import type { Platform } from '../platform.ts';
import { Store } from '../store/store.ts';
import { table } from '../store/table.ts';
import type { Files } from './files.ts';

/** By local id: files that are whole and belong to a message. One still in the outbox may be missing. */
export const localCopies = table<true>('localCopies', { plain: true });

export const fileOfJob = (job: Job | undefined): string | null =>
  job?.type === 'message' && job.content.type === 'text' ? localFileOf(job.content) : null;

/** A mark goes only after its file has, so a crash in between loses track of nothing. */
export async function removeDiscarded(store: Store, files: Files): Promise<void> {
  const discarded = (await store.range(discardedFiles)).map(([localId]) => localId);
  for (const localId of discarded) await files.remove(localId);
  await store.transact((transaction) => {
    for (const localId of discarded) {
      transaction.delete(discardedFiles, localId);
      transaction.delete(localCopies, localId);
    }
  });
}

/** What a killed app left: temporary copies, broken downloads, and files picked but never sent. */
export async function removeOrphans(store: Store, files: Files): Promise<void> {
  await files.clearTemporary();
  await removeDiscarded(store, files);
  const kept = await store.transact(async (transaction) => {
    const queued = (await transaction.range(jobs)).map(([, job]) => fileOfJob(job));
    const settled = (await transaction.range(localCopies)).map(([localId]) => localId);
    return new Set([...queued, ...settled]);
  });
  for (const name of await files.list()) if (!kept.has(name)) await files.remove(name);
}

/** For a locked app, after `sweepLocked`. It needs no store key. */
export async function sweepFilesLocked({ store, primitives, files }: Platform): Promise<void> {
  await files.clearTemporary();
  await removeDiscarded(new Store(store, primitives, null), files);
}

export async function eraseAllFiles({ files }: Pick<Platform, 'files'>): Promise<void> {
  await files.clearTemporary();
  for (const name of await files.list()) await files.remove(name);
}
