import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const END_OF_LAUNCH =
  '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

// The call does nothing once a scene has started JavaScript. A development build is left out,
// because its launcher chooses the bundle. `RCTDevMenuConfiguration.default()` is nil in a release.
const START = `#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 2) {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration())
    }
#endif

`;

/** Expo starts JavaScript when a scene connects. None does when iOS launches the app for fixes. */
const withBackgroundStart: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(END_OF_LAUNCH)) {
      throw new Error(
        'withBackgroundStart cannot find the end of the launch in AppDelegate.swift.',
      );
    }
    if (!contents.includes(START)) {
      mod.modResults.contents = contents.replace(END_OF_LAUNCH, START + END_OF_LAUNCH);
    }
    return mod;
  });

export default withBackgroundStart;
