import { completeDeletionRequest, listDeletionRequests } from '@bulkhead/protocol/deletionRequests';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceChips } from '../../components/admin/ChipBar';
import { useErasure } from '../../components/admin/useErasure';
import { exactTime } from '../../components/admin/wording';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { IconDisc } from '../../components/Icon';
import { PagedList } from '../../components/PagedList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useTheme } from '../../context/ThemeContext';
import { useEndpointMutation, usePagedEndpoint } from '../../hooks/useEndpoint';

const STATUSES = ['pending', 'done'] as const;

export function DeletionQueueScreen(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(undefined, { keyPrefix: 'admin' });
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('pending');
  const requests = usePagedEndpoint(listDeletionRequests, { query: { status } });
  const completing = useEndpointMutation(completeDeletionRequest);
  const erasure = useErasure();
  const complete = (requestId: string, name: string): void =>
    erasure.run(name, () => completing.mutateAsync({ params: { requestId } }));
  return (
    <Screen title={t('home.links.AdminDeletions.label')}>
      <View style={tw`py-1`}>
        <ChoiceChips
          choices={STATUSES}
          chosen={status}
          labelOf={(choice) => t(`deletion.${choice}.label`)}
          onChoose={setStatus}
        />
      </View>
      <PagedList
        query={requests}
        keyOf={({ id }) => id}
        renderItem={({ id, person, requestedAt, completedAt }) => {
          const asked = t('deletion.requested', { when: exactTime(requestedAt) });
          return person && completedAt === null ? (
            <Row
              label={person.displayName}
              hint={`${person.email}\n${asked}`}
              leading={<Avatar name={person.displayName} />}
              trailing={
                <Button
                  compact
                  kind="danger"
                  label={t('deletion.erase')}
                  onPress={() => complete(id, person.displayName)}
                />
              }
            />
          ) : (
            <Row
              label={t('erasedPerson')}
              hint={`${asked}\n${t('deletion.completed', { when: exactTime(completedAt ?? requestedAt) })}`}
              leading={<IconDisc glyph={Check} tone="success" size={44} />}
            />
          );
        }}
        empty={
          <EmptyState
            icon={Trash}
            title={t(`deletion.${status}.none`)}
            text={t('deletion.howTo')}
          />
        }
      />
    </Screen>
  );
}
