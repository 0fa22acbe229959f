import { DEFAULT_PRIMARY_COLOR } from '@bulkhead/protocol/workspace';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider } from '../context/ThemeContext';
import { useAppearance } from '../hooks/useAppearance';
import { useAppSelector } from '../store';

export function BrandedTheme({ children }: { children: ReactNode }): ReactElement {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [appearance] = useAppearance();
  const scheme = appearance === 'system' ? system : appearance;
  const brand = useAppSelector(({ session }) => session.brand?.primaryColor);
  return (
    <ThemeProvider scheme={scheme} brand={brand ?? DEFAULT_PRIMARY_COLOR}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeProvider>
  );
}
