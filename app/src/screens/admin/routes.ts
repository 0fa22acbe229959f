import type { PersonLabel } from '@bulkhead/protocol/adminValues';
import type { AuditChoices } from '../../components/admin/AuditFilters';
import type { NamedGroup } from '../../components/admin/proposals';
import type { ScreenList, ScreenProps } from '../../navigation/screenList';
import { AssignScreen } from './AssignScreen';
import { AuditScreen } from './AuditScreen';
import { BrandingScreen } from './BrandingScreen';
import { BroadcastersScreen } from './BroadcastersScreen';
import { DeletionQueueScreen } from './DeletionQueueScreen';
import { GroupScreen } from './GroupScreen';
import { GroupsScreen } from './GroupsScreen';
import { ImportScreen } from './ImportScreen';
import { InviteScreen } from './InviteScreen';
import { MemberScreen } from './MemberScreen';
import { MembersScreen } from './MembersScreen';
import { OverlapsScreen } from './OverlapsScreen';
import { PoliciesScreen } from './PoliciesScreen';
import { ReachScreen } from './ReachScreen';

export type AdminRoutes = {
  AdminMembers: undefined;
  AdminMember: { userId: string };
  AdminInvite: { former: PersonLabel } | undefined;
  AdminImport: undefined;
  AdminDeletions: undefined;
  AdminGroups: undefined;
  AdminGroup: { groupId: string };
  AdminAssign: { group: NamedGroup; kind: 'assign' | 'unassign' };
  AdminBroadcasters: undefined;
  AdminReach: { first: PersonLabel } | undefined;
  AdminOverlaps: { around: NamedGroup } | undefined;
  AdminAudit: AuditChoices | undefined;
  AdminPolicies: undefined;
  AdminBranding: undefined;
};

export type AdminScreenProps<Name extends keyof AdminRoutes> = ScreenProps<AdminRoutes[Name]>;

export const ADMIN_SCREENS: ScreenList<AdminRoutes> = {
  AdminMembers: { component: MembersScreen },
  AdminMember: { component: MemberScreen },
  AdminInvite: { component: InviteScreen },
  AdminImport: { component: ImportScreen },
  AdminDeletions: { component: DeletionQueueScreen },
  AdminGroups: { component: GroupsScreen },
  AdminGroup: { component: GroupScreen },
  AdminAssign: { component: AssignScreen },
  AdminBroadcasters: { component: BroadcastersScreen },
  AdminReach: { component: ReachScreen },
  AdminOverlaps: { component: OverlapsScreen },
  AdminAudit: { component: AuditScreen },
  AdminPolicies: { component: PoliciesScreen },
  AdminBranding: { component: BrandingScreen },
};
