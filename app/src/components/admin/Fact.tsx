import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useCopy } from '../../hooks/useCopy';
import { Button } from '../Button';
import { Text } from '../Text';

/** A value to be read out or selected, such as a code or a hash. */
export function Fact({ label, value }: { label: string; value: string }): ReactElement {
  const { tw } = useTheme();
  return (
    <View role="group" aria-label={label} style={tw`gap-0.5`}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

export function CopyButton({ label, text }: { label: string; text: string }): ReactElement {
  const copy = useCopy();
  return <Button kind="secondary" icon={Copy} label={label} onPress={() => copy(text)} />;
}
