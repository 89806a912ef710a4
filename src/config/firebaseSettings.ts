export interface FirebaseSettings {
  apiKey: string;
  appId: string;
  authDomain: string;
  projectId: string;
}

const VARIABLE_NAMES: Record<keyof FirebaseSettings, string> = {
  apiKey: 'EXPO_PUBLIC_FIREBASE_API_KEY',
  appId: 'EXPO_PUBLIC_FIREBASE_APP_ID',
  authDomain: 'EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN',
  projectId: 'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
};

/** Expo inlines a variable at build time only if the source spells out its whole name. */
export function readFirebaseSettings(): FirebaseSettings {
  return {
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? '',
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID ?? '',
    authDomain: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN ?? '',
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? '',
  };
}

export function listMissingVariables(settings: FirebaseSettings): string[] {
  const keys = Object.keys(VARIABLE_NAMES) as (keyof FirebaseSettings)[];
  return keys.filter((key) => settings[key].trim() === '').map((key) => VARIABLE_NAMES[key]);
}
