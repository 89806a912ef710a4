/**
 * Rich text is stored as the HTML that the editors serialise, limited to the elements
 * p, h1 to h6, ul, ol, li, br, strong, em and u. It is read only through an editor's schema or
 * `getPlainText`, and is never inserted into a page as HTML.
 */

/** Keeps a lesson's payload well below the size limit of a server document. */
export const MAX_RICH_TEXT_LENGTH = 50_000;

const EMPTY_DOCUMENT = '<p></p>';

/** The only entities that HTML serialisation produces in text. */
const ENTITIES: Record<string, string> = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&nbsp;': ' ' };

/** Stores an editor's empty document as the empty string. */
export function normalizeRichText(html: string): string {
  return html === EMPTY_DOCUMENT ? '' : html;
}

/** Returns the text of `html` with one line per paragraph, heading, list item or line break. */
export function getPlainText(html: string): string {
  return html
    .replace(/<br>|<\/(p|h[1-6])>/g, '\n')
    .replace(/<[^<>]*>/g, '')
    .replace(/&\w+;/g, (entity) => ENTITIES[entity] ?? entity)
    .trim();
}
