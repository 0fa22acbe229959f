import type { ChatDetail } from '@bulkhead/client';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMembership } from '../../context/MembershipContext';
import { useTheme } from '../../context/ThemeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { isMyChannel } from '../../utils/chatText';
import { mayBroadcast } from '../../utils/rights';
import { Button } from '../Button';
import { Text } from '../Text';

/** Stands where the composer would, and says why there is none. */
export function ReadOnlyBar({ chat }: { chat: ChatDetail }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { me } = useMembership();
  const navigation = useAppNavigation();
  return (
    <View style={tw`min-h-17 items-center justify-center gap-2 px-6 py-3`}>
      {isMyChannel(chat, me.id) && mayBroadcast(me) ? (
        <Button
          compact
          icon={Megaphone}
          label={t('chats.broadcast.title')}
          onPress={() => navigation.navigate('Broadcast')}
        />
      ) : (
        <Text variant="detail" color="muted" style={tw`text-center`}>
          {t(`conversation.readOnly.${chat.readOnly ?? 'broadcast'}`)}
        </Text>
      )}
      {chat.readOnly === 'conflict' && chat.iAmManager && (
        <Button
          compact
          kind="secondary"
          label={t('conversation.readOnly.manage')}
          onPress={() => navigation.navigate('ChatInfo', { chatId: chat.id })}
        />
      )}
    </View>
  );
}
