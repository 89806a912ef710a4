import { createHash, randomBytes } from 'node:crypto';

export function createRandomToken(): string {
  return randomBytes(24).toString('base64url');
}

export function deriveDocumentId(...parts: string[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex');
}
