/** A phone never evicts an app's own files. */
export const keepStorage = (): void => undefined;
