/** What attachments need from a platform: one private folder of encrypted files. */

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** With the number of bytes moved so far. */
  onProgress(bytes: number): void;
}

export interface TransferReply {
  status: number;
  /** Empty when a download succeeded. */
  body: string;
}

/** Names are ids. A file that was being written when the app stopped may be left incomplete. */
export interface Files {
  write(name: string, pieces: AsyncIterable<Uint8Array>): Promise<void>;
  read(name: string): AsyncIterable<Uint8Array>;
  list(): Promise<string[]>;
  /** Does nothing if there is no such file. */
  remove(name: string): Promise<void>;
  /** The file in the form that this platform's HTTP client sends from the disk. It must send a length. */
  asRequestBody(name: string): Promise<{ data: unknown; headers?: Record<string, string> }>;
  /** Writes the file if the answer is 200. Rejects when the connection fails or is aborted. */
  download(name: string, request: TransferRequest): Promise<TransferReply>;
  /** Removes every unencrypted copy that a picker, the viewer or the share sheet needed. */
  clearTemporary(): Promise<void>;
}

/** A file that the member picked. Nothing is read until `read` is called. */
export interface FileSource {
  name: string;
  mimeType: string;
  sizeBytes: number;
  width?: number;
  height?: number;
  read(): AsyncIterable<Uint8Array>;
}
