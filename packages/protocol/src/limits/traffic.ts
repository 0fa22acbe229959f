/** Writes waiting in one workspace on one node, past which the server answers `unavailable`. */
export const MAX_QUEUED_WRITES = 20_000;
