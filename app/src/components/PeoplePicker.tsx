import { searchContacts, type Contact } from '@bulkhead/protocol/directory';
import Users from 'lucide-react-native/icons/users';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useToast } from '../context/ToastContext';
import { useDebounced } from '../hooks/useDebounced';
import { usePagedEndpoint } from '../hooks/useEndpoint';
import { Avatar } from './Avatar';
import { Chip } from './Chip';
import { PagedList } from './PagedList';
import { CheckRow } from './Row';
import { SearchField } from './SearchField';
import { EmptyState, NoMatches } from './States';

const groupNamesOf = (contact: Contact): string =>
  contact.groups.map(({ name }) => name).join(', ');

/** The server leaves the chosen out. They keep their rows, so that the list holds still under a thumb. */
function withChosen(offered: Contact[], chosen: Contact[]): Contact[] {
  const rows = [...offered];
  for (const person of chosen) {
    if (rows.some(({ id }) => id === person.id)) continue;
    const next = rows.findIndex(
      ({ displayName }) => displayName.localeCompare(person.displayName) > 0,
    );
    rows.splice(next === -1 ? rows.length : next, 0, person);
  }
  return rows;
}

interface Props {
  chosen: Contact[];
  onChange: (chosen: Contact[]) => void;
  /** How many may be chosen. */
  limit: number;
  /** People who are in already, in a group chat or a call. */
  presentIds?: string[];
}

/** Offers only people who may sit with everyone chosen so far. It fills its parent. */
export function PeoplePicker({ chosen, onChange, limit, presentIds = [] }: Props): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const toast = useToast();
  const chips = useRef<ComponentRef<typeof ScrollView>>(null);
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const chosenIds = [...presentIds, ...chosen.map(({ id }) => id)];
  const offered = usePagedEndpoint(searchContacts, { body: { search, chosenIds } });

  const drop = (person: Contact): void => onChange(chosen.filter(({ id }) => id !== person.id));
  const choose = (person: Contact): void => {
    if (chosen.length >= limit) return toast.problem(t('common.picker.full'));
    onChange([...chosen, person]);
    setTyped('');
  };
  const nobody = chosenIds.length > 0 ? 'nobodyElse' : 'nobody';

  return (
    <View style={tw`flex-1`}>
      <SearchField label={t('common.picker.search')} value={typed} onChange={setTyped} />
      <ScrollView
        ref={chips}
        horizontal
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={() => chips.current?.scrollToEnd()}
        style={tw`shrink-0 grow-0`}
        contentContainerStyle={tw`gap-2 px-5`}
      >
        {chosen.map((person) => (
          <Chip key={person.id} removable label={person.displayName} onPress={() => drop(person)} />
        ))}
      </ScrollView>
      <PagedList
        query={
          search ? offered : { ...offered, data: offered.data && withChosen(offered.data, chosen) }
        }
        keyOf={({ id }) => id}
        renderItem={(person) => (
          <CheckRow
            label={person.displayName}
            hint={groupNamesOf(person)}
            leading={<Avatar name={person.displayName} size={48} />}
            checked={chosenIds.includes(person.id)}
            onChange={(checked) => (checked ? choose(person) : drop(person))}
          />
        )}
        empty={
          search ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon={Users}
              title={t(`common.picker.${nobody}`)}
              text={t(`common.picker.${nobody}Hint`)}
            />
          )
        }
      />
    </View>
  );
}
