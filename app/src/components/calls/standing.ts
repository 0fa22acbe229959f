/** The one thing that is shown about a participant, out of all that may be true of them. */
import type { ParticipantView } from '@bulkhead/client/calls/index';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Glyph } from '../Icon';

export type Standing = ParticipantView['status'] | 'speaking' | 'muted' | 'held';

export const MARKS: Partial<Record<Standing, Glyph>> = {
  muted: MicOff,
  held: Pause,
  failed: TriangleAlert,
  unverified: TriangleAlert,
};

export function standingOf({ status, held, muted, speaking }: ParticipantView): Standing {
  if (status !== 'connected') return status;
  if (held) return 'held';
  if (muted) return 'muted';
  return speaking ? 'speaking' : 'connected';
}
