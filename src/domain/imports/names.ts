import type { StudentName } from '../students';

/** Words that begin a last name, in any letter case. */
const PARTICLES = new Set(
  'von vom van zu zum zur de del della dela der den da das do dos di du la le ten ter al el bin bint'.split(
    ' ',
  ),
);

const LIST_MARKER_PATTERN = /^(\d+\s*[.):-]+|\d+\s|[-–•*·])\s*/;

/** An e-mail address, a date, or a remark with a digit such as "(7b)". */
const DETAIL_PATTERN = /(^| )(\S+@\S+|(geb\. ?|\* ?)?\d+[./-]\d+[./-]\d+|\([^()\d]*\d[^()]*\))/g;

/** What umlauts and ß become when a file is decoded in the wrong encoding. */
const MISDECODED_PATTERN = /[\uFFFD\p{Co}§¶⁄£©]|\p{L}[„”]\p{L}|\p{Ll}[ŠŸŽÃ]|Ã[^\u0020-\u007E]/u;

/** A lower-case word among capitalised ones is a particle too: "auf der Heide". */
function isParticle(word: string, words: readonly string[]): boolean {
  const isCapitalised = (text: string): boolean => text !== text.toLowerCase();
  return (
    PARTICLES.has(word.toLowerCase()) || (/^\p{Ll}+$/u.test(word) && words.some(isCapitalised))
  );
}

export function startsWithParticle(text: string): boolean {
  const words = text.split(' ');
  return words.length > 1 && isParticle(words[0] ?? '', words);
}

/** Removes the number or bullet of a list item: "12. Anna" becomes "Anna". */
export function stripListMarker(text: string): string {
  return text.replace(LIST_MARKER_PATTERN, '');
}

/** Removes from a cell what is no part of a name, and so must not be stored. */
export function cleanName(cell: string): string {
  return stripListMarker(cell.replace(DETAIL_PATTERN, '').trim());
}

export function isNameLike(text: string): boolean {
  return /^\p{L}[\p{L}\p{M} .,'’-]+$/u.test(text);
}

export function isFullName(text: string): boolean {
  return text.includes(' ') && !startsWithParticle(text);
}

export function isMisdecoded(text: string): boolean {
  return MISDECODED_PATTERN.test(text);
}

/**
 * Splits a name that is written in one piece.
 * - "Weiß, Anna": the last name precedes a comma, whatever `isLastNameFirst` says.
 * - "Anna Lena Weiß": the last word is the last name.
 * - "Jörg von Arx": the last name starts at a particle.
 * - "Anna": a single word is a first name.
 */
export function splitFullName(text: string, isLastNameFirst = false): StudentName {
  const [beforeComma = '', afterComma] = text.split(',').map((part) => part.trim());
  if (afterComma) return { firstName: afterComma, lastName: beforeComma };

  const words = beforeComma.split(' ');
  if (words.length === 1) return { firstName: beforeComma, lastName: '' };

  if (isLastNameFirst) {
    const stemIndex = words.slice(0, -1).findIndex((word) => !isParticle(word, words));
    const splitIndex = Math.max(stemIndex, 0) + 1;
    return {
      firstName: words.slice(splitIndex).join(' '),
      lastName: words.slice(0, splitIndex).join(' '),
    };
  }

  const particleIndex = words.findIndex((word, index) => index > 0 && isParticle(word, words));
  const splitIndex = particleIndex === -1 ? words.length - 1 : particleIndex;
  return {
    firstName: words.slice(0, splitIndex).join(' '),
    lastName: words.slice(splitIndex).join(' '),
  };
}
