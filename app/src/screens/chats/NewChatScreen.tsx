import { searchContacts } from '@bulkhead/protocol/directory';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '../../components/Icon';
import { PagedList } from '../../components/PagedList';
import { ContactRow } from '../../components/profile/ContactRow';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { EmptyState, NoMatches } from '../../components/States';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePagedEndpoint } from '../../hooks/useEndpoint';
import { useMessagePerson } from '../../hooks/useMessagePerson';
import { useSearch } from '../../hooks/useSearch';

export function NewChatScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const message = useMessagePerson();
  const { search, field } = useSearch(t('common.picker.search'));
  const contacts = usePagedEndpoint(searchContacts, { body: { search } });
  return (
    <Screen title={t('chats.newChat')}>
      {field}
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
