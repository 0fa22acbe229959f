import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: Glyph;
  label: string;
  onPress: () => void;
  danger?: boolean;
}

/** One of a row of actions: a tinted tile over its label. */
export function ActionTile({ icon, label, onPress, danger }: Props): ReactElement {
  const { tw } = useTheme();
  return (
    <Touchable aria-label={label} onPress={onPress} style={tw`w-24 shrink items-center gap-1.5`}>
      <View
        style={tw`h-13 w-13 items-center justify-center rounded-2xl ${danger ? 'bg-danger-tint' : 'bg-brand-tint'}`}
      >
        <Icon glyph={icon} size={22} color={danger ? 'danger' : 'brand-ink'} />
      </View>
      <Text variant="hint" color={danger ? 'danger' : 'ink'} style={tw`text-center font-medium`}>
        {label}
      </Text>
    </Touchable>
  );
}
