export const INVITE_PARAMETER = 'invite';

/** Firebase nests the continue URL in these query parameters of a link that opens the phone app. */
const NESTED_URL_PARAMETERS = ['link', 'continueUrl'];

/** Returns the invite token in `url`, or null if `url` is not an invite link. */
export function readInviteToken(url: string): string | null {
  const parameters = new URLSearchParams(/\?([^#]*)/.exec(url)?.[1]);
  const nestedUrl = NESTED_URL_PARAMETERS.map((name) => parameters.get(name)).find(Boolean);
  return parameters.get(INVITE_PARAMETER) ?? (nestedUrl ? readInviteToken(nestedUrl) : null);
}
