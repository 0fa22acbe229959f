import { Linking } from 'react-native';
import { HeldEvents } from './heldEvents';

const links = new HeldEvents<string>();

Linking.addEventListener('url', ({ url }) => links.emit(url));

let launchLink: string | null | undefined;

/** Hears each link that opens the app, including the one that launched it. */
export function onIncomingLink(listener: (url: string) => void): () => void {
  // Asked here because Android has no launch link until an activity is showing.
  void Linking.getInitialURL().then((url) => {
    if (url && url !== launchLink) links.emit(url);
    launchLink = url;
  });
  return links.listen(listener);
}
