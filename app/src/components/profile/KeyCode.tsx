import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useTheme } from '../../context/ThemeContext';
import { Button } from '../Button';
import { Text } from '../Text';

const QR_SIZE = 164;

/** A safety number or a link code, laid out the same on every device so that two compare at a glance. */
export function KeyCode({ digits }: { digits: string }): ReactElement {
  const { tw } = useTheme();
  const blocks = digits.match(/\d{5}/g) ?? [];
  return (
    <View
      testID="key-code"
      style={tw`w-full max-w-80 flex-row flex-wrap gap-y-3 self-center rounded-2xl bg-bubble px-2 py-5`}
    >
      {blocks.map((block, index) => (
        <Text
          key={index}
          variant="headline"
          style={tw`w-1/3 text-center font-medium tracking-wider tabular-nums`}
        >
          {block}
        </Text>
      ))}
    </View>
  );
}

/** The app scans nothing, so the code holds the bare digits, which any camera app can read out. */
export function KeyPicture({ digits }: { digits: string }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(undefined, { keyPrefix: 'contacts.qr' });
  const [shown, setShown] = useState(false);
  if (!shown)
    return <Button compact kind="plain" label={t('show')} onPress={() => setShown(true)} />;
  return (
    <View style={tw`items-center gap-2`}>
      <View
        accessible
        role="img"
        aria-label={t('label')}
        style={tw`rounded-2xl border border-divider bg-white p-4`}
      >
        <QRCode value={digits} size={QR_SIZE} />
      </View>
      <Text variant="hint" color="muted" style={tw`text-center`}>
        {t('hint')}
      </Text>
    </View>
  );
}
