import { importRoster, type ImportReport } from '@bulkhead/protocol/adminImport';
import { isRefusal } from '@bulkhead/protocol/errors';
import { MAX_IMPORT_BYTES } from '@bulkhead/protocol/limits/admin';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { pickWholeFile, useSaveText, type WholeFile } from '../../components/admin/files';
import { ImportReview } from '../../components/admin/ImportReview';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { useEngine } from '../../context/EngineContext';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useEndpointMutation } from '../../hooks/useEndpoint';

const COLUMNS = ['email', 'name', 'groups', 'role'] as const;
const MEGABYTE = 1024 * 1024;

interface Reading {
  file: WholeFile;
  report: ImportReport;
  /** The organisation changed under an earlier preview. */
  stale?: boolean;
}

function Outcome({ report: { invites } }: { report: ImportReport }): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const save = useSaveText('text/plain');
  const [saved, setSaved] = useState(false);
  useDiscardGuard(invites.length > 0 && !saved);
  const saveInvites = useAction(async () => {
    await save('invites.txt', invites.map(({ email, link }) => `${email} ${link}\n`).join(''));
    setSaved(true);
  });
  return (
    <>
      {invites.length > 0 && (
        <>
          <Banner
            tone="warning"
            icon={MailWarning}
            text={t('admin.import.notMailed', { count: invites.length })}
          />
          <Button label={t('admin.import.saveInvites')} onPress={saveInvites.run} />
        </>
      )}
      <Button kind="secondary" label={t('common.done')} onPress={goBack} />
    </>
  );
}

export function ImportScreen(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin' });
  const { api } = useEngine();
  const importing = useEndpointMutation(importRoster);
  const [reading, setReading] = useState<Reading | null>(null);
  const dryRun = (file: WholeFile): Promise<ImportReport> =>
    api.call(importRoster, { body: { file: file.bytes, dryRun: true } });

  const choose = useAction(async () => {
    const tooLarge = t('import.tooLarge', { limit: MAX_IMPORT_BYTES / MEGABYTE });
    const file = await pickWholeFile(MAX_IMPORT_BYTES, tooLarge);
    if (file) setReading({ file, report: await dryRun(file) });
  });
  const apply = useAction(async ({ file, report }: Reading) => {
    const body = { file: file.bytes, dryRun: false, expectedVersion: report.preview?.version };
    try {
      setReading({ file, report: await importing.mutateAsync({ body }) });
    } catch (error) {
      if (!isRefusal(error, 'stale_preview')) throw error;
      setReading({ file, report: await dryRun(file), stale: true });
    }
  });

  const title = t('home.links.AdminImport.label');
  const chooser = { busy: choose.busy, onPress: choose.run };
  if (!reading) {
    return (
      <Screen
        title={title}
        layout="sections"
        footer={<Button label={t('import.choose')} {...chooser} />}
      >
        <EmptyState icon={FileUp} title={t('import.intro')} text={t('import.introText')} />
        <Section title={t('import.columnsTitle')} note={t('import.onlyAdds')}>
          {COLUMNS.map((column) => (
            <Row key={column} label={column} hint={t(`import.columns.${column}`)} />
          ))}
        </Section>
      </Screen>
    );
  }

  const { file, report, stale } = reading;
  const lawful = report.errors.length === 0;
  const changes = report.invited + report.updated + report.newGroups.length > 0;
  const footer = report.applied ? (
    <Outcome report={report} />
  ) : (
    <>
      {lawful && changes && (
        <Button label={t('import.apply')} busy={apply.busy} onPress={() => apply.run(reading)} />
      )}
      <Button kind="secondary" label={t('import.chooseAnother')} {...chooser} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <ImportReview report={report}>
        <Text role="heading" variant="title">
          {file.name}
        </Text>
        {stale && <Banner tone="warning" icon={RefreshCw} text={t('preview.stale')} />}
        {lawful && (report.applied || !changes) && (
          <Banner
            tone="success"
            icon={CircleCheck}
            text={t(report.applied ? 'import.applied' : 'import.noChange')}
          />
        )}
      </ImportReview>
    </Screen>
  );
}
