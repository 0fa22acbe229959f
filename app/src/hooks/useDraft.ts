import { useEffect, useRef, useState } from 'react';
import { useEngine } from '../context/EngineContext';
import { useToast } from '../context/ToastContext';

const SAVE_AFTER_MS = 300;

/** The composer's text, kept in the sealed store across screens and restarts. */
export function useDraft(chatId: string): [string, (change: (text: string) => string) => void] {
  const engine = useEngine();
  const toast = useToast();
  const [text, setText] = useState('');
  const latest = useRef('');
  const saveLater = useRef<() => void>(undefined);

  useEffect(() => {
    const { chats, account } = engine;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let edited = false;
    const save = (): void => {
      clearTimeout(timer);
      timer = undefined;
      if (account.state.get().status === 'active')
        chats.saveDraft(chatId, latest.current).catch(toast.error);
    };
    saveLater.current = () => {
      edited = true;
      // A sent message must not come back as a draft, so emptying is saved at once.
      if (latest.current === '') save();
      else timer ??= setTimeout(save, SAVE_AFTER_MS);
    };
    chats.loadDraft(chatId).then((draft) => {
      if (edited) return;
      latest.current = draft;
      setText(draft);
    }, toast.error);
    return () => {
      if (timer !== undefined) save();
    };
  }, [engine, toast, chatId]);

  return [
    text,
    (change) => {
      latest.current = change(latest.current);
      setText(latest.current);
      saveLater.current?.();
    },
  ];
}
