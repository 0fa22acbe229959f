export const managedWorkspaceCode = (): string | null => null;

/** A browser asks the server that it got the app from. */
export const lookupAddress = (): string => location.origin;
