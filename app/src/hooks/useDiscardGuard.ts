import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../context/PromptContext';

/** Asks before a screen with unsaved input is left. Call the result once it is saved, then leave. */
export function useDiscardGuard(dirty: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const released = useRef(false);
  usePreventRemove(dirty, async ({ data }) => {
    const leave =
      released.current ||
      (await confirm({
        title: t('common.discard.title'),
        text: t('common.discard.text'),
        confirmLabel: t('common.discard.confirm'),
        danger: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });
  return () => {
    released.current = true;
  };
}
