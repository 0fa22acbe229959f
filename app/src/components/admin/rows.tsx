import type { ClosedGroup } from '@bulkhead/protocol/adminGroups';
import type { Member } from '@bulkhead/protocol/adminMembers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { t as translate } from '../../translations';
import { dotted, firstOf } from '../../utils/phrases';
import { Avatar } from '../Avatar';
import { Tag } from '../Badge';
import { IconDisc, type Glyph } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { GROUP_ICONS, groupsText, STATUS_TONES } from './wording';

const GROUPS_NAMED_IN_A_ROW = 3;

export function memberHint({ email, groups, status }: Member): string {
  if (status === 'removed') return email;
  const names = groups.map(({ name }) => name);
  return `${email}\n${firstOf(names, GROUPS_NAMED_IN_A_ROW) || translate('admin.member.inNoGroup')}`;
}

interface MemberProps {
  member: Member;
  /** In a group's own list, to mark its broadcasters. */
  groupId?: string;
  onPress: () => void;
}

export function MemberRow({ member, groupId, onPress }: MemberProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { displayName, status, role, groups } = member;
  return (
    <Row
      label={displayName}
      hint={memberHint(member)}
      leading={<Avatar name={displayName} />}
      onPress={onPress}
      trailing={
        <View style={tw`items-end gap-1`}>
          {role === 'admin' && <Tag label={t('settings.profile.roles.admin')} />}
          {groups.some(({ id, hasGrant }) => hasGrant && id === groupId) && (
            <Tag label={t('admin.group.broadcaster')} />
          )}
          {status !== 'active' && (
            <Tag label={t(`admin.status.${status}`)} tone={STATUS_TONES[status]} />
          )}
        </View>
      }
    />
  );
}

export function GroupRow(props: { group: ClosedGroup; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { name, kind, memberCount, separatedFrom } = props.group;
  const separated = separatedFrom.length > 0;
  return (
    <Row
      label={name}
      hint={dotted(
        kind === 'announcement' && t('admin.groups.kinds.announcement'),
        t('common.people', { count: memberCount }),
        separated && t('admin.groups.separatedFrom', { groups: groupsText(separatedFrom) }),
      )}
      leading={<IconDisc glyph={GROUP_ICONS[kind]} size={44} />}
      trailing={separated ? <Tag tone="danger" label={t('admin.groups.wall')} /> : null}
      onPress={props.onPress}
    />
  );
}

interface ActionRowProps {
  label: string;
  hint?: string;
  leading: ReactElement;
  onPress?: () => void;
  action: { icon: Glyph; label: string; onPress: () => void };
}

/** A row with a second action beside it. They are siblings, since a button cannot hold another. */
export function RowWithAction({ action, ...row }: ActionRowProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center pr-2`}>
      <View style={tw`flex-1`}>
        <Row {...row} trailing={null} />
      </View>
      <IconButton kind="quiet" {...action} />
    </View>
  );
}
