/** The two kinds of rule that a group carries: its separations and its broadcasters. */
import type { getGroup } from '@bulkhead/protocol/adminGroups';
import type { EndpointOutput } from '@bulkhead/protocol/endpoint';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Avatar } from '../Avatar';
import { IconDisc } from '../Icon';
import { Row } from '../Row';
import { Section } from '../Section';
import type { Propose } from './ChangeSheet';
import { GroupSheet, MemberSheet } from './pickers';
import { changeGrant, changeSeparation } from './proposals';
import { RowWithAction } from './rows';

export type GroupDetail = EndpointOutput<typeof getGroup>;

interface Props {
  group: GroupDetail;
  propose: Propose;
}

export function Separations({ group, propose }: Props): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.group' });
  const { push } = useAppNavigation();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Section title={t('separations')} note={t('separationsNote')}>
        {group.separatedFrom.map((other) => (
          <RowWithAction
            key={other.id}
            label={other.name}
            leading={<IconDisc glyph={BrickWall} tone="danger" />}
            onPress={() => push('AdminGroup', { groupId: other.id })}
            action={{
              icon: X,
              label: t('lift', { name: other.name }),
              onPress: () => propose(changeSeparation(false, group, other)),
            }}
          />
        ))}
        <Row
          label={t('separate')}
          leading={<IconDisc glyph={Plus} />}
          onPress={() => setPicking(true)}
        />
      </Section>
      {picking && (
        <GroupSheet
          title={t('separateFrom', { name: group.name })}
          exceptIds={[group, ...group.separatedFrom].map(({ id }) => id)}
          onPick={(other) => propose(changeSeparation(true, group, other))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

export function Broadcasters({ group, propose }: Props): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.group' });
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Section title={t('broadcasters')} note={t('broadcastersNote')}>
        {group.broadcasters.map((person) => (
          <RowWithAction
            key={person.id}
            label={person.displayName}
            hint={person.email}
            leading={<Avatar name={person.displayName} size={36} />}
            action={{
              icon: X,
              label: t('endGrant', { name: person.displayName }),
              onPress: () => propose(changeGrant(false, group, person)),
            }}
          />
        ))}
        <Row
          label={t('grant')}
          leading={<IconDisc glyph={Plus} />}
          onPress={() => setChoosing(true)}
        />
      </Section>
      {choosing && (
        <MemberSheet
          title={t('grant')}
          filter={{ groupId: group.id }}
          exceptIds={group.broadcasters.map(({ id }) => id)}
          onPick={(person) => propose(changeGrant(true, group, person))}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
