import type { FirebaseOptions } from 'firebase/app';

function requireVariable(name: string, value: string | undefined): string {
  if (!value) throw new Error(`Environment variable ${name} is not set. See .env.example.`);
  return value;
}

export function readFirebaseOptions(): FirebaseOptions {
  // Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions, so each name appears twice.
  return {
    apiKey: requireVariable(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    ),
    projectId: requireVariable(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    ),
    appId: requireVariable('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
  };
}
