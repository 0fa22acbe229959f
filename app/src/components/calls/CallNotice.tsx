import type { HistoryEntry } from '@bulkhead/client/calls/index';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEngine } from '../../context/EngineContext';
import { useTheme } from '../../context/ThemeContext';
import { useObservable } from '../../hooks/useObservable';
import { clockTime } from '../../utils/time';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { glyphOf, summarise } from './wording';

const useRecord = (callId: string): HistoryEntry | undefined =>
  useObservable(useEngine().calls.history)?.find((entry) => entry.callId === callId);

/** For the preview in the Chats list. A call that has dropped out of the history is just "Call". */
export function useCallSummary(callId: string): string {
  const { t } = useTranslation();
  const record = useRecord(callId);
  return record ? summarise(record) : t('calls.call');
}

export function CallNotice({ callId }: { callId: string }): ReactElement {
  const { tw } = useTheme();
  const record = useRecord(callId);
  const summary = useCallSummary(callId);
  const color = record?.outcome === 'missed' ? 'danger' : 'muted';
  return (
    <View style={tw`flex-row items-center justify-center gap-1.5 px-6 py-2`}>
      {record && <Icon glyph={glyphOf(record)} size={13} color={color} />}
      <Text variant="hint" color={color} style={tw`shrink text-center`}>
        {record ? `${summary} · ${clockTime(record.startedAt)}` : summary}
      </Text>
    </View>
  );
}
