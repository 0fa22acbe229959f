/** A PNG's signature and header chunk. */
export function pngOfSize(side: number): Buffer {
  const image = Buffer.from('89504e470d0a1a0a0000000d4948445200000000000000000806000000', 'hex');
  image.writeUInt32BE(side, 16);
  image.writeUInt32BE(side, 20);
  return image;
}
