import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { useIsWide } from '../../hooks/useIsWide';
import { useAppSelector } from '../../store';
import { Avatar } from '../Avatar';
import { Text } from '../Text';

/** Keeps the button under a focused field above the keyboard too. */
const ROOM_UNDER_FIELD = 110;

interface Props {
  title: string;
  subtitle: string;
  /** Other ways to go, under the card. */
  below?: ReactNode;
  children: ReactNode;
}

export function WelcomeFrame({ title, subtitle, below, children }: Props): ReactElement {
  const { tw } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const wide = useIsWide();
  const brand = useAppSelector(({ session }) => session.brand);
  return (
    <View style={[tw`flex-1 bg-page`, { paddingTop: top }]}>
      <KeyboardAwareScrollView bottomOffset={ROOM_UNDER_FIELD} keyboardShouldPersistTaps="handled">
        <View
          style={[
            tw`w-full max-w-form gap-2 self-center px-6 ${wide ? 'pt-24' : 'pt-12'}`,
            { paddingBottom: bottom + 24 },
          ]}
        >
          <View style={tw`mb-4 items-center gap-2`}>
            <Avatar
              size={88}
              name={brand?.name ?? ''}
              imageUrl={brand?.logoUrl}
              icon={brand ? undefined : ShieldCheck}
            />
            <Text role="heading" variant="display" style={tw`mt-3 text-center`}>
              {title}
            </Text>
            <Text color="muted" style={tw`text-center`}>
              {subtitle}
            </Text>
          </View>
          <View style={tw`gap-4 rounded-2xl border border-brand-ink bg-card p-5`}>{children}</View>
          <View>{below}</View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
