import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useAcceptCall } from './useCalls';

export function JoinButton({ callId }: { callId: string }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const accept = useAcceptCall();
  return (
    <Touchable
      aria-label={t('calls.join')}
      onPress={() => accept(callId)}
      style={tw`min-h-11 justify-center px-1`}
    >
      <View
        style={tw`flex-row items-center gap-1.5 rounded-full border border-white/60 bg-accept px-3.5 py-2`}
      >
        <Icon glyph={Phone} size={16} color="white" />
        <Text variant="caption" color="white">
          {t('calls.joinShort')}
        </Text>
      </View>
    </Touchable>
  );
}
