import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useAppSelector } from '../store';
import { Icon } from './Icon';
import { Text } from './Text';

export function ConnectionBanner(): ReactElement | null {
  const { tw } = useTheme();
  const { t } = useTranslation();
  if (!useAppSelector(({ session }) => session.disconnected)) return null;
  return (
    <View
      role="alert"
      style={tw`flex-row items-center justify-center gap-2 bg-warning-tint px-4 py-1.5`}
    >
      <Icon glyph={WifiOff} size={14} color="warning" />
      <Text variant="caption" color="warning">
        {t('common.noConnection')}
      </Text>
    </View>
  );
}
