/** The two ways to choose whom to ring: from my contacts, or from the members of a large group. */
import type { ChatDetail } from '@bulkhead/client/views';
import type { Contact } from '@bulkhead/protocol/directory';
import { MAX_CALL_PEOPLE } from '@bulkhead/protocol/limits/calls';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { folded, nameOf } from '../../utils/names';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { List } from '../PagedList';
import { PeoplePicker } from '../PeoplePicker';
import { CheckRow } from '../Row';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';
import { NoMatches } from '../States';

const MAX_OTHERS = MAX_CALL_PEOPLE - 1;

interface Actions {
  /** If it rejects, the sheet stays open with the choice intact. */
  onRing: (userIds: string[]) => Promise<void>;
  onClose: () => void;
}

function RingSheet(
  props: Actions & { title: string; userIds: string[]; children: ReactNode },
): ReactElement {
  const { title, userIds, onRing, onClose, children } = props;
  const { t } = useTranslation();
  const ring = useAction(() => onRing(userIds).then(onClose));
  const button = (
    <Button
      icon={Phone}
      label={t('calls.ring', { count: userIds.length })}
      disabled={userIds.length === 0}
      busy={ring.busy}
      onPress={ring.run}
    />
  );
  return (
    <Sheet title={title} layout="list" footer={button} onClose={onClose}>
      {children}
    </Sheet>
  );
}

export function RingContactsSheet(
  props: Actions & { title: string; presentIds: string[] },
): ReactElement {
  const { presentIds, ...sheet } = props;
  const [chosen, setChosen] = useState<Contact[]>([]);
  return (
    <RingSheet {...sheet} userIds={chosen.map(({ id }) => id)}>
      <PeoplePicker
        chosen={chosen}
        onChange={setChosen}
        limit={MAX_OTHERS - presentIds.length}
        presentIds={presentIds}
      />
    </RingSheet>
  );
}

export function RingMembersSheet(
  props: Actions & { members: ChatDetail['members'] },
): ReactElement {
  const { members, ...sheet } = props;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [userIds, setUserIds] = useState<string[]>([]);
  const wanted = folded(search.trim());
  return (
    <RingSheet {...sheet} title={t('calls.choosePeople', { limit: MAX_OTHERS })} userIds={userIds}>
      <SearchField label={t('common.picker.search')} value={search} onChange={setSearch} />
      <List
        items={members.filter((member) => folded(nameOf(member)).includes(wanted))}
        keyOf={({ id }) => id}
        renderItem={(member) => (
          <CheckRow
            label={nameOf(member)}
            leading={<Avatar name={nameOf(member)} size={48} />}
            checked={userIds.includes(member.id)}
            disabled={userIds.length >= MAX_OTHERS && !userIds.includes(member.id)}
            onChange={(checked) =>
              setUserIds(
                checked ? [...userIds, member.id] : userIds.filter((id) => id !== member.id),
              )
            }
          />
        )}
        empty={<NoMatches />}
      />
    </RingSheet>
  );
}
