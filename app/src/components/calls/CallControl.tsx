import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Icon, type Glyph } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  icon: Glyph;
  label: string;
  /** For a screen reader, where the label beneath the disc is too short to stand alone. */
  fullLabel?: string;
  onPress: () => void;
  fill?: 'accept' | 'destroy';
  size?: number;
  /** Makes it a switch. */
  engaged?: boolean;
  disabled?: boolean;
}

export function CallControl(props: Props): ReactElement {
  const { icon, label, fullLabel = label, fill, size = 58, engaged, ...touch } = props;
  const { tw } = useTheme();
  // The ground may itself be red or green, so colour alone would not set these discs apart.
  const ground = fill
    ? `border-2 border-white/40 bg-${fill}`
    : engaged
      ? 'bg-white'
      : 'bg-white/20';
  return (
    <Touchable
      {...touch}
      {...(engaged !== undefined && { role: 'switch', 'aria-checked': engaged })}
      aria-label={fullLabel}
      style={tw`min-w-16 shrink items-center gap-2`}
    >
      <View style={tw`min-h-16 justify-center`}>
        <View
          style={[
            tw`items-center justify-center rounded-full ${ground}`,
            { width: size, height: size },
          ]}
        >
          <Icon
            glyph={icon}
            size={Math.round(size * 0.39)}
            color={engaged ? 'brand-deep' : 'white'}
          />
        </View>
      </View>
      <Text variant="hint" color="white" style={tw`text-center`}>
        {label}
      </Text>
    </Touchable>
  );
}
