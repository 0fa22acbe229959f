/** One gesture serves the whole thread, because setting one up per row makes scrolling stutter. */
import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from '../../context/ThemeContext';

const REPLY_AT = 40;
const FURTHEST = 64;
const STARTS_AT = 14;

interface Touched {
  key: string;
  /** 1 or -1. The swipe goes inwards, away from the bubble's own side. */
  direction: number;
}

interface Swipe {
  touched: SharedValue<Touched | null>;
  pulled: SharedValue<number>;
}

const SwipeContext = createContext<Swipe | null>(null);

interface AreaProps {
  onReply: ((key: string) => void) | undefined;
  children: ReactNode;
}

export function SwipeArea({ onReply, children }: AreaProps): ReactElement {
  const { tw } = useTheme();
  const touched = useSharedValue<Touched | null>(null);
  const pulled = useSharedValue(0);
  const swipe = useMemo(() => ({ touched, pulled }), [touched, pulled]);
  // A new configuration forces a style pass in a browser, so it must not come with each message.
  const config = useMemo<PanGestureConfig>(
    () => ({
      enabled: onReply !== undefined,
      activeOffsetX: [-STARTS_AT, STARTS_AT],
      failOffsetY: [-STARTS_AT, STARTS_AT],
      onUpdate: ({ translationX }) => {
        'worklet';
        pulled.set(Math.min(FURTHEST, Math.max(0, translationX * (touched.get()?.direction ?? 0))));
      },
      onDeactivate: () => {
        'worklet';
        const key = touched.get()?.key;
        if (onReply && key && pulled.get() >= REPLY_AT) scheduleOnRN(onReply, key);
        pulled.set(
          withTiming(0, undefined, () => {
            'worklet';
            touched.set(null);
          }),
        );
      },
    }),
    [onReply, touched, pulled],
  );
  const pan = usePanGesture(config);
  return (
    <SwipeContext value={swipe}>
      <GestureDetector gesture={pan} touchAction="pan-y" userSelect="auto">
        <View testID="thread" collapsable={false} style={tw`flex-1`}>
          {children}
        </View>
      </GestureDetector>
    </SwipeContext>
  );
}

interface RowProps {
  /** Null for a message that cannot be answered. */
  messageKey: string | null;
  leftwards: boolean;
  children: ReactNode;
}

/** Only a finger swipes. A mouse that drags is selecting text. */
export function SwipeRow({ messageKey: key, leftwards, children }: RowProps): ReactElement {
  const swipe = useContext(SwipeContext);
  if (!swipe) throw new Error('SwipeRow needs a SwipeArea');
  const { touched, pulled } = swipe;
  const direction = leftwards ? -1 : 1;
  const shifted = useAnimatedStyle(() => ({
    transform: [{ translateX: touched.get()?.key === key ? pulled.get() * direction : 0 }],
  }));
  return (
    <Animated.View
      style={shifted}
      onTouchStart={() => touched.set(key ? { key, direction } : null)}
      onTouchEnd={() => pulled.get() === 0 && touched.set(null)}
    >
      {children}
    </Animated.View>
  );
}
