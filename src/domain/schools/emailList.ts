import { inviteEmailSchema } from './contract';

export interface ParsedEmailList {
  /** Lower-case and without duplicates. */
  emails: string[];
  /** Malformed addresses, and lines without any address. */
  invalidEntries: string[];
}

const CANDIDATE_SEPARATOR = /mailto:|[\s,;<>"()[\]]/i;

function findCandidates(line: string): string[] {
  const candidates = line.split(CANDIDATE_SEPARATOR).filter((token) => token.includes('@'));
  return candidates.length > 0 ? candidates : [line];
}

/** Reads addresses as pasted from a text list, a spreadsheet or the recipient field of an e-mail. */
export function parseEmailList(text: string): ParsedEmailList {
  const lines = text.split(/[\r\n]/).map((line) => line.trim());
  const emails = new Set<string>();
  const invalidEntries: string[] = [];
  for (const candidate of lines.filter(Boolean).flatMap(findCandidates)) {
    const result = inviteEmailSchema.safeParse(candidate);
    if (result.success) emails.add(result.data);
    else invalidEntries.push(candidate);
  }
  return { emails: [...emails], invalidEntries };
}
