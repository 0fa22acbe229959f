/** Jest 29 does not know this built-in module by name. */
export const { DatabaseSync } = process.getBuiltinModule('node:sqlite');
