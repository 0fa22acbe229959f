import { DEFAULT_PRIMARY_COLOR } from '@bulkhead/protocol/workspace';
import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { createTheme, type Scheme, type Theme } from '../theme';

const ThemeContext = createContext<Theme>(createTheme('light', DEFAULT_PRIMARY_COLOR));

interface Props {
  scheme: Scheme;
  /** `#rrggbb`. Nest a provider to preview another colour. */
  brand: string;
  children: ReactNode;
}

export function ThemeProvider({ scheme, brand, children }: Props): ReactElement {
  const theme = useMemo(() => createTheme(scheme, brand), [scheme, brand]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = (): Theme => useContext(ThemeContext);
