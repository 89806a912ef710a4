export const sync = {
  badge: {
    accessibleName: 'Sync status: {{label}}',
    synced: 'Synced',
    pending: '{{count}} pending',
    downloading: 'Downloading',
    needsSignIn: 'Sign in to sync',
    error: 'Sync error',
  },
  download: {
    title: 'Downloading your register',
    waiting: 'Waiting for the server',
    progress: '{{done}} of {{total}} records',
  },
  conflicts: {
    resolved_one: '{{count}} conflict resolved',
    resolved_other: '{{count}} conflicts resolved',
    summary: 'Two devices changed the same entry. The newer value counts and the other is kept.',
    review: 'Review',
  },
} as const;
