import { Signal, type Observable } from '@bulkhead/client/observable';

/** A phone runs one copy of the app, so its profile is never contested. */
export const profileOpenElsewhere: Observable<boolean> = new Signal(false);
export const ownProfile = (): Promise<void> => Promise.resolve();
export const takeOverProfile = (): void => undefined;
