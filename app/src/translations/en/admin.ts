import { adminAudit } from './adminAudit';
import { adminPeople } from './adminPeople';
import { adminSettings } from './adminSettings';
import { adminWalls } from './adminWalls';

export const admin = {
  andMore: '{{listed}} and {{count, number}} more',
  pair: '{{first}} and {{second}}',
  erasedPerson: 'Erased person',
  status: { invited: 'Invited', active: 'Active', suspended: 'Suspended', removed: 'Removed' },
  home: {
    code: 'Workspace code: {{code}}',
    people: 'People',
    walls: 'Closed groups',
    workspace: 'Workspace',
    waiting: '{{count, number}} waiting',
    connected: 'Connected',
    notConnected: 'Not connected',
    links: {
      AdminMembers: { label: 'Members', hint: 'Invites, roles, devices and suspension' },
      AdminImport: { label: 'Import a roster', hint: 'Many people at once, from a CSV file' },
      AdminDeletions: { label: 'Deletion requests', hint: 'People who ask to be erased' },
      AdminGroups: { label: 'Groups', hint: 'Their members, and the walls between them' },
      AdminBroadcasters: { label: 'Broadcaster rights', hint: 'Who may broadcast to which group' },
      AdminReach: { label: 'Check reach', hint: 'Between two people, now or in the past' },
      AdminOverlaps: { label: 'Overlaps', hint: 'Which groups share people, and whom' },
      AdminAudit: { label: 'Audit log', hint: 'Every admin action, verifiable' },
      AdminPolicies: { label: 'Policies', hint: 'Retention, screen capture and metadata' },
      AdminBranding: { label: 'Branding', hint: 'Name, logo and colour' },
    },
  },
  dates: {
    when: 'When',
    now: 'Now',
    day: 'Date',
    time: 'Time (optional)',
    timeHint: 'In your time zone, UTC{{offset}}. Without a time, the end of that day.',
    check: 'Check that date',
    useNow: 'Check now',
    period: 'Period',
    first: 'First day',
    last: 'Last day',
    openEnded: 'Leave either day empty for no limit.',
    apply: 'Apply',
    invalidDay: 'Enter the year, month and day, such as 2026-03-31',
    invalidTime: 'Enter a 24-hour time, such as 14:30',
    future: 'That day has not come yet',
    backwards: 'The last day is before the first',
  },
  ...adminPeople,
  ...adminWalls,
  ...adminSettings,
  audit: adminAudit,
} as const;
