// The build settings, which Expo's own declarations type as `any`. .env.example describes them.
declare namespace NodeJS {
  interface ProcessEnv {
    ANDROID_PACKAGE?: string;
    BUILD_NUMBER?: string;
    EXPO_PUBLIC_?: string;
    EXPO_PUBLIC_FIREBASE_API_KEY?: string;
    EXPO_PUBLIC_FIREBASE_APP_ID?: string;
    EXPO_PUBLIC_FIREBASE_PROJECT_ID?: string;
    EXPO_PUBLIC_SENTRY_DSN?: string;
    GOOGLE_MAPS_ANDROID_API_KEY?: string;
    GOOGLE_SERVICES_FILE?: string;
    IOS_BUNDLE_IDENTIFIER?: string;
    SENTRY_ORG?: string;
    SENTRY_PROJECT?: string;
  }
}
