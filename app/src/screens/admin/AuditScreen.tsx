import { exportAudit, searchAudit, type AuditEntry } from '@bulkhead/protocol/adminAudit';
import { isRefusal } from '@bulkhead/protocol/errors';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Download from 'lucide-react-native/icons/download';
import Mail from 'lucide-react-native/icons/mail';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AuditFilters, filterOf, type AuditChoices } from '../../components/admin/AuditFilters';
import { EntrySheet, VerificationSheet } from '../../components/admin/auditSheets';
import { actionText, actorText, subjectText } from '../../components/admin/auditWording';
import { useSaveText } from '../../components/admin/files';
import { exactTime } from '../../components/admin/wording';
import { Button } from '../../components/Button';
import { IconDisc, type Glyph } from '../../components/Icon';
import { PagedList } from '../../components/PagedList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Caption } from '../../components/Section';
import { EmptyState } from '../../components/States';
import { useTheme } from '../../context/ThemeContext';
import { useAction } from '../../hooks/useAction';
import { useEndpointMutation, usePagedEndpoint } from '../../hooks/useEndpoint';
import { Problem } from '../../utils/errors';
import { dotted } from '../../utils/phrases';
import type { AdminScreenProps } from './routes';

/** By the part of an action before its dot. */
const ICONS: Partial<Record<string, Glyph>> = {
  member: User,
  invite: Mail,
  device: Smartphone,
  group: Users,
  roster: Users,
  separation: BrickWall,
  grant: Megaphone,
  policy: ShieldCheck,
  audit: Download,
  document: Download,
};

function EntryRow({ entry, onPress }: { entry: AuditEntry; onPress: () => void }): ReactElement {
  const [area = ''] = entry.action.split('.');
  return (
    <Row
      label={actionText(entry.action)}
      hint={`${subjectText(entry)}\n${dotted(actorText(entry), exactTime(entry.at))}`.trim()}
      leading={
        <IconDisc
          glyph={ICONS[area] ?? Settings}
          tone={area === 'separation' ? 'danger' : 'brand'}
        />
      }
      onPress={onPress}
    />
  );
}

export function AuditScreen({ route: { params } }: AdminScreenProps<'AdminAudit'>): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.audit' });
  const [choices, setChoices] = useState<AuditChoices>(params ?? {});
  const [open, setOpen] = useState<AuditEntry | 'verification' | null>(null);
  const close = (): void => setOpen(null);
  const body = filterOf(choices);
  const entries = usePagedEndpoint(searchAudit, { body });
  const exporting = useEndpointMutation(exportAudit);
  const save = useSaveText('text/csv');
  const download = useAction(async () => {
    const { fileName, csv } = await exporting.mutateAsync({ body }).catch((error: unknown) => {
      throw isRefusal(error, 'too_large') ? new Problem(t('tooLarge')) : error;
    });
    await save(fileName, csv);
  });
  const button = { compact: true, kind: 'secondary', style: tw`flex-1` } as const;
  return (
    <Screen
      title={t('title')}
      footer={
        <View style={tw`flex-row gap-2`}>
          <Button
            {...button}
            icon={ShieldCheck}
            label={t('verify')}
            onPress={() => setOpen('verification')}
          />
          <Button
            {...button}
            icon={Download}
            label={t('export')}
            busy={download.busy}
            onPress={download.run}
          />
        </View>
      }
    >
      <View style={tw`pt-1`}>
        <AuditFilters choices={choices} onChange={setChoices} />
      </View>
      <PagedList
        query={entries}
        keyOf={({ sequence }) => String(sequence)}
        header={
          entries.total ? <Caption text={t('entries', { count: entries.total })} /> : undefined
        }
        renderItem={(entry) => <EntryRow entry={entry} onPress={() => setOpen(entry)} />}
        empty={<EmptyState title={t('none')} text={t('noneHint')} />}
      />
      {open === 'verification' && <VerificationSheet onClose={close} />}
      {open !== null && open !== 'verification' && <EntrySheet entry={open} onClose={close} />}
    </Screen>
  );
}
