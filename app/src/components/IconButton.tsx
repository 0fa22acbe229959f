import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../theme';
import { Icon, type Glyph } from './Icon';
import { Touchable } from './Touchable';

const KINDS = {
  bare: { disc: '', ink: 'ink', size: 24 },
  quiet: { disc: '', ink: 'muted', size: 18 },
  brand: { disc: '', ink: 'brand-ink', size: 22 },
  disc: { disc: 'h-10 w-10 bg-bubble', ink: 'ink', size: 20 },
  solid: { disc: 'h-11 w-11 bg-brand', ink: 'on-brand', size: 20 },
  onBrand: { disc: 'h-9 w-9 bg-brand-inset', ink: 'on-brand', size: 18 },
  bareOnBrand: { disc: '', ink: 'on-brand', size: 24 },
} as const satisfies Record<string, { disc: string; ink: ColorName; size: number }>;

interface Props {
  icon: Glyph;
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  disabled?: boolean;
}

/** Takes 44 points however small its disc is. */
export function IconButton({ icon, label, kind = 'bare', ...rest }: Props): ReactElement {
  const { tw } = useTheme();
  const { disc, ink, size } = KINDS[kind];
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={tw`h-11 w-11 items-center justify-center rounded-full`}
    >
      <View style={tw`items-center justify-center rounded-full ${disc}`}>
        <Icon glyph={icon} size={size} color={ink} />
      </View>
    </Touchable>
  );
}
