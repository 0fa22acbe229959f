import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTheme } from '../../context/ThemeContext';
import { IconDisc, type Tone } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  device: { name: string; platform: string };
  hint: string;
  tone?: Tone;
  /** Cuts the device off. `fullLabel` names it too, for a screen reader. */
  removal?: { label: string; fullLabel: string; onPress: () => void };
}

export function DeviceRow({ device, hint, tone, removal }: Props): ReactElement {
  const { tw } = useTheme();
  const isPhone = device.platform === 'android' || device.platform === 'ios';
  return (
    <Row
      label={device.name}
      hint={hint}
      leading={<IconDisc glyph={isPhone ? Smartphone : Monitor} tone={tone} />}
      trailing={
        removal && (
          <Touchable
            aria-label={removal.fullLabel}
            onPress={removal.onPress}
            style={tw`min-h-11 min-w-11 justify-center`}
          >
            <Text variant="caption" color="danger">
              {removal.label}
            </Text>
          </Touchable>
        )
      }
    />
  );
}
