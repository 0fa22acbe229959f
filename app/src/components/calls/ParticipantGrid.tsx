import type { CallView, LinkQuality, ParticipantView } from '@bulkhead/client/calls/index';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { usePerson } from '../../hooks/useViews';
import { nameOf } from '../../utils/names';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { CallAvatar, SpeakingRing } from './CallAvatar';
import { QualityBars } from './QualityBars';
import { MARKS, standingOf, type Standing } from './standing';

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
