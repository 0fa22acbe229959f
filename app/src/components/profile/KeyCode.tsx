import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useTheme } from '../../context/ThemeContext';
import { Text } from '../Text';

const QR_SIZE = 164;

interface Props {
  digits: string;
  qr: string;
  /** Blocks of five digits on a line. */
  columns: 3 | 4;
}

/** A safety number or a link code, laid out the same on every device so that two compare at a glance. */
export function KeyCode({ digits, qr, columns }: Props): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const blocks = digits.match(/\d{5}/g) ?? [];
  return (
    <View style={tw`items-center gap-4`}>
      <View
        accessible
        role="img"
        aria-label={t('contacts.safety.qr')}
        style={tw`rounded-2xl border border-divider bg-white p-4`}
      >
        <QRCode value={qr} size={QR_SIZE} />
      </View>
      <View testID="key-code" style={tw`w-full max-w-80 flex-row flex-wrap gap-y-1.5`}>
        {blocks.map((block, index) => (
          <Text
            key={index}
            variant="title"
            style={tw`w-1/${columns} text-center font-medium tracking-wider tabular-nums`}
          >
            {block}
          </Text>
        ))}
      </View>
    </View>
  );
}
