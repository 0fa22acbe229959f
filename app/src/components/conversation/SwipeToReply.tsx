import type { ReactElement, ReactNode } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const REPLY_AT = 40;
const FURTHEST = 64;
const STARTS_AT = 14;

interface Props {
  /** The swipe goes inwards, away from the bubble's own side. */
  leftwards: boolean;
  onReply: (() => void) | undefined;
  children: ReactNode;
}

export function SwipeToReply({ leftwards, onReply, children }: Props): ReactElement {
  const direction = leftwards ? -1 : 1;
  const pulled = useSharedValue(0);
  const pan = usePanGesture({
    enabled: onReply !== undefined,
    activeOffsetX: STARTS_AT * direction,
    failOffsetY: [-STARTS_AT, STARTS_AT],
    onUpdate: ({ translationX }) => {
      'worklet';
      pulled.set(Math.min(FURTHEST, Math.max(0, translationX * direction)));
    },
    onDeactivate: () => {
      'worklet';
      if (onReply && pulled.get() >= REPLY_AT) scheduleOnRN(onReply);
      pulled.set(withTiming(0));
    },
  });
  const shifted = useAnimatedStyle(() => ({
    transform: [{ translateX: pulled.get() * direction }],
  }));
  return (
    <GestureDetector gesture={pan} touchAction="pan-y" userSelect="auto">
      <Animated.View style={shifted}>{children}</Animated.View>
    </GestureDetector>
  );
}
