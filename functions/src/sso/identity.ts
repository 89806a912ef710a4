import type { Role } from '../../../src/domain/schools/contract';
import { createRefusal } from '../refusal';
import { deriveDocumentId } from '../tokens';
import type { Claims } from './oidcClient';
import type { Provider } from './providers';

export interface SsoIdentity {
  id: string;
  role: Role;
  displayName: string;
  email: string | null;
  /** The school that an administrator manages. Null for a teacher, who joins by invite. */
  adminSchoolId: string | null;
}

/** A claim may be a string or a list of strings. */
function readClaimValues(claims: Claims, name: string): string[] {
  return [claims[name]].flat().filter((value) => typeof value === 'string');
}

function readRole(provider: Provider, claims: Claims): Role {
  const values = readClaimValues(claims, provider.roleClaim);
  if (values.some((value) => provider.adminValues.includes(value))) return 'admin';
  if (values.some((value) => provider.teacherValues.includes(value))) return 'teacher';
  throw createRefusal('role-not-allowed');
}

function readAdminSchoolId(provider: Provider, claims: Claims): string {
  if (!provider.schoolClaim) return deriveDocumentId(provider.id);
  const [schoolCode, ...otherSchoolCodes] = readClaimValues(claims, provider.schoolClaim);
  // With several schools in the claim, it is unknown which one the role applies to.
  if (!schoolCode || otherSchoolCodes.length > 0) throw createRefusal('role-not-allowed');
  return deriveDocumentId(provider.id, schoolCode);
}

export function readIdentity(provider: Provider, claims: Claims): SsoIdentity {
  const role = readRole(provider, claims);
  const [displayName = ''] = ['name', 'preferred_username'].flatMap((name) =>
    readClaimValues(claims, name),
  );
  return {
    id: deriveDocumentId(provider.issuer, claims.sub),
    role,
    displayName,
    email: readClaimValues(claims, 'email')[0]?.toLowerCase() ?? null,
    adminSchoolId: role === 'admin' ? readAdminSchoolId(provider, claims) : null,
  };
}
