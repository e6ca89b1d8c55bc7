import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from 'react-native-paper';

import Tabs from './Tabs';
import CardBalance from '../components/CardBalance/CardBalance';
import ConsortiumPicker from '../components/ConsortiumPicker/ConsortiumPicker';
import Fares from '../components/Fares/Fares';
import Journey from '../components/Journey/Journey';
import LineDetail from '../components/LineDetail/LineDetail';
import MapPick from '../components/Map/MapPick';
import News from '../components/News/News';
import Notice from '../components/Notice/Notice';
import Privacy from '../components/Privacy/Privacy';
import Settings from '../components/Settings/Settings';
import StopDetail from '../components/StopDetail/StopDetail';
import StopSearch from '../components/StopSearch/StopSearch';
import ThemeEditor from '../components/ThemeEditor/ThemeEditor';
import Timetable from '../components/Timetable/Timetable';
import { useServices } from '../state/ServicesContext';
import NetworkProvider from '../state/network/NetworkProvider';
import { useConsortium } from '../state/saved/settings';
import TripProvider from '../state/trip/TripProvider';
import { BOLD, REGULAR, SEMIBOLD } from '../styles/fonts';

const Stack = createNativeStackNavigator();

const SCREENS = {
  Tabs,
  ConsortiumPicker,
  StopSearch,
  StopDetail,
  LineDetail,
  Timetable,
  MapPick,
  Journey,
  Fares,
  News,
  Notice,
  Settings,
  ThemeEditor,
  Privacy,
};

const toNavigationTheme = ({ dark, colors }) => ({
  dark,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.onSurface,
    border: colors.outlineVariant,
    notification: colors.accent,
  },
  fonts: { regular: REGULAR, medium: SEMIBOLD, bold: BOLD, heavy: BOLD },
});

const Navigation = () => {
  const theme = useTheme();
  const { cardReader } = useServices();
  const consortium = useConsortium();

  if (!consortium) return <ConsortiumPicker />;
  // Keyed, so that nothing of one consortium, not even an open screen, carries over to the next.
  return (
    <NetworkProvider key={consortium.id}>
      <TripProvider>
        <NavigationContainer theme={toNavigationTheme(theme)}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {Object.entries(SCREENS).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
            {cardReader && <Stack.Screen name="CardBalance" component={CardBalance} />}
          </Stack.Navigator>
        </NavigationContainer>
      </TripProvider>
    </NetworkProvider>
  );
};

export default Navigation;
