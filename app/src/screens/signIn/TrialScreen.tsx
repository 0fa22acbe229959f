import { Api } from '@bulkhead/client';
import { requestTrial } from '@bulkhead/protocol/accounts';
import { MAX_TRIAL_NOTE_CHARACTERS } from '@bulkhead/protocol/limits/accounts';
import { useNavigation } from '@react-navigation/native';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { Form, FormField, KeepTyped, SubmitButton } from '../../components/Form';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { lookupAddress } from '../../services/managedConfig';
import { emailRule, nameRule } from '../../utils/validation';

const BLANK = { organisation: '', name: '', email: '', note: '' };

export function TrialScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sentFor, setSentFor] = useState<string | null>(null);
  const limit = MAX_TRIAL_NOTE_CHARACTERS;
  const note = string().max(limit, t('common.tooLong', { limit }));

  const send = async (body: typeof BLANK): Promise<void> => {
    await Api.anonymous(lookupAddress()).call(requestTrial, { body });
    setSentFor(body.email.trim());
  };

  return (
    <Screen title={t('signIn.trial.title')} layout="form">
      {sentFor ? (
        <EmptyState
          icon={MailCheck}
          title={t('signIn.trial.sent')}
          text={t('signIn.trial.sentHint', { email: sentFor })}
          action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <Form
          initialValues={BLANK}
          validationSchema={object({
            organisation: nameRule,
            name: nameRule,
            email: emailRule,
            note,
          })}
          onSubmit={send}
        >
          <>
            <KeepTyped />
            <Text color="muted">{t('signIn.trial.intro')}</Text>
            <FormField name="organisation" label={t('signIn.trial.organisation')} />
            <FormField name="name" label={t('signIn.trial.name')} autoComplete="name" />
            <FormField
              name="email"
              label={t('signIn.trial.email')}
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
            />
            <FormField name="note" label={t('signIn.trial.note')} multiline />
            <SubmitButton label={t('signIn.trial.submit')} />
          </>
        </Form>
      )}
    </Screen>
  );
}
