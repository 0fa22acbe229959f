export const ADMIN_ERRORS = { last_admin: 409 } as const;
