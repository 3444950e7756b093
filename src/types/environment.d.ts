// The environment variables that the app, its build and its tools read. All are optional.
declare namespace NodeJS {
  interface ProcessEnv {
    APPLE_TEAM_ID?: string;
    CHROMIUM?: string;
    EXPO_PUBLIC_ANALYTICS_URL?: string;
    GOOGLE_MAPS_ANDROID_KEY?: string;
    PORT?: string;
  }
}
