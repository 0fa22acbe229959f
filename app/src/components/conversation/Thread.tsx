import type { MessageView, ThreadView } from '@bulkhead/client';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import { memo, useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useIsWide } from '../../hooks/useIsWide';
import { useObservable } from '../../hooks/useObservable';
import { RowList } from '../../services/lists/RowList';
import type { RowListHandle } from '../../services/lists/types';
import { TYPE } from '../../theme';
import { t } from '../../translations';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { LoadingState } from '../States';
import { Text } from '../Text';
import { MessageRow, type RowActions } from './MessageRow';
import { SwipeArea } from './SwipeToReply';

/** Scrolled further back than this, the way down is offered. */
const FAR_FROM_LATEST = 400;
/** A row without its lines of text: padding and stamp. */
const BARE_ROW_HEIGHT = 40;
const LINE_CHARACTERS = { narrow: 38, wide: 100 };

interface Entry {
  message: MessageView;
  earlier: MessageView | undefined;
}

const keyOf = ({ message }: Entry): string => message.key;

function guessRowHeight({ content }: MessageView, wide: boolean): number {
  const characters = content.type === 'text' ? content.text.length : 0;
  const lines = Math.ceil(characters / LINE_CHARACTERS[wide ? 'wide' : 'narrow']);
  return BARE_ROW_HEIGHT + lines * TYPE.message.lineHeight;
}

function Beginning(): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`max-w-80 items-center gap-1.5 self-center px-4 pt-6`}>
      <Icon glyph={Lock} size={16} color="muted" />
      <Text variant="hint" color="muted" style={tw`text-center`}>
        {t('conversation.intro')}
      </Text>
    </View>
  );
}

interface Props extends RowActions {
  thread: ThreadView;
  showsSenders: boolean;
}

function Messages({ thread, showsSenders, onOptions }: Omit<Props, 'onReply'>): ReactElement {
  const { tw } = useTheme();
  const wide = useIsWide();
  const list = useRef<RowListHandle>(null);
  const offset = useRef(0);
  const [farBack, setFarBack] = useState(false);
  const { messages, hasEarlier, status } = useObservable(thread);
  const entries = useMemo(
    () => messages.map((message, index): Entry => ({ message, earlier: messages[index + 1] })),
    [messages],
  );
  const renderEntry = useCallback(
    (entry: Entry) => <MessageRow {...entry} showsSenders={showsSenders} onOptions={onOptions} />,
    [showsSenders, onOptions],
  );
  const loadEarlier = useCallback(() => thread.loadEarlier(), [thread]);

  const justWritten = messages[0]?.state === 'sending' ? messages[0].key : null;
  useEffect(() => {
    if (justWritten && offset.current > 0) list.current?.scrollToStart({ animated: false });
  }, [justWritten]);

  const top = hasEarlier ? <LoadingState /> : <Beginning />;
  return (
    <>
      <RowList
        ref={list}
        inverted
        items={entries}
        keyOf={keyOf}
        renderItem={renderEntry}
        guessHeight={({ message }) => guessRowHeight(message, wide)}
        footer={status === 'ready' ? top : undefined}
        onEndReached={hasEarlier ? loadEarlier : undefined}
        onScroll={(scrolled) => {
          offset.current = scrolled;
          setFarBack(scrolled > FAR_FROM_LATEST);
        }}
        contentStyle={tw`w-full max-w-thread self-center py-2`}
      />
      {farBack && (
        <View style={tw`absolute bottom-3 right-3`}>
          <IconButton
            kind="disc"
            icon={ChevronDown}
            label={t('conversation.toLatest')}
            onPress={() => list.current?.scrollToStart({ animated: true })}
          />
        </View>
      )}
    </>
  );
}

/** Only `Messages` watches the thread, so that a new message draws nothing around it again. */
export const Thread = memo(function Thread({ onReply, ...props }: Props): ReactElement {
  return (
    <SwipeArea onReply={onReply}>
      <Messages {...props} />
    </SwipeArea>
  );
});
