import type { Attachment } from '@bulkhead/client';
import { safeFileName } from '@bulkhead/protocol/attachments';
import { MAX_VIEWED_IMAGE_PIXELS } from '@bulkhead/protocol/limits/files';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExportActions } from '../../components/files/ExportActions';
import { FilePreview } from '../../components/files/FilePreview';
import { TransferBar } from '../../components/files/TransferBar';
import { useAttachment, usePreview, useTransfer } from '../../components/files/useFile';
import { describeFileError } from '../../components/files/wording';
import { Screen } from '../../components/Screen';
import { EmptyState, ErrorState, LoadingState } from '../../components/States';
import { useEngine } from '../../context/EngineContext';
import { useTheme } from '../../context/ThemeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ScreenProps } from '../../navigation/screenList';
import { useCaptureReports } from '../../services/capture/useCaptureReports';
import { isOffline, Problem } from '../../utils/errors';

interface Params {
  chatId: string;
  messageKey: string;
}

function Fetching({ attachment }: { attachment: Attachment }): ReactElement {
  const { tw } = useTheme();
  const { attachments } = useEngine();
  const navigation = useAppNavigation();
  const percent = useTransfer(attachment);
  if (percent === undefined || attachment.storageKey === undefined) return <LoadingState />;
  const cancel = (): void => {
    attachments.cancel(attachment);
    navigation.goBack();
  };
  return (
    <View style={tw`w-full max-w-form self-center px-8 py-10`}>
      <TransferBar percent={percent} isUpload={false} onCancel={cancel} />
    </View>
  );
}

function Viewer(props: Params & { attachment: Attachment }): ReactElement {
  const { messageKey, attachment } = props;
  const { preview, uri, error, retry } = usePreview(
    messageKey,
    attachment,
    MAX_VIEWED_IMAGE_PIXELS,
  );
  return (
    <Screen title={safeFileName(attachment.name)} footer={preview && <ExportActions {...props} />}>
      {preview && <FilePreview attachment={attachment} preview={preview} uri={uri} />}
      {!preview && error === undefined && <Fetching attachment={attachment} />}
      {error !== undefined && (
        <ErrorState
          error={isOffline(error) ? error : new Problem(describeFileError(error))}
          onRetry={retry}
        />
      )}
    </Screen>
  );
}

export function AttachmentScreen({ route: { params } }: ScreenProps<Params>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const attachment = useAttachment(params.messageKey);
  useCaptureReports(params.chatId);
  if (attachment) return <Viewer {...params} attachment={attachment} />;
  return (
    <Screen title={t('files.viewer.title')}>
      {attachment === undefined ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={Ban}
          title={t('files.viewer.gone')}
          text={t('files.viewer.goneHint')}
          action={{ label: t('common.close'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
