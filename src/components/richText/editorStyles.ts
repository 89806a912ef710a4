import type { AppTheme } from '../../config/theme';
import { fonts, sizes, spacing, typography } from '../../config/tokens';

export const DOCUMENT_HEIGHT = 180;
export const TOOLBAR_HEIGHT = sizes.touchTarget + 5;

/** Styles the editor's document. A phone's web view has no access to Lexend and uses the fallback. */
export function buildDocumentCss({ colors }: AppTheme): string {
  return `
    .ProseMirror {
      box-sizing: border-box;
      min-height: ${DOCUMENT_HEIGHT}px;
      padding: ${spacing.md}px;
      color: ${colors.text};
      font: ${typography.body.fontSize}px/1.5 ${fonts.regular}, system-ui, sans-serif;
      overflow-wrap: anywhere;
    }
    .ProseMirror * { margin: 0; }
    .ProseMirror > * + * { margin-top: ${spacing.sm}px; }
    .ProseMirror :is(h1, h2, h3, h4, h5, h6) { font-size: 1.15em; }
    .ProseMirror :is(ul, ol) { padding-left: ${spacing.xxl}px; }
  `;
}
