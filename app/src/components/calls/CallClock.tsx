import type { CallView } from '@bulkhead/client/calls/index';
import { useEffect, useReducer, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../context/EngineContext';
import { Text } from '../Text';
import { formatDuration } from './wording';

const TABULAR = { fontVariant: ['tabular-nums' as const] };

/** The timer while there is audio, and otherwise what the call is waiting for. */
export function CallClock({ call }: { call: CallView }): ReactElement {
  const { t } = useTranslation();
  const engine = useEngine();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const { status, talkingSince } = call;
  const elapsedMs = talkingSince === null ? 0 : Math.max(0, engine.now() - talkingSince);
  useEffect(() => {
    const timer = setTimeout(redraw, 1000 - (elapsedMs % 1000));
    return () => clearTimeout(timer);
  });
  const isWaiting = status !== 'connected' && status !== 'incoming';
  return (
    <Text
      testID="call-status"
      variant="label"
      color="white"
      aria-live={isWaiting ? 'polite' : 'off'}
      style={TABULAR}
    >
      {isWaiting ? t(`calls.status.${status}`) : formatDuration(elapsedMs)}
    </Text>
  );
}
