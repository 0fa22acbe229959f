import { Platform } from 'react-native';

/** On Android, notify-kit reads a notification's title and body as HTML. */
export const literalText = (text: string): string =>
  Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
