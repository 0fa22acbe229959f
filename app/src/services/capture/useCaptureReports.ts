import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useEngine } from '../../context/EngineContext';
import { useAppInView } from '../lock/useLock';
import { reportFault } from '../platform/faults';
import { captureShield } from './captureShield';

/** Tells the chat of each capture that is detected while this screen shows it. */
export function useCaptureReports(chatId: string): void {
  const engine = useEngine();
  const focused = useIsFocused();
  const inView = useAppInView();
  useEffect(() => {
    if (!focused || !inView) return;
    return captureShield.onCapture(
      () => void engine.chats.reportCapture(chatId).catch(reportFault),
    );
  }, [engine, chatId, focused, inView]);
}
