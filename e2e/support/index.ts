import { fetchLatestEmailLink } from '../../dev/emailLinks';
import { TEST_PORTS } from '../../dev/scripts/environment';

export { expect } from '@playwright/test';
export { createAccount } from '../../dev/sampleTeacher';
export { TEST_PORTS, USES_DEV_SERVER } from '../../dev/scripts/environment';
export { expectAccessible } from './accessibility';
export { Device } from './device';
export { test } from './fixtures';

export const PHONE_VIEWPORT = { width: 360, height: 740 };
export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

/** Rejects if the Auth emulator holds no unused link for `email`. */
export const fetchEmailLink = (email: string) => fetchLatestEmailLink(TEST_PORTS, email);
