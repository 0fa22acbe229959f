/**
 * One gesture serves the whole thread, and only the row under the finger is animated. Setting up
 * either for every row makes scrolling stutter.
 */
import {
  createContext,
  useContext,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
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
  setLifted: (lifted: boolean) => void;
}

interface Swipe {
  touched: RefObject<Touched | null>;
  /** How far the finger has moved to the right. */
  pulled: SharedValue<number>;
}

const SwipeContext = createContext<Swipe | null>(null);

function useSwipe(): Swipe {
  const swipe = useContext(SwipeContext);
  if (!swipe) throw new Error('SwipeRow needs a SwipeArea');
  return swipe;
}

interface AreaProps {
  onReply: ((key: string) => void) | undefined;
  children: ReactNode;
}

export function SwipeArea({ onReply, children }: AreaProps): ReactElement {
  const { tw } = useTheme();
  const touched = useRef<Touched | null>(null);
  const pulled = useSharedValue(0);
  const swipe = useMemo(() => ({ touched, pulled }), [pulled]);
  const config = useMemo((): PanGestureConfig => {
    let lifted: Touched | null = null;
    const putDown = (): void => lifted?.setLifted(false);
    const lift = (): void => {
      putDown();
      lifted = touched.current;
      lifted?.setLifted(true);
    };
    const release = (distance: number): void => {
      touched.current = null;
      if (lifted && distance * lifted.direction >= REPLY_AT) onReply?.(lifted.key);
    };
    return {
      enabled: onReply !== undefined,
      activeOffsetX: [-STARTS_AT, STARTS_AT],
      failOffsetY: [-STARTS_AT, STARTS_AT],
      onActivate: () => {
        'worklet';
        scheduleOnRN(lift);
      },
      onUpdate: ({ translationX }) => {
        'worklet';
        pulled.set(Math.max(-FURTHEST, Math.min(FURTHEST, translationX)));
      },
      onDeactivate: () => {
        'worklet';
        scheduleOnRN(release, pulled.get());
        pulled.set(
          withTiming(0, undefined, (finished) => {
            'worklet';
            if (finished) scheduleOnRN(putDown);
          }),
        );
      },
    };
  }, [onReply, pulled]);
  const pan = usePanGesture(config);
  // Only a finger swipes. A mouse that drags is selecting text, so no row may be left as touched.
  const forgetRow = (): void => void (touched.current = null);
  return (
    <SwipeContext value={swipe}>
      <GestureDetector gesture={pan} touchAction="pan-y" userSelect="auto">
        <View
          testID="thread"
          collapsable={false}
          onTouchStartCapture={forgetRow}
          onTouchEnd={forgetRow}
          style={tw`flex-1`}
        >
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
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A copy follows the finger, because remounting the row itself would end the touch. */
function LiftedCopy({ leftwards, style, children }: Omit<RowProps, 'messageKey'>): ReactElement {
  const { tw } = useTheme();
  const { pulled } = useSwipe();
  const shifted = useAnimatedStyle(() => ({
    transform: [{ translateX: leftwards ? Math.min(0, pulled.get()) : Math.max(0, pulled.get()) }],
  }));
  return (
    <View aria-hidden style={tw`pointer-events-none absolute inset-0 bg-ground`}>
      <Animated.View style={[style, shifted]}>{children}</Animated.View>
    </View>
  );
}

export function SwipeRow({ messageKey: key, ...row }: RowProps): ReactElement {
  const { touched } = useSwipe();
  const [lifted, setLifted] = useState(false);
  const direction = row.leftwards ? -1 : 1;
  return (
    <View
      testID="message"
      style={row.style}
      onTouchStart={() => (touched.current = key ? { key, direction, setLifted } : null)}
    >
      {row.children}
      {lifted && <LiftedCopy {...row} />}
    </View>
  );
}
