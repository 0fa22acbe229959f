/** The retention rules, applied by the server and mirrored by the client. `null` means no timer. */
import { z } from 'zod';

export const RETENTION_CHOICES = [300, 3600, 86_400, 604_800, 2_592_000] as const;

export const retentionSeconds = z.literal(RETENTION_CHOICES).nullable();
export type RetentionSeconds = z.output<typeof retentionSeconds>;

export interface RetentionPolicy {
  maxRetentionSeconds: RetentionSeconds;
  forcedRetentionSeconds: RetentionSeconds;
}

export function shorterRetention(a: RetentionSeconds, b: RetentionSeconds): RetentionSeconds {
  return (a ?? Infinity) <= (b ?? Infinity) ? a : b;
}

/** The timer that a message gets under a chat's choice. */
export function effectiveRetention(
  choice: RetentionSeconds,
  policy: RetentionPolicy,
): RetentionSeconds {
  return policy.forcedRetentionSeconds ?? shorterRetention(choice, policy.maxRetentionSeconds);
}

export function isRetentionAllowed(choice: RetentionSeconds, policy: RetentionPolicy): boolean {
  return effectiveRetention(choice, policy) === choice;
}

/**
 * The timer for a message that was written under `written` and leaves now. One that waited offline
 * keeps its shorter timer. The server accepts a message only if this leaves its timer unchanged.
 */
export function retentionAtSend(
  written: RetentionSeconds,
  chatChoice: RetentionSeconds,
  policy: RetentionPolicy,
): RetentionSeconds {
  return effectiveRetention(shorterRetention(written, chatChoice), policy);
}

export function expiryOf(sentAt: number, retention: RetentionSeconds): number | null {
  return retention === null ? null : sentAt + retention * 1000;
}
