import { StyleSheet } from 'react-native';
import type { Style, TailwindFn } from 'twrnc';

export type Tailwind = (strings: TemplateStringsArray, ...values: (string | number)[]) => Style;

/**
 * Registers each style the first time that it is used. A browser then gets class names, where a
 * plain object would be converted and written into every element on every draw. Registered styles
 * are kept for good, so a value that varies freely belongs in a plain object.
 */
export function registeredTailwind(tailwind: TailwindFn): Tailwind {
  const styles = new Map<string, Style>();
  return (strings, ...values) => {
    const classes = strings.reduce((joined, next, index) => joined + values[index - 1] + next);
    const known = styles.get(classes);
    if (known) return known;
    const { style } = StyleSheet.create({ style: tailwind.style(classes) });
    styles.set(classes, style);
    return style;
  };
}
