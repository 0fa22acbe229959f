import { searchMembers } from '@bulkhead/protocol/adminMembers';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/admin/ChipBar';
import type { MemberFilter } from '../../components/admin/pickers';
import { MemberRow } from '../../components/admin/rows';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Caption } from '../../components/Section';
import { EmptyState, NoMatches } from '../../components/States';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePagedEndpoint } from '../../hooks/useEndpoint';
import { useSearch } from '../../hooks/useSearch';

const VIEWS = ['all', 'invited', 'suspended', 'admins', 'removed'] as const;
type MembersView = (typeof VIEWS)[number];

function filterOf(view: MembersView): MemberFilter {
  if (view === 'all') return {};
  return view === 'admins' ? { role: 'admin' } : { status: view };
}

export function MembersScreen(): ReactElement {
  const { t } = useTranslation();
  const { push } = useAppNavigation();
  const { search, field } = useSearch(t('admin.members.search'));
  const [view, setView] = useState<MembersView>('all');
  const members = usePagedEndpoint(searchMembers, { body: { ...filterOf(view), search } });
  return (
    <Screen
      title={t('admin.home.links.AdminMembers.label')}
      actions={
        <Button
          compact
          kind="plain"
          icon={UserPlus}
          label={t('admin.members.invite')}
          onPress={() => push('AdminInvite')}
        />
      }
    >
      {field}
      <ChoiceChips
        choices={VIEWS}
        chosen={view}
        labelOf={(choice) => t(`admin.members.views.${choice}`)}
        onChoose={setView}
      />
      <PagedList
        query={members}
        keyOf={({ id }) => id}
        header={
          members.total ? (
            <Caption text={t('common.people', { count: members.total })} />
          ) : undefined
        }
        renderItem={(member) => (
          <MemberRow member={member} onPress={() => push('AdminMember', { userId: member.id })} />
        )}
        empty={search ? <NoMatches /> : <EmptyState title={t('admin.members.nobody')} />}
      />
    </Screen>
  );
}
