import type { EndedCall } from '@bulkhead/client/calls/index';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { CallAvatar } from '../../components/calls/CallAvatar';
import { CallControl } from '../../components/calls/CallControl';
import { CallSurface } from '../../components/calls/CallSurface';
import { useCallTitle } from '../../components/calls/useCalls';
import { isOrdinaryEnd, participantIds } from '../../components/calls/wording';
import { Text } from '../../components/Text';
import { useEngine } from '../../context/EngineContext';
import { useTheme } from '../../context/ThemeContext';

const SHOWN_MS = 2500;

export function EndedCallScreen({ ended }: { ended: EndedCall }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { calls } = useEngine();
  const { call, reason } = ended;
  const title = useCallTitle(call.chatId, participantIds(call));
  const close = (): void => calls.dismiss();
  useEffect(() => {
    if (!isOrdinaryEnd(ended)) return undefined;
    const timer = setTimeout(() => calls.dismiss(), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [calls, ended]);

  return (
    <CallSurface label={t('calls.ended.ended')} onBack={close}>
      <ScrollView contentContainerStyle={tw`items-center gap-1.5 px-7 pt-26`}>
        <CallAvatar title={title} conference={call.conference} />
        <Text
          role="heading"
          variant="headline"
          color="white"
          numberOfLines={2}
          style={tw`mt-4 text-center text-2xl`}
        >
          {title}
        </Text>
        <Text role="alert" variant="label" color="white" style={tw`text-center`}>
          {t(`calls.ended.${reason}`)}
        </Text>
      </ScrollView>
      <View style={tw`items-center pb-8 pt-3`}>
        <CallControl icon={X} label={t('common.close')} onPress={close} />
      </View>
    </CallSurface>
  );
}
