import { useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useTheme } from '../context/ThemeContext';
import { useDialogKeys } from '../services/dialogKeys';
import { KeyboardAvoidingView } from '../services/platform/keyboard';
import { Overlay } from './Overlay';

const APPEAR = FadeIn.duration(140);

interface Props {
  label: string;
  onClose: () => void;
  position: 'bottom' | 'centre';
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

function Panel({ label, onClose, position, style, children }: Props): ReactElement {
  const { tw } = useTheme();
  const panel = useRef<ComponentRef<typeof View>>(null);
  useDialogKeys(panel, onClose);
  const placing = position === 'bottom' ? 'justify-end' : 'justify-center px-6';
  return (
    <Animated.View entering={APPEAR} style={tw`absolute inset-0 bg-scrim`}>
      <KeyboardAvoidingView behavior="padding" style={tw`flex-1 items-center ${placing}`}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={tw`absolute inset-0`} />
        <View
          ref={panel}
          role="dialog"
          aria-modal
          aria-label={label}
          tabIndex={-1}
          onAccessibilityEscape={onClose}
          style={[tw`max-h-[88%] w-full border border-divider bg-page`, { outlineWidth: 0 }, style]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

/** A panel over a scrim, which a tap outside, Back or Escape closes. */
export const Dialog = (props: Props): ReactElement => (
  <Overlay>
    <Panel {...props} />
  </Overlay>
);
