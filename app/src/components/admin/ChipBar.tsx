import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Chip } from '../Chip';

/** Wraps rather than scrolls, so that a mouse reaches every chip. */
export function ChipBar({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  return <View style={tw`flex-row flex-wrap gap-x-2 px-5`}>{children}</View>;
}

interface ChoiceProps<Choice> {
  choices: readonly Choice[];
  chosen: Choice;
  labelOf: (choice: Choice) => string;
  onChoose: (choice: Choice) => void;
}

export function ChoiceChips<Choice extends string>(props: ChoiceProps<Choice>): ReactElement {
  return (
    <ChipBar>
      {props.choices.map((choice) => (
        <Chip
          key={choice}
          label={props.labelOf(choice)}
          selected={choice === props.chosen}
          onPress={() => props.onChoose(choice)}
        />
      ))}
    </ChipBar>
  );
}

interface FilterProps {
  label: string;
  /** What it is set to. A press then clears it. */
  value: string | undefined;
  onOpen: () => void;
  onClear: () => void;
}

export function FilterChip({ label, value, onOpen, onClear }: FilterProps): ReactElement {
  if (value === undefined) return <Chip label={label} onPress={onOpen} />;
  return <Chip removable selected label={`${label}: ${value}`} onPress={onClear} />;
}
