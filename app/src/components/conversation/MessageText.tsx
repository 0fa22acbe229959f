import type { ReactElement } from 'react';
import { Linking, Text as NativeText } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { Text } from '../Text';

/** Only web addresses in plain ASCII become links, so a link leads where it appears to. */
const WEB_ADDRESS = /(\bhttps?:\/\/[\w\-.~:/?#!$&*+,;=%]*[\w/=#])/;

export function MessageText({ text, mine }: { text: string; mine: boolean }): ReactElement {
  const { tw } = useTheme();
  const toast = useToast();
  return (
    <Text variant="message" color={mine ? 'on-brand' : 'ink'}>
      {text.split(WEB_ADDRESS).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <NativeText
            key={index}
            role="link"
            style={tw`underline`}
            onPress={() => void Linking.openURL(part).catch(toast.error)}
          >
            {part}
          </NativeText>
        ),
      )}
    </Text>
  );
}
