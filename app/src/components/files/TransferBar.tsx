import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface Props {
  percent: number;
  isUpload: boolean;
  onBrand?: boolean;
  onCancel: () => void;
}

export function TransferBar({ percent, isUpload, onBrand, onCancel }: Props): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const label = t(isUpload ? 'files.tile.uploading' : 'files.tile.downloading', { percent });
  return (
    <View style={tw`flex-row items-center gap-1`}>
      <View role="progressbar" aria-label={label} aria-valuenow={percent} style={tw`flex-1 gap-1`}>
        <Text variant="hint" color={onBrand ? 'on-brand' : 'muted'}>
          {label}
        </Text>
        <View
          style={tw`h-1 overflow-hidden rounded-full ${onBrand ? 'bg-brand-inset' : 'bg-chip'}`}
        >
          <View
            style={[tw`h-1 ${onBrand ? 'bg-on-brand' : 'bg-brand'}`, { width: `${percent}%` }]}
          />
        </View>
      </View>
      <IconButton
        kind={onBrand ? 'onBrand' : 'quiet'}
        icon={X}
        label={t(isUpload ? 'files.tile.cancelUpload' : 'files.tile.cancelDownload')}
        onPress={onCancel}
      />
    </View>
  );
}
