import type { BackgroundConnection } from './backgroundConnection';

/** A tab keeps its socket for as long as it is open. */
export const backgroundConnection: BackgroundConnection | null = null;
