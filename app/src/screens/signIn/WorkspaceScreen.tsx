import { Api } from '@bulkhead/client';
import { getServerInfo } from '@bulkhead/protocol/accounts';
import { workspaceCode } from '@bulkhead/protocol/accountValues';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Button } from '../../components/Button';
import { Form, FormField, SubmitButton } from '../../components/Form';
import { WelcomeFrame } from '../../components/signIn/WelcomeFrame';
import { useEngine } from '../../context/EngineContext';
import { useLoad } from '../../hooks/useEndpoint';
import type { SignedOutRoutes } from '../../navigation/routes';
import { lookupAddress, managedWorkspaceCode } from '../../services/managedConfig';
import { findWorkspace } from '../../services/signIn';
import { invitationChanged, store } from '../../store';
import { t as translate } from '../../translations';
import { readInviteLink } from '../../utils/inviteLink';
import { requiredText } from '../../utils/validation';

const RULES = object({
  code: requiredText(
    (text) =>
      !workspaceCode.safeParse(text).success &&
      !readInviteLink(text) &&
      translate('signIn.workspace.codeRule'),
  ),
  server: requiredText(),
});

const withScheme = (address: string): string =>
  address.includes('://') ? address : `https://${address}`;

export function WorkspaceScreen(): ReactElement {
  const { t } = useTranslation();
  const engine = useEngine();
  const navigation = useNavigation<NavigationProp<SignedOutRoutes>>();
  const [serverShown, setServerShown] = useState(lookupAddress() === '');
  const provider = useLoad([getServerInfo.path], () =>
    Api.anonymous(lookupAddress()).call(getServerInfo),
  );

  const submit = async ({ code, server }: { code: string; server: string }): Promise<void> => {
    const invitation = readInviteLink(code);
    if (invitation) store.dispatch(invitationChanged(invitation));
    else await findWorkspace(engine, code, withScheme(server.trim()));
  };

  return (
    <Form
      initialValues={{ code: managedWorkspaceCode() ?? '', server: lookupAddress() }}
      validationSchema={RULES}
      onSubmit={submit}
    >
      <WelcomeFrame
        title={t('signIn.workspace.title')}
        subtitle={t('signIn.workspace.subtitle')}
        below={
          <>
            {!serverShown && (
              <Button
                compact
                kind="plain"
                label={t('signIn.workspace.otherServer')}
                onPress={() => setServerShown(true)}
              />
            )}
            {provider.data?.acceptsTrialRequests && (
              <Button
                compact
                kind="plain"
                label={t('signIn.trial.open')}
                onPress={() => navigation.navigate('Trial')}
              />
            )}
          </>
        }
      >
        <FormField
          name="code"
          label={t('signIn.workspace.code')}
          hint={t('signIn.workspace.codeHint')}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
        />
        {serverShown && (
          <FormField
            name="server"
            label={t('signIn.workspace.server')}
            hint={t('signIn.workspace.serverHint')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        <SubmitButton repeatable label={t('common.continue')} />
      </WelcomeFrame>
    </Form>
  );
}
