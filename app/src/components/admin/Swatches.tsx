import { DEFAULT_PRIMARY_COLOR } from '@bulkhead/protocol/workspace';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const SUGGESTED = [
  ['rose', DEFAULT_PRIMARY_COLOR],
  ['rust', '#B4451F'],
  ['green', '#1F7A4D'],
  ['teal', '#0F766E'],
  ['blue', '#1D4ED8'],
  ['violet', '#6D3FC0'],
  ['slate', '#475569'],
] as const;

export function Swatches(props: { color: string; onPick: (color: string) => void }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={tw`flex-row flex-wrap gap-1.5`}>
      {SUGGESTED.map(([name, color]) => {
        const checked = color === props.color.toUpperCase();
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`admin.branding.colors.${name}`)}
            aria-checked={checked}
            onPress={() => props.onPick(color)}
            style={[
              tw`h-11 w-11 items-center justify-center rounded-full`,
              { backgroundColor: color },
            ]}
          >
            {checked && <Icon glyph={Check} color="white" />}
          </Touchable>
        );
      })}
    </View>
  );
}
