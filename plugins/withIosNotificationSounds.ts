import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';
import { cpSync } from 'node:fs';
import { basename, join } from 'node:path';

/** iOS looks for a notification's sound at the top of the app's bundle, where Metro puts none. */
const withIosNotificationSounds: ConfigPlugin<{ sounds: string[] }> = (config, { sounds }) =>
  withXcodeProject(config, (mod) => {
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    const appFolder = IOSConfig.XcodeUtils.getProjectName(projectRoot);

    for (const sound of sounds) {
      const filepath = join(appFolder, basename(sound));
      cpSync(join(projectRoot, sound), join(platformProjectRoot, filepath));
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath,
        groupName: appFolder,
        isBuildFile: true,
        project: mod.modResults as unknown,
      });
    }
    return mod;
  });

export default withIosNotificationSounds;
