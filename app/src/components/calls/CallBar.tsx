import type { CallView } from '@bulkhead/client/calls/index';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEngine } from '../../context/EngineContext';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { CallClock } from './CallClock';
import { useCallTitle } from './useCalls';
import { participantIds } from './wording';

/** A minimised call, above whatever else is on screen. */
export function CallBar({ call, onOpen }: { call: CallView; onOpen: () => void }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { calls } = useEngine();
  const { top } = useSafeAreaInsets();
  const title = useCallTitle(call.chatId, participantIds(call));
  return (
    <View style={[tw`flex-row bg-accept`, { paddingTop: top }]}>
      <StatusBar barStyle="light-content" />
      <Touchable
        aria-label={t('calls.returnToCall')}
        onPress={onOpen}
        style={tw`min-h-11 flex-1 flex-row items-center gap-2.5 pl-5 pr-1`}
      >
        <Icon glyph={call.muted ? MicOff : Phone} size={16} color="white" />
        <Text variant="name" color="white" numberOfLines={1} style={tw`flex-1`}>
          {title}
        </Text>
        <CallClock call={call} />
      </Touchable>
      <Touchable
        aria-label={t('calls.end')}
        onPress={() => calls.hangUp()}
        style={tw`w-14 items-center justify-center`}
      >
        <View style={tw`rounded-full bg-white p-1.5`}>
          <Icon glyph={PhoneOff} size={18} color="destroy" />
        </View>
      </Touchable>
    </View>
  );
}
