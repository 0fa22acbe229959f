import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { TrialScreen } from '../screens/signIn/TrialScreen';
import { WelcomeScreen } from '../screens/signIn/WelcomeScreen';
import type { SignedOutRoutes } from './routes';

const Stack = createNativeStackNavigator<SignedOutRoutes>();

export const SignedOutStack = (): ReactElement => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="Trial" component={TrialScreen} />
  </Stack.Navigator>
);
