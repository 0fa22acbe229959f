import { searchGroups } from '@bulkhead/protocol/adminGroups';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/admin/ChipBar';
import { NewGroupSheet } from '../../components/admin/NewGroupSheet';
import { GroupRow } from '../../components/admin/rows';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState, NoMatches } from '../../components/States';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePagedEndpoint } from '../../hooks/useEndpoint';
import { useSearch } from '../../hooks/useSearch';

const VIEWS = ['all', 'separated', 'announcement'] as const;

export function GroupsScreen(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.groups' });
  const { push } = useAppNavigation();
  const { search, field } = useSearch(t('search'));
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');
  const [creating, setCreating] = useState(false);
  const kind = view === 'announcement' ? view : undefined;
  const groups = usePagedEndpoint(searchGroups, {
    body: { search, kind, separatedOnly: view === 'separated' },
  });
  const open = ({ id }: { id: string }): void => push('AdminGroup', { groupId: id });
  const create = { label: t('new'), onPress: () => setCreating(true) };
  const none = (
    <EmptyState
      icon={BrickWall}
      title={t(`empty.${view}.title`)}
      text={t(`empty.${view}.text`)}
      action={view === 'separated' ? undefined : create}
    />
  );
  return (
    <Screen title={t('title')} actions={<Button compact kind="plain" icon={Plus} {...create} />}>
      {field}
      <ChoiceChips
        choices={VIEWS}
        chosen={view}
        labelOf={(choice) => t(`views.${choice}`)}
        onChoose={setView}
      />
      <PagedList
        query={groups}
        keyOf={({ id }) => id}
        renderItem={(group) => <GroupRow group={group} onPress={() => open(group)} />}
        empty={search ? <NoMatches /> : none}
      />
      {creating && <NewGroupSheet onCreated={open} onClose={() => setCreating(false)} />}
    </Screen>
  );
}
