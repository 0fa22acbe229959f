/** Sheets that pick one person or one group out of the whole workspace. */
import { searchGroups, type ClosedGroup } from '@bulkhead/protocol/adminGroups';
import { searchMembers, type Member } from '@bulkhead/protocol/adminMembers';
import type { EndpointInput } from '@bulkhead/protocol/endpoint';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedEndpoint } from '../../hooks/useEndpoint';
import { PagedList, type Paged } from '../PagedList';
import { Sheet } from '../Sheet';
import { EmptyState, NoMatches } from '../States';
import { GroupRow, MemberRow } from './rows';
import { useSearch } from './useSearch';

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
  nothing: string;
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
        empty={searching.search ? <NoMatches /> : <EmptyState title={props.nothing} />}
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
      nothing={t('common.picker.nobody')}
      renderRow={(member, pick) => <MemberRow member={member} onPress={pick} />}
    />
  );
}

export function GroupSheet(props: Props<ClosedGroup>): ReactElement {
  const { t } = useTranslation();
  const searching = useSearch(t('admin.groups.search'));
  return (
    <PickerSheet
      {...props}
      query={usePagedEndpoint(searchGroups, { body: { search: searching.search } })}
      searching={searching}
      nothing={t('admin.groups.noneToChoose')}
      renderRow={(group, pick) => <GroupRow group={group} onPress={pick} />}
    />
  );
}
