import NativeSteadyClock from '../../native/NativeSteadyClock';

export const steadyTime = (): number => NativeSteadyClock.now();
