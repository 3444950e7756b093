import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { cpSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

interface Resources {
  sounds: string[];
  /** White on transparent, 96 pixels square. */
  icon: string;
}

// These are looked up by name while the app runs, so the resource shrinker sees no use of them.
function keepRules(sounds: string[]): string {
  const names = sounds.map((sound) => `@raw/${basename(sound, '.wav')}`);
  const kept = [...names, '@drawable/notification_icon'].join(',');
  return `<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="${kept}" />\n`;
}

const withAndroidNotificationResources: ConfigPlugin<Resources> = (config, { sounds, icon }) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const res = join(platformProjectRoot, 'app/src/main/res');

      for (const sound of sounds) {
        cpSync(join(projectRoot, sound), join(res, 'raw', basename(sound)));
      }
      // expo-location's foreground service looks for an icon of this name too.
      cpSync(join(projectRoot, icon), join(res, 'drawable-xxxhdpi/notification_icon.png'));
      // The bundler writes a keep.xml of its own, and one of two files with the same name is lost.
      writeFileSync(join(res, 'raw/notifications_keep.xml'), keepRules(sounds));
      return mod;
    },
  ]);

export default withAndroidNotificationResources;
