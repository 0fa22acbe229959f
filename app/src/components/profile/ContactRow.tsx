import type { Contact } from '@bulkhead/protocol/directory';
import type { ReactElement } from 'react';
import { Avatar } from '../Avatar';
import { Row } from '../Row';

interface Props {
  contact: Contact;
  onPress: (contact: Contact) => void;
}

export const ContactRow = ({ contact, onPress }: Props): ReactElement => (
  <Row
    label={contact.displayName}
    hint={contact.email}
    leading={<Avatar name={contact.displayName} />}
    trailing={null}
    onPress={() => onPress(contact)}
  />
);
