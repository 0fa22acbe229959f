/** A browser has no launch screen. */
export const hideSplash = (): void => undefined;
