import { LOOPBACK_HOST, PROJECT_ID, type ServerPorts } from './addresses';

interface OobCodeList {
  oobCodes: { email: string; oobLink: string }[];
}

/** Returns the newest unused link that the Auth emulator holds for `email`, or for any address. */
export async function fetchLatestEmailLink(ports: ServerPorts, email?: string): Promise<string> {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${ports.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
    // In Node, the emulator may close a pooled connection just as it is reused.
    { headers: { connection: 'close' } },
  );
  const { oobCodes } = (await response.json()) as OobCodeList;
  const latestCode = oobCodes.filter((code) => !email || code.email === email).at(-1);
  if (!latestCode) throw new Error(`No e-mail link has been sent to ${email ?? 'any address'}.`);
  return latestCode.oobLink;
}
