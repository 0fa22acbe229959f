import { searchGroups } from '@bulkhead/protocol/adminGroups';
import { searchMembers } from '@bulkhead/protocol/adminMembers';
import { listDeletionRequests } from '@bulkhead/protocol/deletionRequests';
import { useIsFocused } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Blend from 'lucide-react-native/icons/blend';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import FileUp from 'lucide-react-native/icons/file-up';
import FolderSync from 'lucide-react-native/icons/folder-sync';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Palette from 'lucide-react-native/icons/palette';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GettingStarted } from '../../components/admin/GettingStarted';
import { Avatar } from '../../components/Avatar';
import { Tag } from '../../components/Badge';
import type { Glyph } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useMembership } from '../../context/MembershipContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEndpoint } from '../../hooks/useEndpoint';
import type { admin } from '../../translations/en/admin';

const TOTAL_ONLY = { limit: 1 };

export function AdminScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { workspace, documentSystemConnected } = useMembership();
  // Nothing announces a deletion request, so the counts are read again whenever the tab is shown.
  const whileShown = { enabled: useIsFocused() };
  const members = useEndpoint(searchMembers, { body: TOTAL_ONLY }, whileShown);
  const groups = useEndpoint(searchGroups, { body: TOTAL_ONLY }, whileShown);
  const pending = { query: { ...TOTAL_ONLY, status: 'pending' } } as const;
  const waiting = useEndpoint(listDeletionRequests, pending, whileShown).data?.total ?? 0;

  const link = (route: keyof typeof admin.home.links, icon: Glyph): Parameters<typeof Row>[0] => ({
    icon,
    label: t(`admin.home.links.${route}.label`),
    hint: t(`admin.home.links.${route}.hint`),
    onPress: () => navigate(route),
  });

  return (
    <Screen root title={t('common.tabs.Admin')} layout="sections">
      <Section>
        <Row
          label={workspace.name}
          hint={t('admin.home.code', { code: workspace.code })}
          leading={<Avatar name={workspace.name} imageUrl={workspace.logoUrl} size={52} />}
        />
      </Section>
      {members.data && <GettingStarted memberCount={members.data.total} />}
      <Section title={t('admin.home.people')}>
        <Row {...link('AdminMembers', Users)} value={members.data?.total.toLocaleString()} />
        <Row {...link('AdminImport', FileUp)} />
        <Row
          {...link('AdminDeletions', Trash)}
          trailing={
            waiting > 0 ? (
              <Tag tone="warning" label={t('admin.home.waiting', { count: waiting })} />
            ) : undefined
          }
        />
      </Section>
      <Section title={t('admin.home.walls')}>
        <Row {...link('AdminGroups', BrickWall)} value={groups.data?.total.toLocaleString()} />
        <Row {...link('AdminBroadcasters', Megaphone)} />
        <Row {...link('AdminReach', ArrowLeftRight)} />
        <Row {...link('AdminOverlaps', Blend)} />
        <Row {...link('AdminAudit', ScrollText)} />
      </Section>
      <Section title={t('admin.home.workspace')}>
        <Row {...link('AdminPolicies', ShieldCheck)} />
        <Row {...link('AdminBranding', Palette)} />
        <Row
          icon={FolderSync}
          label={t('files.admin.title')}
          hint={t(documentSystemConnected ? 'admin.home.connected' : 'admin.home.notConnected')}
          onPress={() => navigate('DocumentSystem')}
        />
      </Section>
    </Screen>
  );
}
