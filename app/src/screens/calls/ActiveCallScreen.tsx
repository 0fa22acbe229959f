import type { CallView } from '@bulkhead/client/calls/index';
import { MAX_CALL_PEOPLE } from '@bulkhead/protocol/limits/calls';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pause from 'lucide-react-native/icons/pause';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AudioRouteControl } from '../../components/calls/AudioRouteControl';
import { CallAvatar, SpeakingRing } from '../../components/calls/CallAvatar';
import { CallClock } from '../../components/calls/CallClock';
import { CallControl } from '../../components/calls/CallControl';
import { CallNote, ParticipantNote } from '../../components/calls/CallNotes';
import { CallSurface } from '../../components/calls/CallSurface';
import { EncryptionBadge, KeyChangeWarning } from '../../components/calls/Encryption';
import { ParticipantGrid } from '../../components/calls/ParticipantGrid';
import { QualityBars } from '../../components/calls/QualityBars';
import { useCallTitle } from '../../components/calls/useCalls';
import { participantIds } from '../../components/calls/wording';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useEngine } from '../../context/EngineContext';
import { useTheme } from '../../context/ThemeContext';
import { unlockPhone } from '../../services/calls/callWindow';
import { reportFault } from '../../services/platform/faults';

export type CallSheet = 'add' | 'encryption';

interface Props {
  call: CallView;
  onMinimise: () => void;
  onOpenSheet: (sheet: CallSheet) => void;
}

/** The call may be showing on a locked phone, and everything beyond it must not. */
const onceUnlocked = (reveal: () => void) => (): void => {
  unlockPhone().then((unlocked) => unlocked && reveal(), reportFault);
};

export function ActiveCallScreen({ call, onMinimise, onOpenSheet }: Props): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { calls } = useEngine();
  const title = useCallTitle(call.chatId, participantIds(call));
  const { conference, participants } = call;
  const peer = conference ? undefined : participants[0];
  const minimise = onceUnlocked(onMinimise);
  const open = (sheet: CallSheet): (() => void) => onceUnlocked(() => onOpenSheet(sheet));

  return (
    <CallSurface label={t('calls.active')} onBack={minimise}>
      <View style={tw`flex-row items-center justify-between px-3 pt-2`}>
        <Touchable
          aria-label={t('calls.minimise')}
          onPress={minimise}
          style={tw`h-11 w-11 items-center justify-center`}
        >
          <Icon glyph={ChevronDown} size={26} color="white" />
        </Touchable>
        {call.verified && <EncryptionBadge onPress={open('encryption')} />}
        <View style={tw`w-11 items-center`}>
          {peer?.quality && <QualityBars quality={peer.quality} />}
        </View>
      </View>
      <ScrollView
        contentContainerStyle={tw`items-center gap-1.5 px-3 pb-4 ${conference ? 'pt-4' : 'pt-12'}`}
      >
        {!conference && (
          <SpeakingRing speaking={peer?.speaking ?? false}>
            <CallAvatar title={title} conference={false} />
          </SpeakingRing>
        )}
        <Text
          role="heading"
          variant="headline"
          color="white"
          numberOfLines={2}
          style={tw`mt-2 px-4 text-center text-2xl`}
        >
          {title}
        </Text>
        <CallClock call={call} />
        <View style={tw`max-w-form items-center gap-2 py-2`}>
          {call.held && <CallNote icon={Pause} text={t('calls.onHold')} />}
          {participants.map((participant) => (
            <ParticipantNote
              key={participant.userId}
              participant={participant}
              conference={conference}
            />
          ))}
        </View>
        {conference && <ParticipantGrid call={call} />}
        {call.keyChangedIds.map((userId) => (
          <KeyChangeWarning key={userId} userId={userId} />
        ))}
      </ScrollView>
      <View style={tw`w-full max-w-form flex-row justify-evenly self-center px-3 pb-8 pt-3`}>
        <CallControl
          icon={call.muted ? MicOff : Mic}
          label={t('calls.mute')}
          engaged={call.muted}
          onPress={() => calls.setMuted(!call.muted)}
        />
        <AudioRouteControl />
        <CallControl
          icon={UserPlus}
          label={t('calls.add')}
          fullLabel={t('calls.addParticipant')}
          disabled={call.status === 'connecting' || participants.length + 1 >= MAX_CALL_PEOPLE}
          onPress={open('add')}
        />
        <CallControl
          icon={PhoneOff}
          label={t('calls.endShort')}
          fullLabel={t('calls.end')}
          fill="destroy"
          size={64}
          onPress={() => calls.hangUp()}
        />
      </View>
    </CallSurface>
  );
}
