/** German dictionary order, with digits compared as numbers: "Çelik" < "Otto", "7b" < "10a". */
export const compareText: (a: string, b: string) => number = new Intl.Collator('de', {
  numeric: true,
}).compare;

/** Trims `text`, collapses its white space and replaces ligatures and other variant forms (NFKC). */
export function normalizeSpacing(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\u200B]+/g, ' ')
    .trim();
}
