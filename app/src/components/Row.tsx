import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW = 'min-h-13 flex-row items-center gap-3.5 rounded-2xl px-5 py-2.5';

interface ContentProps {
  label: string;
  hint?: string;
  icon?: Glyph;
  /** In place of `icon`: an `Avatar` or an `IconDisc`. */
  leading?: ReactNode;
  danger?: boolean;
}

function RowContent({ label, hint, icon, leading, danger }: ContentProps): ReactElement {
  const { tw } = useTheme();
  return (
    <>
      {icon ? <Icon glyph={icon} color={danger ? 'danger' : 'brand-ink'} /> : leading}
      <View style={tw`flex-1 gap-0.5`}>
        <Text variant="label" color={danger ? 'danger' : 'ink'}>
          {label}
        </Text>
        {hint ? (
          <Text variant="hint" color="muted">
            {hint}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface RowProps extends ContentProps {
  /** The current setting, on the right. */
  value?: string;
  /** In place of the chevron. `null` shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function Row({ value, trailing, onPress, disabled, ...content }: RowProps): ReactElement {
  const { tw } = useTheme();
  const chevron = onPress && !content.danger && (
    <Icon glyph={ChevronRight} size={18} color="placeholder" />
  );
  const children = (
    <>
      <RowContent {...content} />
      {value ? (
        <Text color="muted" style={tw`max-w-1/2 text-right`}>
          {value}
        </Text>
      ) : null}
      {trailing === undefined ? chevron : trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} disabled={disabled} style={tw`${ROW}`}>
      {children}
    </Touchable>
  ) : (
    <View style={tw`${ROW}`}>{children}</View>
  );
}

interface ToggleProps extends ContentProps {
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the control, so it has one label and one large target. */
function ToggleRow(
  props: ToggleProps & { role: 'switch' | 'checkbox' | 'radio'; children: ReactNode },
): ReactElement {
  const { role, checked, onChange, disabled, children, ...content } = props;
  const { tw } = useTheme();
  return (
    <Touchable
      role={role}
      aria-label={content.label}
      accessibilityHint={content.hint}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      onKeyDown={(event) => {
        // The browser build presses only buttons with the space bar.
        if (event.nativeEvent.key !== ' ' || disabled) return;
        event.preventDefault();
        onChange(!checked);
      }}
      style={tw`${ROW}`}
    >
      <RowContent {...content} />
      {children}
    </Touchable>
  );
}

export function SwitchRow(props: ToggleProps): ReactElement {
  const { tw } = useTheme();
  const track = props.checked ? 'items-end bg-brand' : 'bg-outline';
  return (
    <ToggleRow {...props} role="switch">
      <View style={tw`w-12 rounded-full p-0.75 ${track}`}>
        <View style={tw`h-5.5 w-5.5 rounded-full ${props.checked ? 'bg-on-brand' : 'bg-white'}`} />
      </View>
    </ToggleRow>
  );
}

export function CheckRow(props: ToggleProps): ReactElement {
  const { tw } = useTheme();
  const fill = props.checked ? 'bg-brand' : 'border-2 border-outline';
  return (
    <ToggleRow {...props} role="checkbox">
      <View style={tw`h-6 w-6 items-center justify-center rounded-full ${fill}`}>
        {props.checked && <Icon glyph={Check} size={15} color="on-brand" />}
      </View>
    </ToggleRow>
  );
}

type RadioProps = Omit<ToggleProps, 'onChange'> & { onSelect: () => void };

export function RadioRow({ onSelect, ...props }: RadioProps): ReactElement {
  const { tw } = useTheme();
  const ring = props.checked ? 'border-brand-ink' : 'border-outline';
  return (
    <ToggleRow {...props} role="radio" onChange={() => onSelect()}>
      <View style={tw`h-5.5 w-5.5 items-center justify-center rounded-full border-2 ${ring}`}>
        {props.checked && <View style={tw`h-3 w-3 rounded-full bg-brand-ink`} />}
      </View>
    </ToggleRow>
  );
}
