import {
  cancelDeletionRequest,
  getMyDeletionRequest,
  requestDeletion,
} from '@bulkhead/protocol/deletionRequests';
import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useEngine } from '../../context/EngineContext';
import { useConfirm } from '../../context/PromptContext';
import { useAction } from '../../hooks/useAction';
import { useEndpoint, useEndpointMutation } from '../../hooks/useEndpoint';
import { whenPhrase } from '../../utils/time';

export function DeletionRequestScreen(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.deletion' });
  const engine = useEngine();
  const confirm = useConfirm();
  const mine = useEndpoint(getMyDeletionRequest, {});
  const asking = useEndpointMutation(requestDeletion);
  const cancelling = useEndpointMutation(cancelDeletionRequest);
  const withdraw = useAction(() => cancelling.mutateAsync({}));
  const ask = useAction(async () => {
    const question = {
      title: t('confirmTitle'),
      text: t('confirmText'),
      confirmLabel: t('request'),
    };
    if (await confirm({ ...question, icon: Trash, danger: true })) await asking.mutateAsync({});
  });
  return (
    <Screen title={t('title')} layout="form">
      <Text variant="message">{t('explanation')}</Text>
      <Loaded query={mine}>
        {({ request }) =>
          request ? (
            <>
              <Banner
                tone="warning"
                icon={Clock}
                text={t('pending', { when: whenPhrase(request.requestedAt, engine.now()) })}
              />
              <Button
                kind="secondary"
                label={t('withdraw')}
                busy={withdraw.busy}
                onPress={withdraw.run}
              />
            </>
          ) : (
            <Button kind="danger" label={t('request')} busy={asking.isPending} onPress={ask.run} />
          )
        }
      </Loaded>
    </Screen>
  );
}
