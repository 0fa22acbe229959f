import { connectionProblem } from '@bulkhead/protocol/documentSystem';
import { isRefusal } from '@bulkhead/protocol/errors';
import { PhotoAccessDenied, UnreadablePhoto } from '../../services/files/types';
import { t } from '../../translations';
import { describeError } from '../../utils/errors';

const KIB = 1024;
const MIB = 1024 * KIB;

export function sizeText(bytes: number): string {
  if (bytes < KIB) return t('files.size.bytes', { size: bytes });
  if (bytes < MIB) return t('files.size.kilobytes', { size: Math.round(bytes / KIB) });
  return t('files.size.megabytes', { size: Number((bytes / MIB).toFixed(1)) });
}

export function describeFileError(error: unknown): string {
  if (error instanceof PhotoAccessDenied) return t('files.attach.photosDenied');
  if (error instanceof UnreadablePhoto) return t('files.attach.unreadablePhoto');
  if (isRefusal(error, 'forbidden')) return t('files.viewer.unavailable');
  if (!isRefusal(error, 'export_failed')) return describeError(error);
  return t(`files.problems.${connectionProblem.catch('failed').parse(error.details?.problem)}`);
}
