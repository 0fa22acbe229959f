export { KeyboardAvoidingView } from 'react-native-keyboard-controller';

/** Props for a view whose buttons must not take the focus from a field. On a phone they never do. */
export const LEAVES_FOCUS = {};
