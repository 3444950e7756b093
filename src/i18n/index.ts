import { createInstance } from 'i18next';
import common from './en/common.json';
import companions from './en/companions.json';
import cues from './en/cues.json';
import format from './en/format.json';
import home from './en/home.json';
import permissions from './en/permissions.json';
import race from './en/race.json';
import runs from './en/runs.json';
import settings from './en/settings.json';
import system from './en/system.json';

const translation = {
  common,
  companions,
  cues,
  format,
  home,
  permissions,
  race,
  runs,
  settings,
  system,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  // A background launch needs its words at once, and Android's timers may be frozen.
  initAsync: false,
  interpolation: { escapeValue: false },
  showSupportNotice: false,
});

export const t = i18n.t;
