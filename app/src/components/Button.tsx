import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../theme';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { fill: 'bg-brand', ink: 'on-brand' },
  secondary: { fill: 'bg-brand-tint', ink: 'brand-ink' },
  danger: { fill: 'bg-destroy', ink: 'white' },
  plain: { fill: '', ink: 'brand-ink' },
} as const satisfies Record<string, { fill: string; ink: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: Glyph;
  /** For a button inside a row or a banner. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, kind = 'primary', icon, compact, busy, disabled, style } = props;
  const { tw, colors } = useTheme();
  const { fill, ink } = KINDS[kind];
  const size = compact ? 'min-h-11 px-4' : 'min-h-13 px-6';
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => {
        if (!busy) onPress();
      }}
      style={[
        tw`flex-row items-center justify-center gap-2 rounded-full py-2 ${size} ${fill}`,
        style,
      ]}
    >
      {busy ? <ActivityIndicator color={colors[ink]} /> : icon && <Icon glyph={icon} color={ink} />}
      <Text variant={compact ? 'name' : 'button'} color={ink} style={tw`shrink text-center`}>
        {label}
      </Text>
    </Touchable>
  );
}
