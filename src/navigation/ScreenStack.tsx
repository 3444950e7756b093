import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { usePalette } from '../hooks/usePalette';
import { useServices } from '../hooks/useServices';
import { useReducedMotion } from '../hooks/useReducedMotion';
import HomeScreen from '../screens/home/HomeScreen';
import RaceScreen from '../screens/race/RaceScreen';
import HistoryScreen from '../screens/runs/HistoryScreen';
import RunDetailScreen from '../screens/runs/RunDetailScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import FormatSetupScreen from '../screens/setup/FormatSetupScreen';
import PermissionsScreen from '../screens/setup/PermissionsScreen';
import { RACE_STACK, type Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

export default function ScreenStack() {
  const { stores } = useServices();
  const { page } = usePalette();
  const animation = useReducedMotion() ? 'none' : 'default';

  return (
    <NavigationContainer
      initialState={stores.race.getState().live ? RACE_STACK : undefined}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="FormatSetup" component={FormatSetupScreen} />
        <Stack.Screen name="Permissions" component={PermissionsScreen} />
        <Stack.Screen name="Race" component={RaceScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="RunDetail" component={RunDetailScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
