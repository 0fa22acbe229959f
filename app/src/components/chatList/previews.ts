/** Reads previews before their rows are drawn, so that each row is laid out once, complete. */
import type { ChatSummary, Engine } from '@bulkhead/client';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { Dimensions } from 'react-native';
import { useEngine } from '../../context/EngineContext';
import { useMembership } from '../../context/MembershipContext';
import { USUAL_ROW_HEIGHT } from '../PagedList';

/** Further than the list draws. */
const ROWS_BEHIND = 15;
const ROWS_AHEAD = 27;
/** A slow or failing disk delays the list by no more than this. */
const LONGEST_WAIT_MS = 250;
/** By then the first rows are watching for themselves. */
const HAND_OVER_MS = 1000;

class PreviewWatch {
  readonly #engine: Engine;
  readonly #onChange: () => void;
  readonly #stops = new Map<string, () => void>();

  constructor(engine: Engine, onChange = (): void => undefined) {
    this.#engine = engine;
    this.#onChange = onChange;
  }

  get complete(): boolean {
    return [...this.#stops.keys()].every((id) => this.#engine.chats.latest(id).get() !== undefined);
  }

  /** Lets go of every other chat's. */
  keep(chats: readonly ChatSummary[]): void {
    const ids = new Set(chats.map(({ id }) => id));
    for (const [id, stop] of this.#stops) {
      if (ids.has(id)) continue;
      stop();
      this.#stops.delete(id);
    }
    for (const id of ids) {
      if (this.#stops.has(id)) continue;
      this.#stops.set(id, this.#engine.chats.latest(id).subscribe(this.#onChange));
    }
  }
}

function firstScreenOf(engine: Engine): ChatSummary[] {
  const account = engine.account.state.get();
  if (account.status !== 'active' || !account.policy.notificationPreview) return [];
  const rows = Math.ceil(Dimensions.get('window').height / USUAL_ROW_HEIGHT);
  return engine.chats.list.get().slice(0, rows);
}

/** Whether a newly started engine has read what the first screen of chats shows. */
export function useFirstPreviews(engine: Engine | null): boolean {
  const [ready, setReady] = useState<{ engine: Engine; watch: PreviewWatch } | null>(null);
  useEffect(() => {
    if (!engine) return;
    const finish = (): void => {
      clearTimeout(timer);
      setReady((known) => (known?.watch === watch ? known : { engine, watch }));
    };
    const timer = setTimeout(finish, LONGEST_WAIT_MS);
    const watch = new PreviewWatch(engine, () => watch.complete && finish());
    watch.keep(firstScreenOf(engine));
    if (watch.complete) finish();
    return () => {
      clearTimeout(timer);
      watch.keep([]);
    };
  }, [engine]);
  useEffect(() => {
    const timer = setTimeout(() => ready?.watch.keep([]), HAND_OVER_MS);
    return () => clearTimeout(timer);
  }, [ready]);
  return ready?.engine === engine;
}

/** Returns the list's `onScroll`. */
export function usePreviewsAhead(chats: readonly ChatSummary[]): (offset: number) => void {
  const engine = useEngine();
  const shown = useMembership().policy.notificationPreview;
  const watch = useMemo(() => (shown ? new PreviewWatch(engine) : null), [engine, shown]);
  useEffect(() => () => watch?.keep([]), [watch]);
  return useCallback(
    (offset) => {
      const top = Math.floor(offset / USUAL_ROW_HEIGHT);
      watch?.keep(chats.slice(Math.max(0, top - ROWS_BEHIND), top + ROWS_AHEAD));
    },
    [watch, chats],
  );
}
