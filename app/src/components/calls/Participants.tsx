import type { CallView, LinkQuality, ParticipantView } from '@bulkhead/client/calls/index';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { usePerson } from '../../hooks/useViews';
import { nameOf } from '../../utils/names';
import { Icon, type Glyph } from '../Icon';
import { Text } from '../Text';
import { CallAvatar } from './CallSurface';

type Standing = ParticipantView['status'] | 'speaking' | 'muted' | 'held';

const MARKS: Partial<Record<Standing, Glyph>> = {
  muted: MicOff,
  held: Pause,
  failed: TriangleAlert,
  unverified: TriangleAlert,
};
const BARS: Record<LinkQuality, number> = { poor: 1, fair: 2, good: 3 };

function standingOf({ status, held, muted, speaking }: ParticipantView): Standing {
  if (status !== 'connected') return status;
  if (held) return 'held';
  if (muted) return 'muted';
  return speaking ? 'speaking' : 'connected';
}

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

export function SpeakingRing(props: { speaking: boolean; children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const ring = props.speaking ? 'border-white' : 'border-white/0';
  return <View style={tw`rounded-full border-[3px] p-0.5 ${ring}`}>{props.children}</View>;
}

interface TileProps {
  name: string;
  label: string;
  standing: Standing;
  quality: LinkQuality | null;
}

function Tile({ name, label, standing, quality }: TileProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const mark = MARKS[standing];
  const isAway = standing === 'calling' || standing === 'ringing';
  return (
    <View role="listitem" style={tw`w-22 items-center gap-0.5 px-1`}>
      <View style={isAway && tw`opacity-50`}>
        <SpeakingRing speaking={standing === 'speaking'}>
          <CallAvatar title={name} conference={false} size={56} />
        </SpeakingRing>
        {mark && (
          <View style={tw`absolute bottom-0 right-0 rounded-full bg-white p-1`}>
            <Icon glyph={mark} size={14} color="brand-deep" />
          </View>
        )}
      </View>
      <Text variant="hint" color="white" numberOfLines={1} style={tw`font-semibold`}>
        {label}
      </Text>
      <View style={tw`min-h-3.5 flex-row items-center gap-1`}>
        {quality && <QualityBars quality={quality} />}
        {standing !== 'connected' && (
          <Text variant="stamp" color="white" numberOfLines={1} style={tw`shrink`}>
            {t(`calls.status.${standing}`)}
          </Text>
        )}
      </View>
    </View>
  );
}

function ParticipantTile({ participant }: { participant: ParticipantView }): ReactElement {
  const name = nameOf(usePerson(participant.userId));
  const { quality } = participant;
  return <Tile name={name} label={name} standing={standingOf(participant)} quality={quality} />;
}

export function ParticipantGrid({ call }: { call: CallView }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const myName = nameOf(usePerson(call.myId));
  const myStanding = call.held ? 'held' : call.muted ? 'muted' : 'connected';
  return (
    <View role="list" style={tw`max-w-sheet flex-row flex-wrap justify-center gap-y-4`}>
      <Tile name={myName} label={t('common.you')} standing={myStanding} quality={null} />
      {call.participants.map((participant) => (
        <ParticipantTile key={participant.userId} participant={participant} />
      ))}
    </View>
  );
}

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
