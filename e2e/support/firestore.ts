import { LOOPBACK_HOST, PROJECT_ID } from '../../dev/addresses';
import { TEST_PORTS } from '../../dev/scripts/environment';

/** Calls the REST method `methodName` on `users/{uid}` in the emulator, bypassing the rules. */
export async function queryAccount(uid: string, methodName: string, body?: object) {
  const documents = `projects/${PROJECT_ID}/databases/(default)/documents`;
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${TEST_PORTS.firestore}/v1/${documents}/users/${uid}:${methodName}`,
    {
      method: 'POST',
      headers: { authorization: 'Bearer owner', connection: 'close' },
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) throw new Error(`${methodName} returned status ${response.status}.`);
  return response;
}
