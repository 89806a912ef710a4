/** Letters that Unicode normalisation does not reduce to a base letter. */
const BASE_LETTERS: Record<string, string> = { ß: 'ss', ı: 'i', ł: 'l', ø: 'o', đ: 'd' };

/** Lower-cases `text` and removes diacritics, so that "Yılmaz" equals "yilmaz". */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßıłøđ]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Returns a predicate for texts that contain every word of `query`, in any order. */
export function createSearchMatcher(query: string): (text: string) => boolean {
  const words = normalizeSearchText(query)
    .split(/[\s,]+/)
    .filter(Boolean);
  if (words.length === 0) return () => true;
  return (text) => {
    const normalizedText = normalizeSearchText(text);
    return words.every((word) => normalizedText.includes(word));
  };
}
