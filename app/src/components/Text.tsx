import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { TYPE, type ColorName } from '../theme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'ink', style, ...rest }: Props): ReactElement {
  const { tw } = useTheme();
  return <NativeText {...rest} style={[TYPE[variant], tw`text-${color}`, style]} />;
}
