import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useEngine } from '../../context/EngineContext';
import { useAction } from '../../hooks/useAction';
import { useObservable } from '../../hooks/useObservable';
import { t } from '../../translations';
import { nameOf } from '../../utils/names';
import { someOf } from '../../utils/phrases';

const NAMES_SHOWN = 3;

/** A group's title, or else the first few of those people's names. */
export function useCallTitle(chatId: string | null, userIds: readonly string[]): string {
  const { people, chats } = useEngine();
  const shownIds = userIds.slice(0, NAMES_SHOWN).join();
  const views = useMemo(
    () => (shownIds ? shownIds.split(',').map((userId) => people.view(userId)) : []),
    [people, shownIds],
  );
  const subscribe = useCallback(
    (listener: () => void) => {
      const stops = [chats.list, ...views].map((source) => source.subscribe(listener));
      return () => stops.forEach((stop) => stop());
    },
    [chats, views],
  );
  return useSyncExternalStore(subscribe, () => {
    const group = chats.list.get().find(({ id, type }) => id === chatId && type === 'group');
    const names = views.map((view) => nameOf(view.get()));
    return group?.title ?? (someOf(names, userIds.length) || t('calls.call'));
  });
}

/** Calls those people. Whatever comes of it is shown by `CallFrame`. */
export function useStartCall(): (userIds: readonly string[], chatId?: string | null) => void {
  const { calls } = useEngine();
  return useAction((userIds: readonly string[], chatId?: string | null) =>
    calls.start(userIds, chatId),
  ).run;
}

export function useAcceptCall(): (callId: string) => void {
  const { calls } = useEngine();
  return useAction((callId: string) => calls.accept(callId)).run;
}

/** For the badge on the Calls tab. */
export function useUnseenCalls(): number {
  const history = useObservable(useEngine().calls.history);
  return history?.filter(({ seen }) => !seen).length ?? 0;
}
