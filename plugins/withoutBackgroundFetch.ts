import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-task-manager always declares background fetch, which a location task does not use. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes as string[];
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return mod;
  });

export default withoutBackgroundFetch;
