import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export interface ScreenProps<Params> {
  route: { params: Params };
}

/** A feature's stack screens, by route name. */
export type ScreenList<Routes> = {
  [Name in keyof Routes]: {
    component: ComponentType<ScreenProps<Routes[Name]>>;
    options?: NativeStackNavigationOptions;
  };
};
