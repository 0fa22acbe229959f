export { startTimer as startBackgroundTimer } from '@bulkhead/client/calls/media/startTimer';

export const showOverLockScreen = (): (() => void) => () => undefined;

export const unlockPhone = (): Promise<boolean> => Promise.resolve(true);
