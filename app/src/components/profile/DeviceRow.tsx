import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { IconDisc, type Tone } from '../Icon';
import { Row } from '../Row';
import { RemovalButton, type Removal } from './RemovalButton';

interface Props {
  device: { name: string; platform: string };
  hint: string;
  tone?: Tone;
  /** Cuts the device off. */
  removal?: Removal;
}

export function DeviceRow({ device, hint, tone, removal }: Props): ReactElement {
  const isPhone = device.platform === 'android' || device.platform === 'ios';
  return (
    <Row
      label={device.name}
      hint={hint}
      leading={<IconDisc glyph={isPhone ? Smartphone : Monitor} tone={tone} />}
      trailing={removal && <RemovalButton {...removal} />}
    />
  );
}
