import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const LONGEST_SEARCH = 64;

interface Props {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: Props): ReactElement {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const border = focused ? 'border-brand-ink' : 'border-divider';
  return (
    <View
      style={tw`mx-5 my-2 flex-row items-center gap-2 rounded-full border bg-input pl-4 ${border}`}
    >
      <Icon glyph={Search} size={18} color="placeholder" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.placeholder}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={LONGEST_SEARCH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={tw`min-h-11 min-w-0 flex-1 py-0 text-[16px] text-ink`}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          kind="quiet"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
