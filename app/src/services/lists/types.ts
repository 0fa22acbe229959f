import type { ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface RowListHandle {
  scrollToStart(options: { animated: boolean }): void;
}

export interface RowListProps<Item> {
  ref?: Ref<RowListHandle>;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** A guess, used until the row has been drawn. Too low draws spare rows, too high fills in late. */
  guessHeight: (item: Item) => number;
  /** The first item is at the bottom. */
  inverted?: boolean;
  empty?: ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  /** Called a screen or two before the last item shows. */
  onEndReached?: () => void;
  /** With the distance from the first item. */
  onScroll?: (offset: number) => void;
  contentStyle?: StyleProp<ViewStyle>;
}
