import { useWindowDimensions } from 'react-native';
import { WIDE_WINDOW } from '../theme';

export const useIsWide = (): boolean => useWindowDimensions().width >= WIDE_WINDOW;
