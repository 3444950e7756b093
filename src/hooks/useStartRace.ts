import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { RACE_STACK, type Routes } from '../navigation/routes';
import { useServices } from './useServices';

/** Starts a race in the default format and opens its corral, with only Home behind it. */
export function useStartRace(): () => Promise<void> {
  const { race, stores } = useServices();
  const navigation = useNavigation<NavigationProp<Routes>>();

  return async () => {
    const { defaultFormat } = stores.format.getState();
    if (defaultFormat && (await race.start(defaultFormat))) navigation.reset(RACE_STACK);
  };
}
