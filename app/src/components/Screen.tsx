import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import { KeyboardAvoidingView } from '../services/platform/keyboard';
import { ConnectionBanner } from './ConnectionBanner';
import { Header, type HeaderProps } from './Header';

interface Props extends HeaderProps {
  /**
   * `list`: the children fill the screen and scroll themselves.
   * `form`: a padded column that scrolls.
   * `sections`: a scrolling column of `Section`s on the grey ground.
   */
  layout?: 'list' | 'form' | 'sections';
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of an ordinary screen: safe areas, header, "No connection", keyboard, centred column. */
export function Screen({ layout = 'list', footer, children, ...header }: Props): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const column = 'w-full max-w-column self-center';
  const ruled = !header.root || layout === 'sections';
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={tw`flex-1 ${layout === 'sections' ? 'bg-ground' : 'bg-page'}`}
    >
      <View
        style={[tw`bg-page ${ruled ? 'border-b border-divider' : ''}`, { paddingTop: insets.top }]}
      >
        <Header {...header} />
      </View>
      <ConnectionBanner />
      <View
        style={[
          tw`flex-1`,
          // Under a tab's screen, the tab bar keeps clear of the home bar.
          !header.root && { paddingBottom: insets.bottom, paddingLeft: insets.left },
          { paddingRight: insets.right },
        ]}
      >
        {layout === 'list' ? (
          <View style={tw`flex-1 ${column}`}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={tw`grow ${column} ${layout === 'form' ? 'gap-4 p-5' : 'pb-8'}`}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={tw`gap-2 px-5 py-3 ${column}`}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}
