import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CardsScreen } from '../components/Cards/CardsScreen';
import { Icon, type IconName } from '../components/Common/Icon';
import { Text } from '../components/Common/Text';
import { HistoryScreen } from '../components/History/HistoryScreen';
import { HomeScreen } from '../components/Home/HomeScreen';
import { RoutesScreen } from '../components/Routes/RoutesScreen';
import { SettingsScreen } from '../components/Settings/SettingsScreen';
import { useWords } from '../i18n/useWords';
import { brand } from '../theme/palettes';
import { radius, size, space } from '../theme/tokens';
import { renderScreenLayout } from './ScreenStoreProvider';
import type { TabName, TabParams } from './params';
import { usePreloadedTabCount } from './usePreloadedTabCount';

const Tab = createBottomTabNavigator<TabParams>();

const ICONS: Record<TabName, IconName> = {
  Home: 'home',
  Routes: 'trail-sign',
  History: 'analytics',
  Cards: 'ribbon',
  Settings: 'settings',
};

const TAB_NAMES = Object.keys(ICONS);

const getTabTone = (isFocused: boolean) => (isFocused ? 'mint' : 'onDeep');

export function Tabs() {
  const { t } = useWords();
  const { bottom } = useSafeAreaInsets();
  const preloadedTabCount = usePreloadedTabCount(TAB_NAMES.length);

  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        lazy: TAB_NAMES.indexOf(name) >= preloadedTabCount,
        title: t(`common.tab.${name}`),
        tabBarAccessibilityLabel: t(`common.tab.${name}`),
        tabBarButtonTestID: `tab-${name.toLowerCase()}`,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.bar, { height: size.tabBar + bottom }],
        tabBarIcon: ({ focused }) => (
          <Icon name={ICONS[name]} tone={getTabTone(focused)} size={24} />
        ),
        // Five labels share the width, so as in the phone's own tab bars they keep their size.
        tabBarLabel: ({ focused, children }) => (
          <Text
            variant="caption"
            bold={focused}
            tone={getTabTone(focused)}
            allowFontScaling={false}
          >
            {children}
          </Text>
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Routes" component={RoutesScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Cards" component={CardsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: space.xs,
    borderTopWidth: 0,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: brand.deep,
  },
});
