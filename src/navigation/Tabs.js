import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Home from '../components/Home/Home';
import Lines from '../components/Lines/Lines';
import MapTab from '../components/Map/MapTab';
import Planner from '../components/Planner/Planner';
import sizes from '../styles/sizes';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Home', component: Home, title: 'tabs.home', icon: 'home-variant' },
  { name: 'Lines', component: Lines, title: 'tabs.lines', icon: 'bus' },
  { name: 'Map', component: MapTab, title: 'tabs.map', icon: 'map' },
  { name: 'Planner', component: Planner, title: 'tabs.planner', icon: 'directions' },
];

// A label is one word in a quarter of the width, so it cannot wrap.
const LARGEST_LABEL_SCALE = 1.4;

const Tabs = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  const optionsOf = ({ title, icon }) => ({
    title: t(title),
    tabBarAccessibilityLabel: t(title),
    tabBarIcon: ({ focused, color }) => (
      <View style={[styles.indicator, focused && { backgroundColor: colors.primary }]}>
        <Icon source={icon} size={22} color={focused ? colors.onPrimary : color} />
      </View>
    ),
    tabBarLabel: ({ color }) => (
      <Text variant="labelMedium" maxFontSizeMultiplier={LARGEST_LABEL_SCALE} style={{ color }}>
        {t(title)}
      </Text>
    ),
  });

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: colors.onSurface,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarStyle: { height: sizes.tabBar + insets.bottom, paddingTop: 2 },
      }}>
      {TABS.map((tab) => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          options={optionsOf(tab)}
        />
      ))}
    </Tab.Navigator>
  );
};

const styles = StyleSheet.create({
  indicator: {
    width: 56,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.pill,
  },
});

export default Tabs;
