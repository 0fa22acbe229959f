import { uploadAttachment } from '@bulkhead/protocol/attachments';

/** Stores some bytes as an encrypted file, and returns its id. */
export async function uploadFile(url: string, token: string): Promise<string> {
  const response = await fetch(url + uploadAttachment.path, {
    method: uploadAttachment.method,
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/octet-stream' },
    body: new Uint8Array(200),
  });
  return uploadAttachment.response.parse(await response.json()).storageKey;
}
