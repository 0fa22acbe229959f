import type { MessageView, Thread as ThreadState } from '@bulkhead/client';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { LoadingState } from '../States';
import { Text } from '../Text';
import { MessageRow, type RowActions } from './MessageRow';
import { SwipeArea } from './SwipeToReply';

/** Scrolled further back than this, the way down is offered. */
const FAR_FROM_LATEST = 400;
const SCROLL_REPORT_MS = 50;

interface Entry {
  view: MessageView;
  earlier: MessageView | undefined;
}

const keyOf = ({ view }: Entry): string => view.key;

interface Props extends RowActions {
  thread: ThreadState;
  showsSenders: boolean;
  onLoadEarlier: () => void;
}

export function Thread(props: Props): ReactElement {
  const { thread, showsSenders, onLoadEarlier, onReply, onOptions } = props;
  const { tw } = useTheme();
  const { t } = useTranslation();
  const list = useRef<FlatList<Entry>>(null);
  const offset = useRef(0);
  const [farBack, setFarBack] = useState(false);
  const { messages, hasEarlier, status } = thread;
  const entries = useMemo(
    () =>
      messages.map((view, index): Entry => ({
        view,
        earlier: messages[index + 1],
      })),
    [messages],
  );
  const renderItem = useCallback(
    ({ item }: { item: Entry }) => (
      <MessageRow
        message={item.view}
        earlier={item.earlier}
        showsSenders={showsSenders}
        onOptions={onOptions}
      />
    ),
    [showsSenders, onOptions],
  );

  const justWritten = messages[0]?.state === 'sending' ? messages[0].key : null;
  useEffect(() => {
    if (justWritten && offset.current > 0)
      list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justWritten]);

  const top =
    hasEarlier || status === 'loading' ? (
      <LoadingState />
    ) : (
      <View style={tw`max-w-80 items-center gap-1.5 self-center px-4 pt-6`}>
        <Icon glyph={Lock} size={16} color="muted" />
        <Text variant="hint" color="muted" style={tw`text-center`}>
          {t('conversation.intro')}
        </Text>
      </View>
    );

  return (
    <SwipeArea onReply={onReply}>
      <FlatList
        ref={list}
        inverted
        strictMode
        data={entries}
        keyExtractor={keyOf}
        renderItem={renderItem}
        ListFooterComponent={top}
        initialNumToRender={10}
        maxToRenderPerBatch={3}
        windowSize={4}
        onEndReached={hasEarlier ? onLoadEarlier : undefined}
        onEndReachedThreshold={2}
        onScroll={({ nativeEvent }) => {
          offset.current = nativeEvent.contentOffset.y;
          setFarBack(offset.current > FAR_FROM_LATEST);
        }}
        scrollEventThrottle={SCROLL_REPORT_MS}
        automaticallyAdjustContentInsets={false}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        style={tw`flex-1`}
        contentContainerStyle={tw`w-full max-w-thread self-center py-2`}
      />
      {farBack && (
        <View style={tw`absolute bottom-3 right-3`}>
          <IconButton
            kind="disc"
            icon={ChevronDown}
            label={t('conversation.toLatest')}
            onPress={() => list.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </SwipeArea>
  );
}
