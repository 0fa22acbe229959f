import type { Files, TransferReply, TransferRequest } from '../attachments/index.ts';

/** `Files.download` where `fetch` streams its replies: in Node and in browsers, but not on phones. */
export async function fetchDownload(
  write: Files['write'],
  name: string,
  { url, headers, signal, onProgress }: TransferRequest,
): Promise<TransferReply> {
  const response = await fetch(url, { headers, signal, redirect: 'error' });
  const { status, body } = response;
  if (status !== 200 || !body) return { status, body: await response.text() };
  const reader = body.getReader();

  async function* pieces(): AsyncIterable<Uint8Array> {
    let received = 0;
    for (let next = await reader.read(); !next.done; next = await reader.read()) {
      onProgress((received += next.value.length));
      yield next.value;
    }
  }
  await write(name, pieces());
  return { status, body: '' };
}
