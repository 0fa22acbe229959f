import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePerson } from '../../hooks/useViews';
import { Row } from '../Row';

export function SafetyRow({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { verified, keyChanged } = usePerson(userId);
  const unverified = keyChanged ? 'changed' : 'unverified';
  return (
    <Row
      icon={ShieldCheck}
      label={t('contacts.safety.title')}
      value={t(`contacts.safety.${verified ? 'verified' : unverified}`)}
      onPress={() => navigation.navigate('SafetyNumber', { userId })}
    />
  );
}
