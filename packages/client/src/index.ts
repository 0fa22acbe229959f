export { Api } from './connection/api.ts';
export type * from './engineInterface.ts';
export * from './errors.ts';
export type { Observable } from './observable.ts';
export type * from './platform.ts';
export type * from './views.ts';
