import type { MessageContent, MessageView, Quote } from '@bulkhead/client';
import { safeFileName } from '@bulkhead/protocol/attachments';
import Ban from 'lucide-react-native/icons/ban';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useMembership } from '../../context/MembershipContext';
import { useTheme } from '../../context/ThemeContext';
import { t } from '../../translations';
import { authorOf } from '../../utils/chatText';
import { nameOf } from '../../utils/names';
import { AttachmentTile } from '../files/AttachmentTile';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Excerpt } from './Excerpt';
import { MessageText } from './MessageText';

const LONG_PRESS_MS = 350;

const styles = StyleSheet.create({ plainCursor: { cursor: 'auto' } });

function QuotedMessage({
  quote: { original },
  mine,
}: {
  quote: Quote;
  mine: boolean;
}): ReactElement {
  const { tw } = useTheme();
  const { me } = useMembership();
  return (
    <Excerpt
      heading={original ? authorOf(original.sender, me.id) : undefined}
      text={
        original
          ? original.text || safeFileName(original.attachmentName ?? '')
          : t('conversation.message.quoteGone')
      }
      onBrand={mine}
      style={tw`mt-0.5 rounded-lg ${mine ? 'bg-brand-inset' : 'bg-page'}`}
    />
  );
}

/** What is left where a message was deleted or could not be read. */
function Placeholder({ content }: { content: MessageContent }): ReactElement {
  const { tw } = useTheme();
  const deleted = content.type === 'deleted';
  return (
    <View style={tw`flex-row items-center gap-2`}>
      <Icon glyph={deleted ? Ban : Hourglass} size={14} color="muted" />
      <View style={tw`shrink`}>
        <Text color="muted" style={tw`italic`}>
          {t(deleted ? 'conversation.message.deleted' : 'conversation.message.undecryptable')}
        </Text>
        {deleted && content.byAdmin && (
          <Text variant="stamp" color="muted">
            {t('conversation.message.deletedBy', { name: nameOf(content.byAdmin) })}
          </Text>
        )}
      </View>
    </View>
  );
}

interface Props {
  message: MessageView;
  onLongPress: (() => void) | undefined;
}

export function Bubble({ message, onLongPress }: Props): ReactElement {
  const { tw } = useTheme();
  const { content, mine, quote } = message;
  const shape = `max-w-[78%] gap-1 rounded-[18px] px-3 py-2 ${mine ? 'rounded-tr' : 'rounded-tl'}`;
  if (content.type !== 'text') {
    return (
      <View style={tw`${shape} border border-chip`}>
        <Placeholder content={content} />
      </View>
    );
  }
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      delayLongPress={LONG_PRESS_MS}
      onLongPress={onLongPress}
      style={[tw`${shape} ${mine ? 'bg-brand' : 'bg-bubble'}`, styles.plainCursor]}
    >
      {quote && <QuotedMessage quote={quote} mine={mine} />}
      {content.attachment && (
        <AttachmentTile
          message={message}
          attachment={content.attachment}
          onLongPress={onLongPress}
        />
      )}
      {content.text !== '' && <MessageText text={content.text} mine={mine} />}
    </Pressable>
  );
}
