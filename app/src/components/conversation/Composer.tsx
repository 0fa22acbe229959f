import type { Attachment, MessageView } from '@bulkhead/client';
import { MAX_MESSAGE_CHARACTERS } from '@bulkhead/protocol/limits/messages';
import { characterCount } from '@bulkhead/protocol/payloads';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import { memo, useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { Platform, TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import { useEngine } from '../../context/EngineContext';
import { useMembership } from '../../context/MembershipContext';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useDraft } from '../../hooks/useDraft';
import { useIsWide } from '../../hooks/useIsWide';
import { LEAVES_FOCUS } from '../../services/platform/keyboard';
import { t } from '../../translations';
import { authorOf, excerptOf } from '../../utils/chatText';
import { AttachButton } from '../files/AttachButton';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Excerpt } from './Excerpt';

const COUNT_SHOWN_FROM = MAX_MESSAGE_CHARACTERS - 200;

/** In a browser Enter sends and Shift+Enter starts a line. A phone's Return key starts a line. */
function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing } = nativeEvent as {
    key: string;
    shiftKey?: boolean;
    isComposing?: boolean;
  };
  return Platform.OS === 'web' && key === 'Enter' && !shiftKey && !isComposing;
}

interface Props {
  chatId: string;
  replyTo: MessageView | undefined;
  onReplyDone: () => void;
}

export const Composer = memo(function Composer(props: Props): ReactElement {
  const { chatId, replyTo, onReplyDone } = props;
  const { tw, colors } = useTheme();
  const engine = useEngine();
  const toast = useToast();
  const { me } = useMembership();
  const wide = useIsWide();
  const field = useRef<ComponentRef<typeof TextInput>>(null);
  const [focused, setFocused] = useState(false);
  const [typed, changeTyped] = useDraft(chatId);
  const text = typed.trim();
  const length = characterCount(text);
  const tooLong = length > MAX_MESSAGE_CHARACTERS;
  const replyKey = replyTo?.key;

  useEffect(() => {
    if (replyKey) field.current?.focus();
  }, [replyKey]);

  const send = (attachment?: Attachment): void => {
    if (tooLong || (text === '' && !attachment)) return;
    engine.chats.send(chatId, { text, replyTo: replyKey, attachment }).catch((error: unknown) => {
      changeTyped((since) => (since ? `${text}\n${since}` : text));
      toast.error(error);
    });
    changeTyped(() => '');
    onReplyDone();
    if (!focused) field.current?.focus();
  };

  return (
    <View style={tw`px-3 py-2`}>
      {replyTo && (
        <View style={tw`flex-row items-center pb-1 pl-2`}>
          <Excerpt
            heading={t('conversation.composer.replyingTo', {
              name: authorOf(replyTo.sender, me.id),
            })}
            text={excerptOf(replyTo, me.id)}
            style={tw`flex-1`}
          />
          <IconButton
            kind="quiet"
            icon={X}
            label={t('conversation.composer.cancelReply')}
            onPress={onReplyDone}
          />
        </View>
      )}
      <View style={tw`flex-row items-end gap-2`}>
        <View style={tw`-mx-1 pb-1`}>
          <AttachButton disabled={tooLong} onAttach={send} />
        </View>
        <View
          style={tw`min-h-13 flex-1 justify-center rounded-3xl border bg-composer px-4 ${focused ? 'border-outline' : 'border-divider'}`}
        >
          <TextInput
            ref={field}
            multiline
            autoFocus={wide}
            aria-label={t('conversation.composer.label')}
            placeholder={t('conversation.composer.label')}
            placeholderTextColor={colors.placeholder}
            value={typed}
            onChangeText={(changed) => changeTyped(() => changed)}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            onKeyPress={(event) => {
              if (!isSendKey(event)) return;
              event.preventDefault();
              send();
            }}
            style={tw`max-h-33 py-3.5 text-[16px] leading-[21px] text-ink`}
          />
        </View>
        <View {...LEAVES_FOCUS} style={tw`pb-1`}>
          <IconButton
            kind="solid"
            icon={SendHorizontal}
            label={t('conversation.composer.send')}
            disabled={tooLong || text === ''}
            onPress={() => send()}
          />
        </View>
      </View>
      {length >= COUNT_SHOWN_FROM && (
        <Text
          role={tooLong ? 'alert' : undefined}
          variant="hint"
          color={tooLong ? 'danger' : 'muted'}
          style={tw`px-4 pt-1`}
        >
          {t('conversation.composer.count', { length, limit: MAX_MESSAGE_CHARACTERS })}
          {tooLong && ` · ${t('common.tooLong', { limit: MAX_MESSAGE_CHARACTERS })}`}
        </Text>
      )}
    </View>
  );
});
