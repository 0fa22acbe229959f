import { searchContacts } from '@bulkhead/protocol/directory';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '../../components/Icon';
import { PagedList } from '../../components/PagedList';
import { ContactRow } from '../../components/profile/ContactRow';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { EmptyState, NoMatches } from '../../components/States';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDebounced } from '../../hooks/useDebounced';
import { usePagedEndpoint } from '../../hooks/useEndpoint';
import { useMessagePerson } from '../../hooks/useMessagePerson';

export function NewChatScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const message = useMessagePerson();
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const contacts = usePagedEndpoint(searchContacts, { body: { search } });
  return (
    <Screen title={t('chats.newChat')}>
      <SearchField label={t('common.picker.search')} value={typed} onChange={setTyped} />
      <Row
        label={t('chats.newGroup')}
        leading={<IconDisc glyph={Users} size={44} />}
        onPress={() => navigation.navigate('NewGroup')}
      />
      <PagedList
        query={contacts}
        keyOf={({ id }) => id}
        renderItem={(contact) => <ContactRow contact={contact} onPress={message} />}
        empty={
          search ? (
            <NoMatches />
          ) : (
            <EmptyState title={t('contacts.empty')} text={t('common.picker.nobodyHint')} />
          )
        }
      />
    </Screen>
  );
}
