import { join } from 'node:path';

/** For a spawned Node's environment. Compiling is much of what its start costs. */
export const COMPILE_CACHE = {
  NODE_COMPILE_CACHE: join(import.meta.dirname, '../../../.cache/node'),
};
