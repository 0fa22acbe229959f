/** Sheets that pick one person or one group out of the whole workspace. */
import { searchGroups, type ClosedGroup } from '@bulkhead/protocol/adminGroups';
import { searchMembers, type Member } from '@bulkhead/protocol/adminMembers';
import type { EndpointInput } from '@bulkhead/protocol/endpoint';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedEndpoint } from '../../hooks/useEndpoint';
import { useSearch } from '../../hooks/useSearch';
import { PagedList, type Paged } from '../PagedList';
import { Sheet } from '../Sheet';
import { EmptyState, NoMatches } from '../States';
import { NewGroupSheet } from './NewGroupSheet';
import { GroupRow, MemberRow } from './rows';

export type MemberFilter = EndpointInput<typeof searchMembers>['body'];

interface Props<Item> {
  title: string;
  /** Not offered. */
  exceptIds?: (string | undefined)[];
  onPick: (item: Item) => void;
  onClose: () => void;
}

interface ListProps<Item> extends Props<Item> {
  query: Paged<Item>;
  searching: ReturnType<typeof useSearch>;
  nothing: ReactElement;
  renderRow: (item: Item, pick: () => void) => ReactElement;
}

function PickerSheet<Item extends { id: string }>(props: ListProps<Item>): ReactElement {
  const { title, exceptIds = [], query, searching, onPick, onClose } = props;
  return (
    <Sheet title={title} layout="list" onClose={onClose}>
      {searching.field}
      <PagedList
        query={{ ...query, data: query.data?.filter(({ id }) => !exceptIds.includes(id)) }}
        keyOf={({ id }) => id}
        renderItem={(item) =>
          props.renderRow(item, () => {
            onClose();
            onPick(item);
          })
        }
        empty={searching.search ? <NoMatches /> : props.nothing}
      />
    </Sheet>
  );
}

export function MemberSheet(props: Props<Member> & { filter?: MemberFilter }): ReactElement {
  const { t } = useTranslation();
  const searching = useSearch(t('admin.members.search'));
  const body = { ...props.filter, search: searching.search };
  return (
    <PickerSheet
      {...props}
      query={usePagedEndpoint(searchMembers, { body })}
      searching={searching}
      nothing={<EmptyState title={t('common.picker.nobody')} />}
      renderRow={(member, pick) => <MemberRow member={member} onPress={pick} />}
    />
  );
}

/** With `mayCreate`, an empty list offers to make a group, which is then the one picked. */
export function GroupSheet(props: Props<ClosedGroup> & { mayCreate?: boolean }): ReactElement {
  const { t } = useTranslation();
  const searching = useSearch(t('admin.groups.search'));
  const query = usePagedEndpoint(searchGroups, { body: { search: searching.search } });
  const [creating, setCreating] = useState(false);
  if (creating) return <NewGroupSheet onCreated={props.onPick} onClose={props.onClose} />;
  const create = { label: t('admin.groups.new'), onPress: () => setCreating(true) };
  return (
    <PickerSheet
      {...props}
      query={query}
      searching={searching}
      nothing={
        <EmptyState
          title={t('admin.groups.noneToChoose')}
          action={props.mayCreate ? create : undefined}
        />
      }
      renderRow={(group, pick) => <GroupRow group={group} onPress={pick} />}
    />
  );
}
