import type { ParticipantView } from '@bulkhead/client/calls/index';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { usePerson } from '../../hooks/useViews';
import { nameOf } from '../../utils/names';
import { Icon, type Glyph } from '../Icon';
import { Text } from '../Text';
import { MARKS, standingOf } from './standing';

export function CallNote({ icon, text }: { icon: Glyph; text: string }): ReactElement {
  const { tw } = useTheme();
  return (
    <View role="status" style={tw`flex-row items-center gap-2 rounded-2xl bg-black/25 px-3 py-2`}>
      <Icon glyph={icon} size={16} color="white" />
      <Text variant="detail" color="white" style={tw`shrink`}>
        {text}
      </Text>
    </View>
  );
}

const NOTES = {
  failed: 'calls.linkFailed',
  unverified: 'calls.linkUnverified',
  muted: 'calls.peerMuted',
  held: 'calls.peerHeld',
} as const;

/** Says by name why someone cannot be heard. A conference's tiles already show mute and hold. */
export function ParticipantNote(props: {
  participant: ParticipantView;
  conference: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const name = nameOf(usePerson(props.participant.userId));
  const standing = standingOf(props.participant);
  const isBroken = standing === 'failed' || standing === 'unverified';
  const isSilent = !props.conference && (standing === 'muted' || standing === 'held');
  const icon = MARKS[standing];
  if (!icon || !(isBroken || isSilent)) return null;
  return <CallNote icon={icon} text={t(NOTES[standing], { name })} />;
}
