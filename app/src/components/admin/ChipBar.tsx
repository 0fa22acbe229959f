import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Chip } from '../Chip';

/** Wraps rather than scrolls, so that no filter that is set is out of sight. */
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
  const { tw } = useTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={tw`shrink-0 grow-0`}
      contentContainerStyle={tw`gap-2 px-5`}
    >
      {props.choices.map((choice) => (
        <Chip
          key={choice}
          label={props.labelOf(choice)}
          selected={choice === props.chosen}
          onPress={() => props.onChoose(choice)}
        />
      ))}
    </ScrollView>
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
