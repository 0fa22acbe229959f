/** What the app's code and libraries expect and Hermes lacks. Imported before anything else. */
import 'core-js/es/array/to-sorted';
import 'intl-pluralrules';
// React Native's own URL accepts any text, so it could not tell a secure address from another.
import 'react-native-url-polyfill/auto';
