import type { MessageView } from '@bulkhead/client';
import { undeliveredReason } from '@bulkhead/protocol/mail';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useEngine } from '../../context/EngineContext';
import { useTheme } from '../../context/ThemeContext';
import { useAction } from '../../hooks/useAction';
import { t } from '../../translations';
import { listOf } from '../../utils/chatText';
import { describeCode } from '../../utils/errors';
import { nameOf } from '../../utils/names';
import { Button } from '../Button';
import { Text } from '../Text';

/** Why my message was not sent, or who never got it. */
export function MessageProblems({ message }: { message: MessageView }): ReactElement {
  const { tw } = useTheme();
  const engine = useEngine();
  const retry = useAction(() => engine.chats.retry(message.key));
  return (
    <View style={tw`max-w-[78%] items-end gap-1`}>
      {undeliveredReason.options.map((reason) => {
        const names = message.undelivered
          .filter((entry) => entry.reason === reason)
          .map(({ person }) => nameOf(person));
        return (
          names.length > 0 && (
            <Text key={reason} variant="hint" color="warning" style={tw`text-right`}>
              {t(`conversation.undelivered.${reason}`, { names: listOf(names) })}
            </Text>
          )
        );
      })}
      {message.state === 'failed' && (
        <>
          <Text role="alert" variant="hint" color="danger" style={tw`text-right`}>
            {t('conversation.message.failed', {
              reason: describeCode(message.failure ?? 'unknown'),
            })}
          </Text>
          <Button
            compact
            kind="secondary"
            icon={RotateCw}
            label={t('common.retry')}
            busy={retry.busy}
            onPress={retry.run}
          />
        </>
      )}
    </View>
  );
}
