import type { ScreenList } from '../../navigation/screenList';
import { DeletionRequestScreen } from './DeletionRequestScreen';
import { DevicesScreen } from './DevicesScreen';
import { MyPoliciesScreen } from './MyPoliciesScreen';
import { ProfileScreen } from './ProfileScreen';

export type SettingsRoutes = {
  Profile: undefined;
  Devices: undefined;
  MyPolicies: undefined;
  DeletionRequest: undefined;
};

export const SETTINGS_SCREENS: ScreenList<SettingsRoutes> = {
  Profile: { component: ProfileScreen },
  Devices: { component: DevicesScreen },
  MyPolicies: { component: MyPoliciesScreen },
  DeletionRequest: { component: DeletionRequestScreen },
};
