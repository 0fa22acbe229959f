export { Calls } from './calls.ts';
export type { EndReason } from './machine/state.ts';
export type { AudioRoute, LinkQuality } from './media/index.ts';
export type * from './views.ts';
