import { useEffect, useEffectEvent, type RefObject } from 'react';

const openPanels: HTMLElement[] = [];

/** Escape closes the topmost dialog, which holds the keyboard's focus and then hands it back. */
export function useDialogKeys(panel: RefObject<unknown>, onClose: () => void): void {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const element = panel.current;
    if (!(element instanceof HTMLElement)) return undefined;
    const opener = document.activeElement;
    const holdFocus = (): void => {
      if (openPanels.at(-1) === element && !element.contains(document.activeElement))
        element.focus();
    };
    const closeOnEscape = (event: KeyboardEvent): void => {
      if (event.key === 'Escape' && openPanels.at(-1) === element) close();
    };
    const listening = new AbortController();
    openPanels.push(element);
    holdFocus();
    document.addEventListener('focusin', holdFocus, { signal: listening.signal });
    // Text fields stop their key events from bubbling.
    document.addEventListener('keydown', closeOnEscape, {
      signal: listening.signal,
      capture: true,
    });
    return () => {
      listening.abort();
      openPanels.splice(openPanels.indexOf(element), 1);
      if (opener instanceof HTMLElement && document.activeElement === document.body) opener.focus();
    };
  }, [panel]);
}
