import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** Centres one message or spinner where there is no screen to show. */
export function FullPage({ children }: { children?: ReactNode }): ReactElement {
  const { tw } = useTheme();
  return <View style={tw`flex-1 justify-center bg-page`}>{children}</View>;
}
