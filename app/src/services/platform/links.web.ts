import { HeldEvents } from './heldEvents';

const links = new HeldEvents<string>();

/** An invite rides in the fragment, which must not stay in the address bar or the tab's history. */
function takeLink(): void {
  if (!location.hash) return;
  const url = location.href;
  history.replaceState(null, '', '/');
  links.emit(url);
}

takeLink();
addEventListener('hashchange', takeLink);

export const onIncomingLink = links.listen;
