import { isRefusal } from '@bulkhead/protocol/errors';
import type { CallHost } from '../callHost.ts';
import { Unreachable, UntrustedKeys } from '../errors.ts';

/** For work that the machine repeats or times out, where only a fault of ours is worth a report. */
export const reportUnlessExpected =
  (host: CallHost) =>
  (error: unknown): void => {
    if (isRefusal(error) || error instanceof Unreachable || error instanceof UntrustedKeys) return;
    host.reportFault(error);
  };
