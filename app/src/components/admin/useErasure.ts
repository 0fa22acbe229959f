import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/PromptContext';
import { useToast } from '../../context/ToastContext';
import { useAction, type Action } from '../../hooks/useAction';

/** Runs an erasure once the admin has confirmed it for the named person. */
export function useErasure(): Action<[name: string, erase: () => Promise<unknown>]> {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.deletion' });
  const confirm = useConfirm();
  const toast = useToast();
  return useAction(async (name, erase) => {
    const question = { title: t('confirmTitle', { name }), text: t('confirmText'), icon: Trash };
    if (!(await confirm({ ...question, confirmLabel: t('confirm'), danger: true }))) return;
    await erase();
    toast.done(t('erased'));
  });
}
