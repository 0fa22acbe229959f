import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  useContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { describeError } from '../utils/errors';
import { useTheme } from './ThemeContext';

const SHOWN_MS = 2800;
const PROBLEM_SHOWN_MS = 5000;
const MOST_AT_ONCE = 3;

export interface Toaster {
  done(text: string): void;
  problem(text: string): void;
  /** Words anything that was thrown. */
  error(error: unknown): void;
}

interface Toast {
  text: string;
  failed: boolean;
}

const ToastContext = createContext<Toaster | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [toasts, setToasts] = useState<Toast[]>([]);
  const toaster = useMemo<Toaster>(() => {
    const show = (toast: Toast): void => {
      AccessibilityInfo.announceForAccessibility(toast.text);
      setToasts((current) =>
        [...current.filter(({ text }) => text !== toast.text), toast].slice(-MOST_AT_ONCE),
      );
      setTimeout(
        () => setToasts((current) => current.filter((other) => other !== toast)),
        toast.failed ? PROBLEM_SHOWN_MS : SHOWN_MS,
      );
    };
    return {
      done: (text) => show({ text, failed: false }),
      problem: (text) => show({ text, failed: true }),
      error: (error) => show({ text: describeError(error), failed: true }),
    };
  }, []);
  return (
    <ToastContext value={toaster}>
      {children}
      <View
        role="status"
        style={[
          tw`absolute inset-x-5 items-center gap-2`,
          { bottom: bottom + 80, pointerEvents: 'none' },
        ]}
      >
        {toasts.map(({ text, failed }) => (
          <View
            key={text}
            style={tw`max-w-form flex-row items-center gap-2.5 rounded-xl border border-white/10 bg-toast px-4 py-3`}
          >
            <Icon glyph={failed ? CircleAlert : CircleCheck} size={18} color="white" />
            <Text color="white" style={tw`shrink font-medium`}>
              {text}
            </Text>
          </View>
        ))}
      </View>
    </ToastContext>
  );
}

export function useToast(): Toaster {
  const toaster = useContext(ToastContext);
  if (!toaster) throw new Error('useToast needs a ToastProvider');
  return toaster;
}
