import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { Text } from './Text';

export function Caption({ text }: { text: string }): ReactElement {
  const { tw } = useTheme();
  return (
    <Text
      role="heading"
      variant="caption"
      color="muted"
      style={tw`px-5 pb-2 pt-4 uppercase tracking-wide`}
    >
      {text}
    </Text>
  );
}

interface Props {
  title?: string;
  /** Small print under the card. */
  note?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function Section({ title, note, children }: Props): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`${title ? 'mt-1' : 'mt-4'}`}>
      {title && <Caption text={title} />}
      <View style={tw`mx-3 overflow-hidden rounded-2xl border border-divider bg-card`}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <View style={tw`ml-5 h-px bg-divider`} />}
            {row}
          </Fragment>
        ))}
      </View>
      {note && (
        <Text variant="hint" color="muted" style={tw`px-5 pt-2`}>
          {note}
        </Text>
      )}
    </View>
  );
}
