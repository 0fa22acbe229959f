import { safeFileName } from '@bulkhead/protocol/attachments';
import type { Lease, Outlets } from './types';

function leaseBlob(bytes: Uint8Array, type: string): Lease {
  const uri = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type }));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

export const outlets: Outlets = {
  imageOf: leaseBlob,

  share(bytes, name) {
    // A blob has the app's origin, so it never gets a type that a browser would open as a page.
    const lease = leaseBlob(bytes, 'application/octet-stream');
    const link = { href: lease.uri, download: safeFileName(name) };
    Object.assign(document.createElement('a'), link).click();
    return Promise.resolve(lease);
  },
};
