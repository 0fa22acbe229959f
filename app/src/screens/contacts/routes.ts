import type { ScreenList, ScreenProps } from '../../navigation/screenList';
import { ContactScreen } from './ContactScreen';
import { SafetyNumberScreen } from './SafetyNumberScreen';

export type PersonScreenProps = ScreenProps<{ userId: string }>;

export type ContactRoutes = {
  Contact: { userId: string };
  SafetyNumber: { userId: string };
};

export const CONTACT_SCREENS: ScreenList<ContactRoutes> = {
  Contact: { component: ContactScreen },
  SafetyNumber: { component: SafetyNumberScreen },
};
