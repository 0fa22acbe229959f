import type { ConnectionProblem } from '@bulkhead/protocol/documentSystem';

/** Why the document system could not be used. It holds nothing that the other side said. */
export class ConnectionFailure extends Error {
  readonly problem: ConnectionProblem;

  constructor(problem: ConnectionProblem) {
    super(problem);
    this.name = 'ConnectionFailure';
    this.problem = problem;
  }
}

const PROBLEM_BY_STATUS: Record<number, ConnectionProblem> = {
  401: 'credentials_refused',
  403: 'credentials_refused',
  404: 'not_found',
  // WebDAV's answer when a parent folder is missing.
  409: 'not_found',
  413: 'full',
  507: 'full',
};

export const failureOfStatus = (status: number): ConnectionFailure =>
  new ConnectionFailure(
    status >= 300 && status < 400 ? 'redirected' : (PROBLEM_BY_STATUS[status] ?? 'failed'),
  );
