import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { Icon, inkOf, type Glyph, type Tone } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  text: string;
  tone?: Tone;
  icon?: Glyph;
  actions?: { label: string; onPress: () => void }[];
  style?: StyleProp<ViewStyle>;
}

/** An explanation or a warning that stays in view. */
export function Banner({ text, tone = 'brand', icon = Info, actions, style }: Props): ReactElement {
  const { tw } = useTheme();
  const urgent = tone === 'danger' || tone === 'warning';
  return (
    <View
      role={urgent ? 'alert' : undefined}
      style={[
        tw`flex-row flex-wrap items-center justify-end rounded-xl px-3 bg-${tone}-tint`,
        style,
      ]}
    >
      <View style={tw`shrink grow basis-48 flex-row gap-2.5 py-3`}>
        <Icon glyph={icon} size={18} color={inkOf(tone)} />
        <Text variant="detail" style={tw`flex-1`}>
          {text}
        </Text>
      </View>
      <View style={tw`shrink flex-row flex-wrap justify-end`}>
        {actions?.map(({ label, onPress }) => (
          <Touchable key={label} onPress={onPress} style={tw`min-h-11 justify-center pl-4 pr-1`}>
            <Text variant="caption" color={inkOf(tone)}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
