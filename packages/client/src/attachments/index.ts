export { Attachments } from './attachments.ts';
export { requireAllowedSize } from './cipherStreams.ts';
export type * from './files.ts';
export { eraseAllFiles, sweepFilesLocked } from './localCopies.ts';
export { TransferCancelled } from './transfers.ts';
