import { useToast } from '../context/ToastContext';
import { copyText } from '../services/platform/clipboard';
import { t } from '../translations';

/** Puts text on the clipboard, and says whether that worked. */
export function useCopy(): (text: string) => void {
  const toast = useToast();
  return (text) => void copyText(text).then(() => toast.done(t('common.copied')), toast.error);
}
