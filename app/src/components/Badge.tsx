import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { inkOf, type Tone } from './Icon';
import { Text } from './Text';

const HIGHEST_SHOWN = 9;

export function CountBadge({ count }: { count: number }): ReactElement | null {
  const { tw } = useTheme();
  if (count === 0) return null;
  return (
    <View
      testID="count-badge"
      style={tw`min-h-5 min-w-5 items-center justify-center rounded-full bg-brand px-1`}
    >
      <Text variant="stamp" color="on-brand" style={tw`font-bold`}>
        {count > HIGHEST_SHOWN ? `${HIGHEST_SHOWN}+` : count}
      </Text>
    </View>
  );
}

/** A word of status beside a name. */
export function Tag({ label, tone = 'brand' }: { label: string; tone?: Tone }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`rounded-full px-2 py-0.5 bg-${tone}-tint`}>
      <Text variant="hint" color={inkOf(tone)} style={tw`font-semibold`}>
        {label}
      </Text>
    </View>
  );
}
