import { searchMembers, type Member } from '@bulkhead/protocol/adminMembers';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProposal } from '../../components/admin/ChangeSheet';
import { MemberSheet } from '../../components/admin/pickers';
import { changeGrant } from '../../components/admin/proposals';
import { groupsText } from '../../components/admin/wording';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { Row, SwitchRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { EmptyState, NoMatches } from '../../components/States';
import { usePagedEndpoint } from '../../hooks/useEndpoint';
import { useSearch } from '../../hooks/useSearch';

interface RightsProps {
  member: Member;
  onChange: (granted: boolean, group: Member['groups'][number]) => void;
  onClose: () => void;
}

/** A right needs membership, so only the person's own groups are offered. */
function RightsSheet({ member, onChange, onClose }: RightsProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin' });
  return (
    <Sheet title={t('broadcasters.rightsOf', { name: member.displayName })} onClose={onClose}>
      {member.groups.map((group) => (
        <SwitchRow
          key={group.id}
          label={group.name}
          checked={group.hasGrant}
          onChange={(granted) => {
            onClose();
            onChange(granted, group);
          }}
        />
      ))}
      {member.groups.length === 0 && (
        <EmptyState title={t('member.noGroups')} text={t('broadcasters.needsGroup')} />
      )}
    </Sheet>
  );
}

export function BroadcastersScreen(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin' });
  const { search, field } = useSearch(t('members.search'));
  const { sheet, propose } = useProposal();
  const [picking, setPicking] = useState(false);
  const [chosen, setChosen] = useState<Member | null>(null);
  const broadcasters = usePagedEndpoint(searchMembers, {
    body: { broadcastersOnly: true, search },
  });
  const pick = (): void => setPicking(true);
  const nobody = (
    <EmptyState
      icon={Megaphone}
      title={t('broadcasters.none')}
      text={t('broadcasters.noneHint')}
      action={{ label: t('group.grant'), onPress: pick }}
    />
  );
  return (
    <Screen
      title={t('home.links.AdminBroadcasters.label')}
      actions={
        <Button compact kind="plain" icon={Plus} label={t('broadcasters.add')} onPress={pick} />
      }
    >
      {field}
      <PagedList
        query={broadcasters}
        keyOf={({ id }) => id}
        renderItem={(member) => (
          <Row
            label={member.displayName}
            hint={t('broadcasters.to', {
              groups: groupsText(member.groups.filter(({ hasGrant }) => hasGrant)),
            })}
            leading={<Avatar name={member.displayName} />}
            onPress={() => setChosen(member)}
          />
        )}
        empty={search ? <NoMatches /> : nobody}
      />
      {picking && (
        <MemberSheet
          title={t('group.grant')}
          onPick={setChosen}
          onClose={() => setPicking(false)}
        />
      )}
      {chosen && (
        <RightsSheet
          member={chosen}
          onChange={(granted, group) => propose(changeGrant(granted, group, chosen))}
          onClose={() => setChosen(null)}
        />
      )}
      {sheet}
    </Screen>
  );
}
