import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

/** Centres the tags or action tiles under a profile's heading. */
export function TileRow({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  return <View style={tw`flex-row justify-center gap-2 px-3 py-2`}>{children}</View>;
}
