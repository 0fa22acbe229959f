import { z } from 'zod';

/** Short-lived TURN credentials for one person in one call. */
export const relayAccess = z.object({
  urls: z.array(z.string().regex(/^turns?:/)).min(1),
  username: z.string(),
  credential: z.string(),
});

export type RelayAccess = z.infer<typeof relayAccess>;
