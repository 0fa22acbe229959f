/** There is no crash service. The system log is the only place where a fault can be seen. */
// eslint-disable-next-line no-console
export const reportFault = (error: unknown): void => console.error(error);
