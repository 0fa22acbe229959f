import { searchGroups } from '@bulkhead/protocol/adminGroups';
import { getMember, searchMembers } from '@bulkhead/protocol/adminMembers';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMMKVString } from 'react-native-mmkv';
import { useMembership } from '../../context/MembershipContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEndpoint } from '../../hooks/useEndpoint';
import { settings } from '../../services/platform/settings';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Section } from '../Section';

/** What a new workspace needs before anyone can talk. It goes once every step is done, or is hidden. */
export function GettingStarted({ memberCount }: { memberCount: number }): ReactElement | null {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.start' });
  const { navigate } = useAppNavigation();
  const { me } = useMembership();
  const [hiddenFor, hideFor] = useMMKVString('gettingStartedHiddenFor', settings);
  const wanted = { enabled: hiddenFor !== me.id };
  const groups = useEndpoint(searchGroups, { body: { kind: 'ordinary', limit: 1 } }, wanted).data;
  const admins = useEndpoint(searchMembers, { body: { role: 'admin', limit: 1 } }, wanted).data;
  const mine = useEndpoint(getMember, { params: { userId: me.id } }, wanted).data;
  if (!wanted.enabled || !groups || !admins || !mine) return null;

  const steps = [
    { name: 'group', done: groups.total > 0, open: () => navigate('AdminGroups') },
    {
      name: 'join',
      done: mine.groups.some(({ kind }) => kind === 'ordinary'),
      open: () => navigate('AdminMember', { userId: me.id }),
    },
    { name: 'invite', done: memberCount > 1, open: () => navigate('AdminInvite') },
    { name: 'admin', done: admins.total > 1, open: () => navigate('AdminMembers') },
  ] as const;
  if (steps.every(({ done }) => done)) return null;
  return (
    <Section title={t('title')}>
      {steps.map(({ name, done, open }) =>
        done ? (
          <Row
            key={name}
            label={t(`${name}.label`)}
            value={t('done')}
            leading={<Icon glyph={CircleCheck} color="success" />}
          />
        ) : (
          <Row
            key={name}
            label={t(`${name}.label`)}
            hint={t(`${name}.hint`)}
            icon={Circle}
            onPress={open}
          />
        ),
      )}
      <Button compact kind="plain" label={t('hide')} onPress={() => hideFor(me.id)} />
    </Section>
  );
}
