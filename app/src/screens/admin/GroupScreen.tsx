import { applyChanges } from '@bulkhead/protocol/adminChanges';
import { getGroup } from '@bulkhead/protocol/adminGroups';
import { searchMembers } from '@bulkhead/protocol/adminMembers';
import Blend from 'lucide-react-native/icons/blend';
import Pencil from 'lucide-react-native/icons/pencil';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash from 'lucide-react-native/icons/trash';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '../../components/ActionTile';
import { useProposal } from '../../components/admin/ChangeSheet';
import { Broadcasters, Separations, type GroupDetail } from '../../components/admin/GroupRules';
import { groupNameRule } from '../../components/admin/NewGroupSheet';
import { MemberSheet } from '../../components/admin/pickers';
import { deleteGroup } from '../../components/admin/proposals';
import { MemberRow } from '../../components/admin/rows';
import { TileRow } from '../../components/admin/TileRow';
import { GROUP_ICONS } from '../../components/admin/wording';
import { Avatar } from '../../components/Avatar';
import { IconDisc } from '../../components/Icon';
import { Loaded } from '../../components/Loaded';
import { PROFILE_AVATAR_SIZE, ProfileHeading } from '../../components/profile/ProfileHeading';
import { RenameSheet } from '../../components/profile/RenameSheet';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEndpoint, useEndpointMutation } from '../../hooks/useEndpoint';
import { dotted } from '../../utils/phrases';
import type { AdminScreenProps } from './routes';

/** The rest are a tap away, so that a large group does not bury its rules. */
const MEMBERS_SHOWN = 5;

function Heading({ group }: { group: GroupDetail }): ReactElement {
  const { t } = useTranslation();
  const { push } = useAppNavigation();
  const [renaming, setRenaming] = useState(false);
  const apply = useEndpointMutation(applyChanges);
  const rename = (name: string): Promise<unknown> =>
    apply.mutateAsync({ body: { changes: [{ type: 'group.rename', groupId: group.id, name }] } });
  return (
    <>
      <ProfileHeading
        avatar={
          <Avatar name={group.name} icon={GROUP_ICONS[group.kind]} size={PROFILE_AVATAR_SIZE} />
        }
        name={group.name}
        detail={dotted(
          t(`admin.groups.kinds.${group.kind}`),
          t('common.people', { count: group.memberCount }),
        )}
      />
      <TileRow>
        <ActionTile
          icon={Pencil}
          label={t('admin.group.rename')}
          onPress={() => setRenaming(true)}
        />
        <ActionTile
          icon={Blend}
          label={t('admin.home.links.AdminOverlaps.label')}
          onPress={() => push('AdminOverlaps', { around: group })}
        />
        <ActionTile
          icon={ScrollText}
          label={t('admin.home.links.AdminAudit.label')}
          onPress={() => push('AdminAudit', { group })}
        />
      </TileRow>
      {renaming && (
        <RenameSheet
          title={t('admin.group.rename')}
          label={t('admin.groups.name')}
          current={group.name}
          rule={groupNameRule}
          onSave={rename}
          onClose={() => setRenaming(false)}
        />
      )}
    </>
  );
}

function People({ group }: { group: GroupDetail }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.group' });
  const { push } = useAppNavigation();
  const [listing, setListing] = useState(false);
  const groupId = group.id;
  const first = useEndpoint(searchMembers, { body: { groupId, limit: MEMBERS_SHOWN } });
  const shown = first.data?.items ?? [];
  const open = ({ id }: { id: string }): void => push('AdminMember', { userId: id });
  return (
    <>
      <Section title={t('members')}>
        <Row
          label={t('assign')}
          leading={<IconDisc glyph={UserPlus} />}
          onPress={() => push('AdminAssign', { group, kind: 'assign' })}
        />
        {group.memberCount > 0 && (
          <Row
            label={t('unassign')}
            leading={<IconDisc glyph={UserMinus} />}
            onPress={() => push('AdminAssign', { group, kind: 'unassign' })}
          />
        )}
        {shown.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            groupId={groupId}
            onPress={() => open(member)}
          />
        ))}
        {group.memberCount > shown.length && (
          <Row label={t('seeAll', { count: group.memberCount })} onPress={() => setListing(true)} />
        )}
      </Section>
      {listing && (
        <MemberSheet
          title={group.name}
          filter={{ groupId }}
          onPick={open}
          onClose={() => setListing(false)}
        />
      )}
    </>
  );
}

export function GroupScreen({ route: { params } }: AdminScreenProps<'AdminGroup'>): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.group' });
  const { goBack } = useAppNavigation();
  const { sheet, propose } = useProposal();
  return (
    <Screen title={t('title')} layout="sections">
      <Loaded query={useEndpoint(getGroup, { params })}>
        {(group) => (
          <>
            <Heading group={group} />
            <People group={group} />
            <Separations group={group} propose={propose} />
            <Broadcasters group={group} propose={propose} />
            <Section>
              <Row
                danger
                icon={Trash}
                label={t('delete')}
                onPress={() => propose({ ...deleteGroup(group), onApplied: goBack })}
              />
            </Section>
          </>
        )}
      </Loaded>
      {sheet}
    </Screen>
  );
}
