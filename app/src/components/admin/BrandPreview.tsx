import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ThemeProvider, useTheme } from '../../context/ThemeContext';
import { Avatar } from '../Avatar';
import { Text } from '../Text';

interface Identity {
  name: string;
  logoUrl: string | null;
}

function Miniature({ name, logoUrl }: Identity): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.branding.sample' });
  const bubble = 'max-w-[85%] rounded-[14px] px-2.5 py-1.5';
  return (
    <View style={tw`flex-1 overflow-hidden rounded-2xl border border-outline bg-ground`}>
      <View style={tw`items-center gap-2 bg-page px-2 py-4`}>
        <Avatar name={name} imageUrl={logoUrl} size={56} />
        <Text variant="name" numberOfLines={1} style={tw`max-w-full`}>
          {name}
        </Text>
        <Text variant="hint" color="brand-ink" style={tw`font-semibold`}>
          {t('link')}
        </Text>
      </View>
      <View style={tw`gap-1.5 p-2.5`}>
        <View style={tw`${bubble} self-start rounded-tl bg-bubble`}>
          <Text variant="hint">{t('incoming')}</Text>
        </View>
        <View testID="preview-bubble" style={tw`${bubble} self-end rounded-tr bg-brand`}>
          <Text variant="hint" color="on-brand">
            {t('outgoing')}
          </Text>
        </View>
      </View>
    </View>
  );
}

/** The unsaved brand, in light and dark side by side. */
export function BrandPreview({ color, ...identity }: Identity & { color: string }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('admin.branding.preview')} style={tw`flex-row gap-3`}>
      {(['light', 'dark'] as const).map((scheme) => (
        <ThemeProvider key={scheme} scheme={scheme} brand={color}>
          <Miniature {...identity} />
        </ThemeProvider>
      ))}
    </View>
  );
}
