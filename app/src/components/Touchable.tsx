import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { PRESSED_OPACITY } from '../theme';

const PRESSED = { opacity: PRESSED_OPACITY };
const DISABLED = { opacity: 0.45 };

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: a button by default, which shows that it is pressed. */
export function Touchable({ style, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [style, pressed && PRESSED, rest.disabled && DISABLED]}
    />
  );
}
