import { EditorContent, useEditor, useEditorState, type ChainedCommands } from '@tiptap/react';
import { StarterKit } from '@tiptap/starter-kit';
import { useMemo, useState, type ReactElement } from 'react';

import { radii } from '../../config/tokens';
import { useAppTheme } from '../../hooks/useTheme';
import { buildDocumentCss } from './editorStyles';
import type { EditorSurfaceProps } from './editorSurfaceProps';
import { FormatToolbar, TEXT_FORMATS, type TextFormat } from './FormatToolbar';

/** The schema drops every other element and attribute, from pasted and from stored HTML alike. */
const EXTENSIONS = [
  StarterKit.configure({
    blockquote: false,
    code: false,
    codeBlock: false,
    horizontalRule: false,
    link: false,
    strike: false,
    trailingNode: false,
  }),
];

const COMMANDS: Record<TextFormat, (chain: ChainedCommands) => ChainedCommands> = {
  bold: (chain) => chain.toggleBold(),
  italic: (chain) => chain.toggleItalic(),
  underline: (chain) => chain.toggleUnderline(),
  heading: (chain) => chain.toggleHeading({ level: 3 }),
  bulletList: (chain) => chain.toggleBulletList(),
  orderedList: (chain) => chain.toggleOrderedList(),
};

const FOCUS_RING_CSS = `.ProseMirror { border-radius: 0 0 ${radii.control}px ${radii.control}px; }`;

export function EditorSurface({
  label,
  initialHtml,
  onChange,
  onFocus,
  onBlur,
}: EditorSurfaceProps): ReactElement {
  const theme = useAppTheme();
  const [content] = useState(initialHtml);
  const [hasCursor, setHasCursor] = useState(false);
  const editorProps = useMemo(
    () => ({ attributes: { role: 'textbox', 'aria-multiline': 'true', 'aria-label': label } }),
    [label],
  );
  const editor = useEditor({
    extensions: EXTENSIONS,
    content,
    editorProps,
    onUpdate: (event) => onChange(event.editor.getHTML()),
    onFocus: () => {
      setHasCursor(true);
      onFocus();
    },
    onBlur,
  });
  const activeFormats = useEditorState({
    editor,
    selector: (state) => TEXT_FORMATS.filter((format) => state.editor.isActive(format)),
  });

  return (
    <>
      <style>{buildDocumentCss(theme) + FOCUS_RING_CSS}</style>
      <FormatToolbar
        activeFormats={hasCursor ? activeFormats : []}
        onToggle={(format) => {
          // The `focus` command waits for the next frame, and keys typed until then would be lost.
          editor.view.focus();
          COMMANDS[format](editor.chain()).run();
        }}
      />
      <EditorContent editor={editor} />
    </>
  );
}
