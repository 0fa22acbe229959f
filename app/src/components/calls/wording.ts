import type { CallView, EndedCall } from '@bulkhead/client/calls/index';
import type { CallRecord } from '@bulkhead/protocol/calls';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';
import { t } from '../../translations';
import type { Glyph } from '../Icon';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** 0:07, 12:30 or 1:02:03. */
export function formatDuration(ms: number): string {
  const seconds = Math.floor(Math.max(0, ms) / 1000);
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  const front = hours > 0 ? `${hours}:${twoDigits(minutes % 60)}` : minutes;
  return `${front}:${twoDigits(seconds % 60)}`;
}

export function summarise({ mode, direction, outcome, durationMs }: CallRecord): string {
  if (outcome === 'missed') return t(`calls.summary.${mode}.missed`);
  const result =
    outcome === 'completed' ? formatDuration(durationMs) : t(`calls.summary.${outcome}`);
  return `${t(`calls.summary.${mode}.${direction}`)} · ${result}`;
}

export function glyphOf({ direction, outcome }: CallRecord): Glyph {
  if (outcome === 'missed') return PhoneMissed;
  return direction === 'outgoing' ? PhoneOutgoing : PhoneIncoming;
}

/** These take one glance. Any other reason is a problem that deserves reading. */
export const isOrdinaryEnd = ({ reason }: EndedCall): boolean =>
  ['ended', 'declined', 'busy', 'unanswered', 'answered_elsewhere'].includes(reason);

export const participantIds = (call: CallView): string[] =>
  call.participants.map(({ userId }) => userId);
