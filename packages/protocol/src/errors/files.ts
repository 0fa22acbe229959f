export const FILE_ERRORS = { file_too_large: 413 } as const;
