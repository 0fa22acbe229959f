import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { inkOf, type Tone } from '../Icon';
import { Text } from '../Text';

interface Props {
  figures: { count: number; label: string }[];
  /** Of those that are not zero. */
  tone: Tone;
}

/** A row of counts, each over what it counts. */
export function Figures({ figures, tone }: Props): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {figures.map(({ count, label }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${count}`}
          style={tw`grow basis-18 items-center rounded-xl px-1 py-2.5 ${count > 0 ? `bg-${tone}-tint` : 'bg-input'}`}
        >
          <Text variant="headline" color={count > 0 ? inkOf(tone) : 'muted'}>
            {count.toLocaleString()}
          </Text>
          <Text variant="hint" color="muted" style={tw`text-center`}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
