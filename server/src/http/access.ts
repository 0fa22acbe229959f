/** Who may call a route. Every route names one rule, applied before and after its body is read. */
import type { DeviceStatus } from '@bulkhead/protocol/devices';
import type { DevicePlatform } from '@bulkhead/protocol/accountValues';
import { Refusal } from '@bulkhead/protocol/errors';
import type { Role } from '@bulkhead/protocol/workspace';

export interface Caller {
  workspaceId: string;
  userId: string;
  deviceId: string;
  role: Role;
  platform: DevicePlatform;
  deviceStatus: DeviceStatus;
  /** Lets a long-lived connection check again later without keeping the token. */
  tokenHash: string;
}

const DEVICES_ADMITTED = {
  /** Any signed-in device, even one that waits for approval. */
  anyDevice: ['active', 'pending', 'console'],
  /** A chat device, or one that waits to become one. */
  enrolling: ['active', 'pending'],
  /** The member's own account: a chat device or an admin-only browser. */
  account: ['active', 'console'],
  /** An approved chat device. */
  member: ['active'],
  /** An admin, on a chat device or an admin-only browser. */
  admin: ['active', 'console'],
} as const satisfies Record<string, DeviceStatus[]>;

export type SignedInRule = keyof typeof DEVICES_ADMITTED;
export type AccessRule = 'public' | SignedInRule;

export function requireAccess(caller: Caller, rule: SignedInRule): void {
  const admitted: readonly DeviceStatus[] = DEVICES_ADMITTED[rule];
  if (!admitted.includes(caller.deviceStatus)) {
    throw new Refusal(
      caller.deviceStatus === 'pending' ? 'approval_required' : 'browser_not_allowed',
    );
  }
  if (rule === 'admin' && caller.role !== 'admin') throw new Refusal('forbidden');
}
