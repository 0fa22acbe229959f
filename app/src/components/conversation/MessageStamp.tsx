import type { DeliveryState, MessageView } from '@bulkhead/client';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useEngine } from '../../context/EngineContext';
import { useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../theme';
import { t } from '../../translations';
import { clockTime, countdownText } from '../../utils/time';
import { Icon, type Glyph } from '../Icon';
import { Text } from '../Text';

const MARKS: Record<DeliveryState, { glyph: Glyph; color: ColorName }> = {
  sending: { glyph: Clock, color: 'muted' },
  sent: { glyph: Check, color: 'muted' },
  delivered: { glyph: CheckCheck, color: 'muted' },
  read: { glyph: CheckCheck, color: 'brand-ink' },
  failed: { glyph: CircleAlert, color: 'danger' },
};

const TICK_MS = 1000;

function Countdown({ expiresAt }: { expiresAt: number }): ReactElement {
  const { tw } = useTheme();
  const engine = useEngine();
  const [left, setLeft] = useState(() => countdownText(expiresAt - engine.now()));
  useEffect(() => {
    const timer = setInterval(() => setLeft(countdownText(expiresAt - engine.now())), TICK_MS);
    return () => clearInterval(timer);
  }, [engine, expiresAt]);
  return (
    <View
      accessible
      role="timer"
      aria-label={t('conversation.message.disappearsIn', { left })}
      style={tw`flex-row items-center gap-0.5`}
    >
      <Icon glyph={Timer} size={11} color="muted" />
      <Text variant="stamp" color="muted" style={tw`tabular-nums`}>
        {left}
      </Text>
    </View>
  );
}

interface Props {
  message: MessageView;
  onPress: (() => void) | undefined;
}

/** The line under a bubble. It is also the way to its options for a keyboard or a screen reader. */
export function MessageStamp({ message, onPress }: Props): ReactElement {
  const { tw } = useTheme();
  const { state, progress, expiresAt } = message;
  return (
    <Pressable
      role={onPress && 'button'}
      accessibilityHint={onPress && t('conversation.message.options')}
      onPress={onPress}
      style={tw`flex-row items-center gap-1.5 px-1`}
    >
      <Text variant="stamp" color="muted">
        {progress?.total ? t('conversation.message.progress', progress) : clockTime(message.sentAt)}
      </Text>
      {expiresAt !== null && <Countdown expiresAt={expiresAt} />}
      {state && message.content.type === 'text' && (
        <Icon {...MARKS[state]} size={13} label={t(`conversation.state.${state}`)} />
      )}
    </Pressable>
  );
}
