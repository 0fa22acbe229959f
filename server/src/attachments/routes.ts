import { downloadAttachment, uploadAttachment } from '@bulkhead/protocol/attachments';
import { UPLOAD_RATE } from '@bulkhead/protocol/limits/files';
import { route, type Route } from '../http/route.ts';
import { openDownload } from './download.ts';
import { encryptedFileIn } from './requestBody.ts';
import { storeUpload } from './upload.ts';

export const attachmentRoutes: Route[] = [
  route(
    uploadAttachment,
    'member',
    async ({ services, caller, request, reply }) => ({
      storageKey: await storeUpload(services, caller, encryptedFileIn(request, reply)),
    }),
    { streamsBody: true, rate: UPLOAD_RATE },
  ),

  route(
    downloadAttachment,
    'member',
    async ({ services, caller, params, reply }) => {
      const { sizeBytes, stream } = await openDownload(services, caller, params.id);
      return reply
        .type('application/octet-stream')
        .header('content-length', sizeBytes)
        .send(stream);
    },
    { streamsReply: true },
  ),
];
