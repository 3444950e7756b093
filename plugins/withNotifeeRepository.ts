import { withProjectBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

const REPOSITORY = `
allprojects {
  repositories {
    maven { url "$rootDir/../node_modules/@notifee/react-native/android/libs" }
  }
}
`;

/** Notifee adds this repository itself, but under Expo too late for Gradle to find its core. */
const withNotifeeRepository: ConfigPlugin = (config) =>
  withProjectBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(REPOSITORY)) mod.modResults.contents += REPOSITORY;
    return mod;
  });

export default withNotifeeRepository;
