import { getMember } from '@bulkhead/protocol/adminMembers';
import { eraseMember } from '@bulkhead/protocol/deletionRequests';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Plus from 'lucide-react-native/icons/plus';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Shield from 'lucide-react-native/icons/shield';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '../../components/ActionTile';
import { useProposal, type Propose } from '../../components/admin/ChangeSheet';
import { MemberDevices, type MemberDetail } from '../../components/admin/MemberDevices';
import { MemberInvite } from '../../components/admin/MemberInvite';
import { GroupSheet } from '../../components/admin/pickers';
import { changeMembers, changeRole, changeStanding } from '../../components/admin/proposals';
import { RowWithAction } from '../../components/admin/rows';
import { TileRow } from '../../components/admin/TileRow';
import { useErasure } from '../../components/admin/useErasure';
import { GROUP_ICONS, STATUS_TONES } from '../../components/admin/wording';
import { Avatar } from '../../components/Avatar';
import { Tag } from '../../components/Badge';
import { IconDisc } from '../../components/Icon';
import { Loaded } from '../../components/Loaded';
import { PROFILE_AVATAR_SIZE, ProfileHeading } from '../../components/profile/ProfileHeading';
import { Row, SwitchRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEndpoint, useEndpointMutation } from '../../hooks/useEndpoint';
import { dotted } from '../../utils/phrases';
import type { AdminScreenProps } from './routes';

interface PartProps {
  member: MemberDetail;
  propose: Propose;
}

function Groups({ member, propose }: PartProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin' });
  const { push } = useAppNavigation();
  const [adding, setAdding] = useState(false);
  const add = t('member.addToGroup');
  return (
    <>
      <Section
        title={t('member.groups')}
        note={member.groups.some(({ kind }) => kind === 'ordinary') ? undefined : t('member.alone')}
      >
        {member.groups.map((group) => (
          <RowWithAction
            key={group.id}
            label={group.name}
            hint={dotted(
              group.kind === 'announcement' && t('groups.kinds.announcement'),
              group.hasGrant && t('group.broadcaster'),
            )}
            leading={<IconDisc glyph={GROUP_ICONS[group.kind]} />}
            onPress={() => push('AdminGroup', { groupId: group.id })}
            action={{
              icon: X,
              label: t('member.takeOutOf', { name: group.name }),
              onPress: () => propose(changeMembers('unassign', group, [member])),
            }}
          />
        ))}
        <Row label={add} leading={<IconDisc glyph={Plus} />} onPress={() => setAdding(true)} />
      </Section>
      {adding && (
        <GroupSheet
          mayCreate
          title={add}
          exceptIds={member.groups.map(({ id }) => id)}
          onPick={(group) => propose(changeMembers('assign', group, [member]))}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}

function Current({ member, propose }: PartProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.member' });
  const { status } = member;
  const standing = (kind: Parameters<typeof changeStanding>[0]): Parameters<typeof Row>[0] => ({
    label: t(kind),
    onPress: () => propose(changeStanding(kind, member)),
  });
  return (
    <>
      <Groups member={member} propose={propose} />
      <Section title={t('role')}>
        <SwitchRow
          icon={Shield}
          label={t('admin')}
          hint={t('adminHint')}
          checked={member.role === 'admin'}
          onChange={(on) => propose(changeRole(member, on ? 'admin' : 'member'))}
        />
      </Section>
      {status !== 'invited' && <MemberDevices member={member} />}
      {status !== 'suspended' && (
        <MemberInvite member={member} expiresAt={member.inviteExpiresAt} />
      )}
      {status !== 'invited' && (
        <Section>
          {status === 'suspended' ? (
            <Row icon={CirclePlay} {...standing('reinstate')} />
          ) : (
            <Row danger icon={CirclePause} {...standing('suspend')} />
          )}
          <Row danger icon={UserX} {...standing('remove')} />
        </Section>
      )}
    </>
  );
}

function Former({ member }: { member: MemberDetail }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.member' });
  const { push, goBack } = useAppNavigation();
  const erasing = useEndpointMutation(eraseMember);
  const erasure = useErasure();
  const erase = (): Promise<void> =>
    erasing.mutateAsync({ params: { userId: member.id } }).then(goBack);
  return (
    <Section note={t('removedNote')}>
      <Row
        icon={UserPlus}
        label={t('inviteAgain')}
        onPress={() => push('AdminInvite', { former: member })}
      />
      <Row
        danger
        icon={Trash}
        label={t('erase')}
        onPress={() => erasure.run(member.displayName, erase)}
      />
    </Section>
  );
}

export function MemberScreen({ route: { params } }: AdminScreenProps<'AdminMember'>): ReactElement {
  const { t } = useTranslation();
  const { push } = useAppNavigation();
  const query = useEndpoint(getMember, { params });
  const { sheet, propose } = useProposal();
  return (
    <Screen title={t('admin.member.title')} layout="sections">
      <Loaded query={query}>
        {(member) => (
          <>
            <ProfileHeading
              avatar={<Avatar name={member.displayName} size={PROFILE_AVATAR_SIZE} />}
              name={member.displayName}
              detail={member.email}
            />
            <TileRow>
              <Tag label={t(`admin.status.${member.status}`)} tone={STATUS_TONES[member.status]} />
            </TileRow>
            <TileRow>
              <ActionTile
                icon={ArrowLeftRight}
                label={t('admin.home.links.AdminReach.label')}
                onPress={() => push('AdminReach', { first: member })}
              />
              <ActionTile
                icon={ScrollText}
                label={t('admin.home.links.AdminAudit.label')}
                onPress={() => push('AdminAudit', { person: member })}
              />
            </TileRow>
            {member.status === 'removed' ? (
              <Former member={member} />
            ) : (
              <Current member={member} propose={propose} />
            )}
          </>
        )}
      </Loaded>
      {sheet}
    </Screen>
  );
}
