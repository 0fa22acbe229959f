import type { LinkQuality } from '@bulkhead/client/calls/index';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

const BARS: Record<LinkQuality, number> = { poor: 1, fair: 2, good: 3 };

export function QualityBars({ quality }: { quality: LinkQuality }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t(`calls.quality.${quality}`)}
      style={tw`flex-row items-end gap-0.5`}
    >
      {Object.values(BARS).map((bar) => (
        <View
          key={bar}
          style={[
            tw`w-0.75 rounded-sm ${bar <= BARS[quality] ? 'bg-white' : 'bg-white/30'}`,
            { height: 2 + bar * 3 },
          ]}
        />
      ))}
    </View>
  );
}
