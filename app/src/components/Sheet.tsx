import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import { useIsWide } from '../hooks/useIsWide';
import { Dialog } from './Dialog';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  /** As on `Screen`. `rows` scrolls without padding; `list` has a fixed height for a list to fill. */
  layout?: 'rows' | 'form' | 'list';
  footer?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is mounted. It rises from the bottom, or floats in a wide window. */
export function Sheet({ title, onClose, layout = 'rows', footer, children }: Props): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const wide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  const corners = wide ? 'rounded-[20px]' : 'rounded-t-[20px]';
  return (
    <Dialog
      label={title}
      onClose={onClose}
      position={wide ? 'centre' : 'bottom'}
      style={[
        tw`max-w-sheet ${corners} ${layout === 'list' ? 'h-[75%]' : ''}`,
        { paddingBottom: bottom + 8 },
      ]}
    >
      <View style={tw`mt-2 h-1 w-9 self-center rounded-full ${wide ? '' : 'bg-chip'}`} />
      <View style={tw`flex-row items-center pl-5 pr-2`}>
        <Text role="heading" variant="title" style={tw`flex-1 py-2`}>
          {title}
        </Text>
        <IconButton icon={X} kind="quiet" label={t('common.close')} onPress={onClose} />
      </View>
      {layout === 'list' ? (
        <View style={tw`flex-1`}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={tw`${layout === 'form' ? 'gap-4 px-5 pb-3 pt-2' : ''}`}
        >
          {children}
        </ScrollView>
      )}
      {footer && <View style={tw`gap-2 px-5 py-2`}>{footer}</View>}
    </Dialog>
  );
}
