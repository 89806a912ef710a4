import { randomUUID } from 'node:crypto';

/** Each test file has a project of its own, because sweeps and restores affect all of its data. */
export const PROJECT_ID = `demo-functions-${randomUUID().slice(0, 8)}`;

// The Admin SDK reads this when the functions are imported.
process.env.GCLOUD_PROJECT = PROJECT_ID;
