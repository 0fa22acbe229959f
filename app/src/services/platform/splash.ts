import BootSplash from 'react-native-bootsplash';

export const hideSplash = (): void => void BootSplash.hide({ fade: true });
