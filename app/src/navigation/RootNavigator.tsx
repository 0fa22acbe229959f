import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInviteLinks } from '../bootstrap/useInviteLinks';
import { FullPage } from '../components/FullPage';
import { OverlayHost } from '../components/Overlay';
import { MembershipContext, useMembership } from '../context/MembershipContext';
import { PromptProvider } from '../context/PromptContext';
import { useTheme } from '../context/ThemeContext';
import { CallFrame } from '../screens/calls/CallFrame';
import { useAppSelector } from '../store';
import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';

/** Gives the browser's Back button its entries, all at one address: history never names a chat. */
const HISTORY_WITHOUT_ADDRESSES: LinkingOptions<object> = {
  prefixes: [],
  getInitialURL: () => null,
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};

function SignedIn(): ReactElement {
  if (useMembership().adminOnly) return <SignedInStack />;
  return (
    <CallFrame>
      <SignedInStack />
    </CallFrame>
  );
}

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const account = useAppSelector(({ session }) => session.account);
  const title = useAppSelector(({ session }) => session.brand?.name) ?? t('common.productName');
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors, scheme],
  );
  useInviteLinks();

  if (!account) return <FullPage />;
  const membership = account.status === 'active' ? account : null;
  return (
    <MembershipContext
      key={membership ? `${membership.deviceId} ${membership.adminOnly}` : 'signed out'}
      value={membership}
    >
      <NavigationContainer
        theme={theme}
        linking={HISTORY_WITHOUT_ADDRESSES}
        documentTitle={{ formatter: () => title }}
      >
        <OverlayHost>
          <PromptProvider>{membership ? <SignedIn /> : <SignedOutStack />}</PromptProvider>
        </OverlayHost>
      </NavigationContainer>
    </MembershipContext>
  );
}
