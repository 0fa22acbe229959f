import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  /** A tab's own screen: a large title and no way back. */
  root?: boolean;
  /** Stands before the title of a tab's own screen. */
  leading?: ReactNode;
  /** Icon buttons, on the right. */
  actions?: ReactNode;
  /** In place of leaving the screen. */
  onBack?: () => void;
}

export function Header({ title, root, leading, actions, onBack }: HeaderProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inset = root ? 'min-h-16 gap-3 pl-5 pr-4' : 'min-h-14 gap-1 px-1.5';
  return (
    <View style={tw`w-full max-w-column flex-row items-center self-center ${inset}`}>
      {root ? (
        leading
      ) : (
        <IconButton
          icon={ArrowLeft}
          label={t('common.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <Text
        role="heading"
        variant={root ? 'headline' : 'title'}
        numberOfLines={1}
        style={tw`flex-1`}
      >
        {title}
      </Text>
      <View style={tw`flex-row items-center gap-1`}>{actions}</View>
    </View>
  );
}
