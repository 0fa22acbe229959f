export const CALL_ERRORS = { call_full: 409 } as const;
