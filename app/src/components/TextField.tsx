import { useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, ...input }: TextFieldProps): ReactElement {
  const { tw, colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const resting = focused ? 'border-brand-ink' : 'border-outline';
  const height = input.multiline ? 'min-h-32 max-h-72' : 'min-h-12';
  return (
    <View style={tw`gap-1.5`}>
      <Text aria-hidden variant="caption" color="muted">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.placeholder}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={tw`rounded-[14px] border bg-input px-3.5 py-3 text-[16px] text-ink ${height} ${error ? 'border-danger' : resting}`}
      />
      {(error ?? hint) && (
        <Text role={error ? 'alert' : undefined} variant="hint" color={error ? 'danger' : 'muted'}>
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}
