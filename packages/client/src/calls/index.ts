export { Calls } from './calls.ts';
export type { AudioRoute, LinkQuality } from './media/index.ts';
export type * from './views.ts';
