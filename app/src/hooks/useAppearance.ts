import { useMMKVString } from 'react-native-mmkv';
import { settings } from '../services/platform/settings';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export function useAppearance(): [Appearance, (appearance: Appearance) => void] {
  const [stored, setStored] = useMMKVString('appearance', settings);
  return [APPEARANCES.find((appearance) => appearance === stored) ?? 'system', setStored];
}
