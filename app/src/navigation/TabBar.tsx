import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Settings from 'lucide-react-native/icons/settings';
import Shield from 'lucide-react-native/icons/shield';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge } from '../components/Badge';
import { useUnseenCalls } from '../components/calls/useCalls';
import { Icon, type Glyph } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useEngine } from '../context/EngineContext';
import { useMembership } from '../context/MembershipContext';
import { useTheme } from '../context/ThemeContext';
import { useIsWide } from '../hooks/useIsWide';
import { useObservable } from '../hooks/useObservable';
import { tabsOf, type TabName } from './tabList';

const ICONS: Record<TabName, Glyph> = {
  Chats: MessageCircle,
  Calls: Phone,
  Contacts: Users,
  Settings,
  Admin: Shield,
};

/** Five labels share the width, so they grow less than other text. */
const LARGEST_LABEL_SCALE = 1.2;

function UnreadBadge(): ReactElement {
  const chats = useObservable(useEngine().chats.list);
  return <CountBadge count={chats.reduce((sum, { unread }) => sum + unread, 0)} />;
}

const MissedCallsBadge = (): ReactElement => <CountBadge count={useUnseenCalls()} />;

interface Props {
  current: TabName;
  onSelect: (tab: TabName) => void;
}

/** A bar along the bottom, or a rail in a wide window. */
export function TabBar({ current, onSelect }: Props): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  const tabs = tabsOf(useMembership());
  return (
    <View
      role="tablist"
      style={[
        tw`border-divider bg-page ${wide ? 'gap-1 border-r px-2' : 'flex-row border-t'}`,
        wide
          ? { paddingTop: insets.top + 12, marginLeft: insets.left }
          : { paddingBottom: insets.bottom },
      ]}
    >
      {tabs.map((name) => {
        const selected = name === current;
        const color = selected ? 'brand-ink' : 'tab';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(`common.tabs.${name}`)}
            aria-selected={selected}
            onPress={() => onSelect(name)}
            style={[
              tw`items-center gap-1 py-2.5 ${wide ? 'w-19 rounded-2xl' : 'flex-1'}`,
              wide && selected && tw`bg-brand-tint`,
            ]}
          >
            <View>
              <Icon glyph={ICONS[name]} size={24} color={color} />
              <View style={tw`absolute -top-1.5 left-4 flex-row`}>
                {name === 'Chats' && <UnreadBadge />}
                {name === 'Calls' && <MissedCallsBadge />}
              </View>
            </View>
            <Text
              variant="detail"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
              style={tw`${selected ? 'font-bold' : 'font-medium'}`}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
