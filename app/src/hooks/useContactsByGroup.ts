import {
  listContactGroups,
  searchContacts,
  type Contact,
  type GroupLabel,
} from '@bulkhead/protocol/directory';
import type { Paged } from '../components/PagedList';
import { useEngine } from '../context/EngineContext';
import { usePages } from './useEndpoint';

export type ContactEntry = { key: string } & ({ group: GroupLabel } | { contact: Contact });

/** The groups still to be listed, and how far the first of them has got. */
interface Position {
  groups: GroupLabel[];
  cursor?: string;
}

/** Each group's heading, then its people, a page at a time. A search is one flat list. */
export function useContactsByGroup(search: string): Paged<ContactEntry> {
  const { api } = useEngine();
  const firstPosition = async (): Promise<Position> => ({
    groups: search
      ? []
      : (await api.call(listContactGroups)).groups.filter(({ contactCount }) => contactCount > 0),
  });
  return usePages(
    [searchContacts.path, 'by group', search],
    async (position: Position | undefined) => {
      const { groups, cursor } = position ?? (await firstPosition());
      const [group, ...laterGroups] = groups;
      const page = await api.call(searchContacts, { body: { search, groupId: group?.id, cursor } });
      const items: ContactEntry[] = page.items.map((contact) => ({
        key: `${group?.id} ${contact.id}`,
        contact,
      }));
      if (group && !cursor) items.unshift({ key: group.id, group });
      if (page.next) return { items, next: { groups, cursor: page.next } };
      return { items, next: laterGroups.length > 0 ? { groups: laterGroups } : null };
    },
  );
}
