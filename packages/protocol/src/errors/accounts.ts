export const ACCOUNT_ERRORS = { invite_not_valid: 400 } as const;
