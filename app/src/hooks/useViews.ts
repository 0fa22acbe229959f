/** The engine's live views, as hooks. */
import type { ChatDetail, DeviceView, MessageView, PersonView } from '@bulkhead/client';
import type { Presence } from '@bulkhead/protocol/frames';
import { useMemo } from 'react';
import type { Loadable } from '../components/Loaded';
import { useEngine } from '../context/EngineContext';
import { useLoad } from './useEndpoint';
import { useObservable } from './useObservable';

/** Undefined while loading, null for a chat that this device does not know. */
export function useChat(chatId: string): ChatDetail | null | undefined {
  const engine = useEngine();
  return useObservable(useMemo(() => engine.chats.detail(chatId), [engine, chatId]));
}

export function useLatestMessage(chatId: string): MessageView | null | undefined {
  const engine = useEngine();
  return useObservable(useMemo(() => engine.chats.latest(chatId), [engine, chatId]));
}

export function usePerson(userId: string): PersonView {
  const engine = useEngine();
  return useObservable(useMemo(() => engine.people.view(userId), [engine, userId]));
}

export function usePresence(userId: string): Presence | null {
  const engine = useEngine();
  return useObservable(useMemo(() => engine.people.presence(userId), [engine, userId]));
}

export const DEVICES_QUERY = ['devices'];

export function useDevices(): Loadable<DeviceView[]> {
  const engine = useEngine();
  return useLoad(DEVICES_QUERY, () => engine.devices.list());
}
