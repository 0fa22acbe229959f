import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../theme';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
  /** Only for an icon that says something which no text beside it says. */
  label?: string;
}

export const Icon = memo(function Icon(props: Props): ReactElement {
  const { glyph: Shape, size = 20, color = 'ink', label } = props;
  const { colors } = useTheme();
  const shape = <Shape aria-hidden size={size} color={colors[color]} />;
  if (!label) return shape;
  return (
    <View accessible role="img" aria-label={label}>
      {shape}
    </View>
  );
});

export type Tone = 'brand' | 'success' | 'warning' | 'danger';

export const inkOf = (tone: Tone): ColorName => (tone === 'brand' ? 'brand-ink' : tone);

interface DiscProps {
  glyph: Glyph;
  size?: number;
  tone?: Tone;
}

export function IconDisc({ glyph, size = 36, tone = 'brand' }: DiscProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={[
        tw`items-center justify-center rounded-full bg-${tone}-tint`,
        { width: size, height: size },
      ]}
    >
      <Icon glyph={glyph} size={Math.round(size * 0.48)} color={inkOf(tone)} />
    </View>
  );
}
