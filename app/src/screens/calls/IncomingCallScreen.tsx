import type { CallView } from '@bulkhead/client/calls/index';
import Lock from 'lucide-react-native/icons/lock';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, {
  FadeIn,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { CallAvatar } from '../../components/calls/CallAvatar';
import { CallControl } from '../../components/calls/CallControl';
import { CallSurface } from '../../components/calls/CallSurface';
import { KeyChangeWarning } from '../../components/calls/Encryption';
import { useCallTitle } from '../../components/calls/useCalls';
import { participantIds } from '../../components/calls/wording';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useEngine } from '../../context/EngineContext';
import { useTheme } from '../../context/ThemeContext';
import { reportFault } from '../../services/platform/faults';

const PULSE_SCALE = 1.06;
const PULSE_MS = 820;
const ANSWER_DISC = 74;

/** Back must neither decline a call nor hide it. */
const stay = (): void => undefined;

export function IncomingCallScreen({ call }: { call: CallView }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { calls } = useEngine();
  const title = useCallTitle(call.chatId, participantIds(call));
  const caller = useCallTitle(null, call.callerId ? [call.callerId] : []);
  const caption = t(call.conference ? 'calls.incomingConference' : 'calls.incoming');
  const scale = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    scale.set(withRepeat(withTiming(PULSE_SCALE, { duration: PULSE_MS }), -1, true));
  }, [scale]);

  return (
    <CallSurface label={t('calls.incoming')} onBack={stay}>
      <Animated.View entering={FadeIn} style={tw`flex-1`}>
        <ScrollView contentContainerStyle={tw`grow items-center justify-center gap-2 px-7 py-6`}>
          <View style={tw`flex-row items-center gap-1.5`}>
            <Icon glyph={Lock} size={14} color="white" />
            <Text variant="label" color="white">
              {caption}
            </Text>
          </View>
          <Text
            role="heading"
            variant="display"
            color="white"
            numberOfLines={3}
            style={tw`text-center text-[28px] leading-9`}
          >
            {title}
          </Text>
          {title !== caller && (
            <Text variant="label" color="white" style={tw`text-center`}>
              {t('calls.invitedBy', { name: caller })}
            </Text>
          )}
          <Animated.View style={[tw`mt-7 rounded-full bg-white/15 p-3`, pulse]}>
            <CallAvatar title={title} conference={call.conference} size={120} />
          </Animated.View>
          {call.keyChangedIds.map((userId) => (
            <KeyChangeWarning key={userId} userId={userId} />
          ))}
        </ScrollView>
        <View style={tw`flex-row justify-center gap-18 pb-14 pt-4`}>
          <CallControl
            icon={PhoneOff}
            label={t('calls.decline')}
            fill="destroy"
            size={ANSWER_DISC}
            onPress={() => calls.hangUp()}
          />
          <CallControl
            icon={Phone}
            label={t('calls.accept')}
            fill="accept"
            size={ANSWER_DISC}
            onPress={() => calls.accept(call.callId).catch(reportFault)}
          />
        </View>
      </Animated.View>
    </CallSurface>
  );
}
