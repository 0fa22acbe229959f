import type { Attachment } from '@bulkhead/client';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import FolderUp from 'lucide-react-native/icons/folder-up';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share-2';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useEngine } from '../../context/EngineContext';
import { useMembership } from '../../context/MembershipContext';
import { useConfirm } from '../../context/PromptContext';
import { useAction, type Action } from '../../hooks/useAction';
import { useChat } from '../../hooks/useViews';
import { outlets } from '../../services/files/outlets';
import type { Lease } from '../../services/files/types';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { describeFileError } from './wording';

const SHARING =
  Platform.OS === 'web'
    ? ({ icon: Download, label: 'files.viewer.download' } as const)
    : ({ icon: Share, label: 'files.viewer.share' } as const);

interface Props {
  chatId: string;
  messageKey: string;
  attachment: Attachment;
}

/** Android's share sheet returns before the other app has read, so a copy stays until the viewer closes. */
function useShare({ messageKey, attachment }: Props): Action<[]> {
  const { attachments } = useEngine();
  const leases = useRef<Lease[] | null>(null);
  useEffect(() => {
    const held: Lease[] = (leases.current = []);
    return () => {
      leases.current = null;
      for (const lease of held) lease.release();
    };
  }, []);
  return useAction(async () => {
    const bytes = await attachments.read(messageKey);
    attachments.requireExportAllowed();
    const lease = await outlets.share(bytes, attachment.name, attachment.mimeType);
    if (leases.current) leases.current.push(lease);
    else lease.release();
  });
}

export function ExportActions(props: Props): ReactElement {
  const { t } = useTranslation();
  const { attachments } = useEngine();
  const { policy, documentSystemConnected } = useMembership();
  const confirm = useConfirm();
  const chat = useChat(props.chatId);
  const [outcome, setOutcome] = useState<{ path: string } | { error: unknown }>();
  const share = useShare(props);
  const save = useAction(async () => {
    const confirmed = await confirm({
      title: t('files.export.title'),
      text: t('files.export.text'),
      confirmLabel: t('files.export.confirm'),
      icon: FolderUp,
    });
    if (!confirmed) return;
    setOutcome(undefined);
    await attachments
      .saveToDocumentSystem(props.messageKey, chat?.title ?? t('common.unknownPerson'))
      .then(
        (path) => setOutcome({ path }),
        (error: unknown) => setOutcome({ error }),
      );
  });

  if (!policy.allowExport) return <Banner icon={Lock} text={t('files.viewer.exportBlocked')} />;
  return (
    <>
      {outcome && 'path' in outcome && (
        <Banner tone="success" icon={CircleCheck} text={t('files.export.saved', outcome)} />
      )}
      {outcome && 'error' in outcome && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          text={`${t('files.export.failed')}\n${describeFileError(outcome.error)} ${t('files.export.kept')}`}
        />
      )}
      {documentSystemConnected && (
        <Button
          icon={FolderUp}
          label={t('files.export.save')}
          busy={save.busy}
          onPress={save.run}
        />
      )}
      <Button
        kind="secondary"
        icon={SHARING.icon}
        label={t(SHARING.label)}
        busy={share.busy}
        onPress={share.run}
      />
    </>
  );
}
