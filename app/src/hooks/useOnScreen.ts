import { useIsFocused } from '@react-navigation/native';
import { useAppInView } from '../services/lock/useLock';

/** Whether the person can see this screen: it is on top, and the app is in front and unlocked. */
export function useOnScreen(): boolean {
  const inView = useAppInView();
  return useIsFocused() && inView;
}
