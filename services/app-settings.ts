import type { FirebaseOptions } from "firebase/app";

export interface AppSettings {
  /** Where the web admin is served. Invite links point there. */
  webUrl: string;
  privacyUrl: string;
  termsUrl: string;
}

function required(name: string, value: string | undefined): string {
  if (!value) throw new Error(`The setting ${name} is missing. See .env.example.`);
  return value;
}

// Expo fills in a setting only where its name is written out in full.

export function readFirebaseOptions(): FirebaseOptions {
  return {
    apiKey: required("EXPO_PUBLIC_FIREBASE_API_KEY", process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
    projectId: required(
      "EXPO_PUBLIC_FIREBASE_PROJECT_ID",
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    ),
  };
}

export function readAppSettings(): AppSettings {
  return {
    webUrl: required("EXPO_PUBLIC_WEB_URL", process.env.EXPO_PUBLIC_WEB_URL),
    privacyUrl: required("EXPO_PUBLIC_PRIVACY_URL", process.env.EXPO_PUBLIC_PRIVACY_URL),
    termsUrl: required("EXPO_PUBLIC_TERMS_URL", process.env.EXPO_PUBLIC_TERMS_URL),
  };
}
