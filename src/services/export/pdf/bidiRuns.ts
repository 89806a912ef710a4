import createBidi from 'bidi-js';

/** Consecutive characters of one direction, in logical order. */
export interface BidiRun {
  text: string;
  direction: 'ltr' | 'rtl';
}

const bidi = createBidi();
const RIGHT_TO_LEFT_SCRIPTS = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

export function hasRightToLeftScript(text: string): boolean {
  return RIGHT_TO_LEFT_SCRIPTS.test(text);
}

/**
 * Splits `line` into runs, ordered from left to right, with brackets mirrored.
 * A line is right-to-left only if it has no left-to-right letter, so that a German sentence
 * may begin with an Arabic name.
 */
export function splitBidiRuns(line: string): BidiRun[] {
  if (!hasRightToLeftScript(line)) return [{ text: line, direction: 'ltr' }];

  const hasLeftToRightLetter = [...line].some((char) => bidi.getBidiCharTypeName(char) === 'L');
  const embedding = bidi.getEmbeddingLevels(line, hasLeftToRightLetter ? 'ltr' : 'rtl');
  const mirroredCharacters = bidi.getMirroredCharactersMap(line, embedding.levels);

  const runs: BidiRun[] = [];
  for (const index of bidi.getReorderedIndices(line, embedding)) {
    const direction = (embedding.levels[index] ?? 0) % 2 === 0 ? 'ltr' : 'rtl';
    const character = mirroredCharacters.get(index) ?? line.charAt(index);
    const run = runs[runs.length - 1];
    if (run?.direction !== direction) runs.push({ text: character, direction });
    else run.text = direction === 'ltr' ? run.text + character : character + run.text;
  }
  return runs;
}
