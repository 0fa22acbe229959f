import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Text } from '../Text';

interface Props {
  heading?: string;
  text: string;
  onBrand?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A quoted message, in a bubble or above the composer. */
export function Excerpt({ heading, text, onBrand, style }: Props): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      testID="excerpt"
      style={[
        tw`border-l-[3px] px-2 py-1 ${onBrand ? 'border-on-brand' : 'border-success'}`,
        style,
      ]}
    >
      {heading && (
        <Text
          variant="hint"
          color={onBrand ? 'on-brand' : 'ink'}
          numberOfLines={1}
          style={tw`font-bold`}
        >
          {heading}
        </Text>
      )}
      <Text
        variant="detail"
        color={onBrand ? 'on-brand' : 'muted'}
        numberOfLines={2}
        style={tw`${heading ? '' : 'italic'}`}
      >
        {text}
      </Text>
    </View>
  );
}
