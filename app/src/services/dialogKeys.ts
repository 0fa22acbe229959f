import { useEffect, type RefObject } from 'react';
import { BackHandler } from 'react-native';

/** Android's Back button closes the topmost dialog. The browser's twin also holds the focus in `panel`. */
export function useDialogKeys(_panel: RefObject<unknown>, onClose: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);
}
