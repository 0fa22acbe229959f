import type { ScreenList } from '../../navigation/screenList';
import { AttachmentScreen } from './AttachmentScreen';
import { DocumentSystemScreen } from './DocumentSystemScreen';

export type FileRoutes = {
  Attachment: { chatId: string; messageKey: string };
  DocumentSystem: undefined;
};

export const FILE_SCREENS: ScreenList<FileRoutes> = {
  Attachment: { component: AttachmentScreen },
  DocumentSystem: { component: DocumentSystemScreen },
};
