import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/PagedList';
import { ContactRow } from '../../components/profile/ContactRow';
import { Screen } from '../../components/Screen';
import { Caption } from '../../components/Section';
import { EmptyState, NoMatches } from '../../components/States';
import { useMembership } from '../../context/MembershipContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useContactsByGroup } from '../../hooks/useContactsByGroup';
import { useSearch } from '../../hooks/useSearch';

export function ContactsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { me } = useMembership();
  const setUp = {
    label: t('contacts.setUp'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Admin' }),
  };
  const { search, field } = useSearch(t('contacts.search'));
  return (
    <Screen root title={t('common.tabs.Contacts')}>
      {field}
      <PagedList
        query={useContactsByGroup(search)}
        keyOf={({ key }) => key}
        renderItem={(entry) =>
          'group' in entry ? (
            <Caption text={entry.group.name} />
          ) : (
            <ContactRow
              contact={entry.contact}
              onPress={({ id }) => navigation.navigate('Contact', { userId: id })}
            />
          )
        }
        empty={
          search ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon={Users}
              title={t('contacts.empty')}
              text={t('common.picker.nobodyHint')}
              action={me.role === 'admin' ? setUp : undefined}
            />
          )
        }
      />
    </Screen>
  );
}
