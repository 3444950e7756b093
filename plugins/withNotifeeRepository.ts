import { withProjectBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

const REPOSITORY = `
allprojects {
  repositories {
    exclusiveContent {
      forRepository {
        maven { url "$rootDir/../node_modules/@notifee/react-native/android/libs" }
      }
      filter { includeGroup "app.notifee" }
    }
  }
}
`;

/**
 * Notifee adds this repository itself, but under Expo too late for Gradle to find its core. It is
 * exclusive, or Gradle would ask every other repository too, and fail when one of them is down.
 */
const withNotifeeRepository: ConfigPlugin = (config) =>
  withProjectBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(REPOSITORY)) mod.modResults.contents += REPOSITORY;
    return mod;
  });

export default withNotifeeRepository;
