import type { AccountState } from '@bulkhead/client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../components/Button';
import { KeyCode, KeyPicture } from '../../components/profile/KeyCode';
import { WelcomeFrame } from '../../components/signIn/WelcomeFrame';
import { Text } from '../../components/Text';
import { useEngine } from '../../context/EngineContext';
import { useTheme } from '../../context/ThemeContext';
import { useAction } from '../../hooks/useAction';

interface Props {
  state: Extract<AccountState, { status: 'awaiting_approval' }>;
}

export function ApprovalScreen({ state }: Props): ReactElement {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  const { account } = useEngine();
  const confirm = useAction(() => account.confirmLink());
  const cancel = useAction(() => account.signOut());
  return (
    <WelcomeFrame
      title={t('signIn.approval.title')}
      subtitle={t('signIn.approval.subtitle')}
      below={
        <>
          <Text variant="hint" color="muted" style={tw`py-2 text-center`}>
            {t('signIn.approval.noDevice')}
          </Text>
          <Button
            compact
            kind="plain"
            label={t('common.cancel')}
            busy={cancel.busy}
            onPress={cancel.run}
          />
        </>
      }
    >
      <KeyCode digits={state.linkCode} />
      {state.confirmed ? (
        <View style={tw`flex-row items-center justify-center gap-2`}>
          <ActivityIndicator aria-hidden color={colors.warning} />
          <Text variant="caption" color="warning">
            {t('signIn.approval.waiting')}
          </Text>
        </View>
      ) : (
        <Button label={t('signIn.approval.confirm')} busy={confirm.busy} onPress={confirm.run} />
      )}
      <KeyPicture digits={state.linkCode} />
    </WelcomeFrame>
  );
}
