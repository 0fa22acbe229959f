import {
  useLayoutEffect,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { showOverLockScreen } from '../../services/calls/callWindow';
import { useDialogKeys } from '../../services/dialogKeys';

interface Props {
  label: string;
  /** For Android's Back button and the Escape key. */
  onBack: () => void;
  children: ReactNode;
}

/** The ground of a call screen. It covers everything, so it alone may show on a locked phone. */
export function CallSurface({ label, onBack, children }: Props): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const surface = useRef<ComponentRef<typeof View>>(null);
  useDialogKeys(surface, onBack);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return showOverLockScreen();
  }, []);
  return (
    <View
      ref={surface}
      role="dialog"
      aria-modal
      aria-label={label}
      tabIndex={-1}
      style={[
        tw`absolute inset-0 bg-brand-deep`,
        {
          outlineWidth: 0,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <StatusBar barStyle="light-content" />
      <View style={tw`w-full max-w-column flex-1 self-center`}>{children}</View>
    </View>
  );
}
