/** What device management may preset. Every value has a fallback, so the app needs none of it. */
import { workspaceCode } from '@bulkhead/protocol/accountValues';
import { z } from 'zod';
import brand from '../../../brand/brand.json';
import NativeManagedConfig from '../../native/NativeManagedConfig';

const secureAddress = z.url({ protocol: /^https$/ });

export const managedWorkspaceCode = (): string | null =>
  workspaceCode.safeParse(NativeManagedConfig.getString('workspaceCode')).data ?? null;

/** The server that is asked for a workspace by its code. */
export const lookupAddress = (): string =>
  secureAddress.safeParse(NativeManagedConfig.getString('lookupAddress')).data ??
  brand.lookupAddress;
