/** The server could not be reached or stopped answering. The request may have taken effect. */
export class Unreachable extends Error {
  constructor() {
    super('No connection');
    this.name = 'Unreachable';
  }
}

/** The address is not a server's, or would carry traffic off this machine without TLS. */
export class InsecureAddress extends Error {
  constructor() {
    super('A server address must start with https://');
    this.name = 'InsecureAddress';
  }
}

/** Nothing was encrypted, because a recipient's keys did not check out or await my word. */
export class UntrustedKeys extends Error {
  readonly userId: string;
  readonly reason: 'held' | 'refused';

  constructor(userId: string, reason: 'held' | 'refused') {
    super(reason === 'held' ? 'A verified key has changed' : 'A key was not properly signed');
    this.name = 'UntrustedKeys';
    this.userId = userId;
    this.reason = reason;
  }
}

/** The device's store could not be read or written. Nothing changed. */
export class StoreFailure extends Error {
  constructor(message: string, cause?: unknown) {
    super(message, { cause });
    this.name = 'StoreFailure';
  }
}

/** An attachment's upload broke off. The message fails, and the member may retry it. */
export class UploadFailed extends Error {
  constructor() {
    super('The upload failed');
    this.name = 'UploadFailed';
  }
}
