import type { ChatDetail } from '@bulkhead/client';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useEngine } from '../../context/EngineContext';
import { useMembership } from '../../context/MembershipContext';
import { useTheme } from '../../context/ThemeContext';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../translations';
import { isMyChannel } from '../../utils/chatText';
import { mayBroadcast } from '../../utils/rights';
import { Button } from '../Button';
import { Text } from '../Text';

/** Stands where the composer would, and says why there is none. */
export function ReadOnlyBar({ chat }: { chat: ChatDetail }): ReactElement {
  const { tw } = useTheme();
  const { me } = useMembership();
  const navigation = useAppNavigation();
  const engine = useEngine();
  const rejoin = useAction(() => engine.chats.acceptRejoin(chat.id));
  const showMembers = (): void => navigation.navigate('ChatInfo', { chatId: chat.id });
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
          onPress={showMembers}
        />
      )}
      {chat.readOnly === 'rejoined' && (
        <View style={tw`flex-row flex-wrap justify-center gap-2`}>
          <Button
            compact
            kind="secondary"
            label={t('conversation.readOnly.checkMembers')}
            onPress={showMembers}
          />
          <Button compact label={t('common.continue')} busy={rejoin.busy} onPress={rejoin.run} />
        </View>
      )}
    </View>
  );
}
