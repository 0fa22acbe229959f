import type { ReactElement } from 'react';
import { useTheme } from '../../context/ThemeContext';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface Removal {
  label: string;
  /** Also names what is removed, for a screen reader. */
  fullLabel: string;
  onPress: () => void;
}

export function RemovalButton({ label, fullLabel, onPress }: Removal): ReactElement {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={fullLabel}
      onPress={onPress}
      style={tw`min-h-11 min-w-11 justify-center`}
    >
      <Text variant="caption" color="danger">
        {label}
      </Text>
    </Touchable>
  );
}
