import { useCallback, useImperativeHandle, useRef, type ReactElement } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { RowWindow } from './rowWindow';
import type { RowListProps } from './types';

const SCROLL_REPORT_MS = 50;

/** Draws only the rows near the view. */
export function RowList<Item>({ ref, ...props }: RowListProps<Item>): ReactElement {
  const { renderItem, onScroll } = props;
  const list = useRef<FlatList<Item>>(null);
  const { height } = useWindowDimensions();
  const renderCell = useCallback(({ item }: { item: Item }) => renderItem(item), [renderItem]);
  useImperativeHandle(ref, () => ({
    scrollToStart: ({ animated }) => list.current?.scrollToOffset({ offset: 0, animated }),
  }));
  return (
    <FlatList
      ref={list}
      strictMode
      inverted={props.inverted}
      data={props.items}
      keyExtractor={props.keyOf}
      renderItem={renderCell}
      ListEmptyComponent={props.empty}
      ListHeaderComponent={props.header}
      ListFooterComponent={props.footer}
      initialNumToRender={Math.max(1, new RowWindow(height).spanOf(props, 0).end)}
      maxToRenderPerBatch={4}
      windowSize={5}
      onEndReached={props.onEndReached}
      onEndReachedThreshold={2}
      onScroll={onScroll && (({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y))}
      scrollEventThrottle={SCROLL_REPORT_MS}
      automaticallyAdjustContentInsets={false}
      keyboardDismissMode={props.inverted ? 'interactive' : 'none'}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={props.contentStyle}
    />
  );
}
