import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** For a filter or a choice. */
  selected?: boolean;
  /** Shows a cross, and a press removes it. */
  removable?: boolean;
}

export function Chip({ label, onPress, selected, removable }: Props): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const ink = selected ? 'on-brand' : 'ink';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={removable ? t('common.removeNamed', { name: label }) : label}
      onPress={onPress}
      style={tw`min-h-11 max-w-60 justify-center`}
    >
      <View
        style={tw`flex-row items-center gap-1.5 rounded-full px-3 py-1.5 ${selected ? 'bg-brand' : 'bg-chip'}`}
      >
        <Text variant="caption" color={ink} numberOfLines={1} style={tw`shrink`}>
          {label}
        </Text>
        {removable && <Icon glyph={X} size={14} color={ink} />}
      </View>
    </Touchable>
  );
}
