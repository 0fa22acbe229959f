/** A browser shrinks the page above its keyboard, so there is nothing to follow or to animate. */
import type { MouseEvent, ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export const KeyboardAvoidingView = ({ style, children }: ViewProps): ReactElement => (
  <View style={style}>{children}</View>
);

export const LEAVES_FOCUS = { onMouseDown: (event: MouseEvent): void => event.preventDefault() };
