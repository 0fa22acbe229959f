import { searchMembers, type Member } from '@bulkhead/protocol/adminMembers';
import { MAX_PAGE_SIZE, MAX_PEOPLE_PER_REQUEST } from '@bulkhead/protocol/limits/admin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProposal } from '../../components/admin/ChangeSheet';
import { ChipBar, FilterChip } from '../../components/admin/ChipBar';
import { GroupSheet } from '../../components/admin/pickers';
import { changeMembers, type NamedGroup } from '../../components/admin/proposals';
import { memberHint } from '../../components/admin/rows';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { PagedList } from '../../components/PagedList';
import { CheckRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { EmptyState, NoMatches } from '../../components/States';
import { useEngine } from '../../context/EngineContext';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePagedEndpoint } from '../../hooks/useEndpoint';
import { useSearch } from '../../hooks/useSearch';
import { Problem } from '../../utils/errors';
import type { AdminScreenProps } from './routes';

/** Picks any number of people to add to a group or take out of it. A search keeps the choice. */
export function AssignScreen({ route }: AdminScreenProps<'AdminAssign'>): ReactElement {
  const { group, kind } = route.params;
  const { t } = useTranslation();
  const { api } = useEngine();
  const { goBack } = useAppNavigation();
  const { sheet, propose } = useProposal();
  const { search, field } = useSearch(t('admin.members.search'));
  const [source, setSource] = useState<NamedGroup>();
  const [pickingSource, setPickingSource] = useState(false);
  const [chosen, setChosen] = useState<ReadonlyMap<string, Member>>(new Map());
  const release = useDiscardGuard(chosen.size > 0);
  const body =
    kind === 'assign'
      ? { search, notInGroupId: group.id, groupId: source?.id }
      : { search, groupId: group.id };
  const offered = usePagedEndpoint(searchMembers, { body });
  const total = offered.total ?? 0;

  const mark = (members: Member[], checked: boolean): void =>
    setChosen((current) => {
      const next = new Map(current);
      for (const member of members) {
        if (checked) next.set(member.id, member);
        else next.delete(member.id);
      }
      return next;
    });
  const chooseAll = useAction(async () => {
    const limit = MAX_PEOPLE_PER_REQUEST;
    if (total > limit) throw new Problem(t('admin.assign.tooMany', { limit }));
    const all: Member[] = [];
    let cursor: string | undefined;
    do {
      const page = await api.call(searchMembers, {
        body: { ...body, cursor, limit: MAX_PAGE_SIZE },
      });
      all.push(...page.items);
      cursor = page.next ?? undefined;
    } while (cursor);
    mark(all, true);
  });
  const review = (): void =>
    propose({
      ...changeMembers(kind, group, [...chosen.values()]),
      onApplied: () => {
        release();
        goBack();
      },
    });

  return (
    <Screen
      title={t(`admin.assign.${kind}`, { name: group.name })}
      footer={
        <Button
          label={t('admin.assign.review', { count: chosen.size })}
          busy={chooseAll.busy}
          disabled={chosen.size === 0}
          onPress={review}
        />
      }
    >
      {field}
      <ChipBar>
        {kind === 'assign' && (
          <FilterChip
            label={t('admin.assign.source')}
            value={source?.name}
            onOpen={() => setPickingSource(true)}
            onClear={() => setSource(undefined)}
          />
        )}
        {total > 0 && (
          <Chip label={t('admin.assign.all', { count: total })} onPress={chooseAll.run} />
        )}
        {chosen.size > 0 && (
          <Chip label={t('admin.assign.clear')} onPress={() => setChosen(new Map())} />
        )}
      </ChipBar>
      <PagedList
        query={offered}
        keyOf={({ id }) => id}
        renderItem={(member) => (
          <CheckRow
            label={member.displayName}
            hint={memberHint(member)}
            leading={<Avatar name={member.displayName} size={48} />}
            checked={chosen.has(member.id)}
            onChange={(checked) => mark([member], checked)}
          />
        )}
        empty={search ? <NoMatches /> : <EmptyState title={t('common.picker.nobody')} />}
      />
      {pickingSource && (
        <GroupSheet
          title={t('admin.assign.source')}
          exceptIds={[group.id]}
          onPick={setSource}
          onClose={() => setPickingSource(false)}
        />
      )}
      {sheet}
    </Screen>
  );
}
