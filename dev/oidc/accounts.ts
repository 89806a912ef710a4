import type { AccountClaims } from 'oidc-provider';

/** The claims differ in shape on purpose: a string or a list of roles, with or without `email`. */
const SAMPLE_CLAIMS = new Map<string, object>([
  ['teacher', { name: 'Tobias Brandt', roles: 'teacher' }],
  ['admin', { name: 'Sabine Keller', email: 'keller@school.example', roles: ['staff', 'admin'] }],
  ['pupil', { name: 'Mia Schulz', roles: ['pupil'] }],
]);

export const SAMPLE_USERNAMES = [...SAMPLE_CLAIMS.keys()];

/** `username` is a sample username with an optional school code, as in "admin.north". */
export function findClaims(username: string): AccountClaims | undefined {
  const [sampleUsername = '', school = 'sample'] = username.split('.');
  const claims = SAMPLE_CLAIMS.get(sampleUsername);
  return claims && { ...claims, sub: username, school };
}
