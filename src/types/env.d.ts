/** Inlined by react-native-dotenv. The names are listed in phone-settings.js. */
declare module "@env" {
  export const API_URL: string | undefined
  export const ANDROID_MAPS_KEY: string | undefined
  export const SENTRY_DSN: string | undefined
}
