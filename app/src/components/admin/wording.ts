import type { PersonLabel } from '@bulkhead/protocol/adminValues';
import type { GroupKind } from '@bulkhead/protocol/reach';
import type { MemberStatus } from '@bulkhead/protocol/workspace';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Users from 'lucide-react-native/icons/users';
import moment from 'moment';
import { someOf } from '../../utils/phrases';
import type { Glyph, Tone } from '../Icon';

export const GROUP_ICONS: Record<GroupKind, Glyph> = { ordinary: Users, announcement: Megaphone };

export const STATUS_TONES: Record<MemberStatus, Tone> = {
  active: 'success',
  invited: 'warning',
  suspended: 'danger',
  removed: 'danger',
};

export const peopleText = (people: PersonLabel[], total?: number): string =>
  someOf(
    people.map(({ displayName }) => displayName),
    total,
  );

export const groupsText = (groups: { name: string }[]): string =>
  someOf(groups.map(({ name }) => name));

/** Evidence is dated in full and to the second, never as "yesterday". */
export const exactTime = (at: number): string => moment(at).format('ll, LTS');
