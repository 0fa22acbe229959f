import { MAX_APP_PASSCODE_CHARACTERS } from '@bulkhead/protocol/limits/lock';
import type { ComponentProps, ReactElement } from 'react';
import { FormField } from '../Form';

/** Kept from password managers and keyboards' dictionaries, which would store it beside its lock. */
export const PasscodeField = (field: ComponentProps<typeof FormField>): ReactElement => (
  <FormField
    secureTextEntry
    autoCapitalize="none"
    autoComplete="off"
    autoCorrect={false}
    importantForAutofill="no"
    maxLength={MAX_APP_PASSCODE_CHARACTERS}
    {...field}
  />
);
