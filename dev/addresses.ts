/** The `demo-` prefix keeps the Firebase CLI and SDKs from contacting a real project. */
export const PROJECT_ID = 'demo-kladde';

export const LOOPBACK_HOST = '127.0.0.1';

export const DEV_FIREBASE_OPTIONS = {
  apiKey: 'demo-api-key',
  appId: 'demo-app-id',
  authDomain: `${PROJECT_ID}.firebaseapp.com`,
  projectId: PROJECT_ID,
};

/** The TCP ports of one development stack. */
export interface ServerPorts {
  site: number;
  auth: number;
  firestore: number;
  functions: number;
  oidc: number;
  hub: number;
  logging: number;
  firestoreWebsocket: number;
  eventarc: number;
  tasks: number;
}

/** The ports are consecutive, so the app finds its emulators from the port that served it. */
export function getServerPorts(sitePort: number): ServerPorts {
  return {
    site: sitePort,
    auth: sitePort + 1,
    firestore: sitePort + 2,
    functions: sitePort + 3,
    oidc: sitePort + 4,
    hub: sitePort + 5,
    logging: sitePort + 6,
    firestoreWebsocket: sitePort + 7,
    eventarc: sitePort + 8,
    tasks: sitePort + 9,
  };
}
