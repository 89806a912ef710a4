import {
  BoldBridge,
  BulletListBridge,
  CoreBridge,
  HardBreakBridge,
  HeadingBridge,
  HistoryBridge,
  ItalicBridge,
  ListItemBridge,
  OrderedListBridge,
  RichText,
  UnderlineBridge,
  useBridgeState,
  useEditorBridge,
} from '@10play/tentap-editor';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { normalizeRichText } from '../../domain/richText';
import { useAppTheme } from '../../hooks/useTheme';
import { ScrollToViewContext } from '../ScreenBody';
import { DOCUMENT_HEIGHT, buildDocumentCss } from './editorStyles';
import type { EditorSurfaceProps } from './editorSurfaceProps';
import { FormatToolbar, TEXT_FORMATS, type TextFormat } from './FormatToolbar';

/** Together with `CoreBridge`, these form the same schema as the browser's editor. */
const FORMAT_BRIDGES = [
  BoldBridge,
  ItalicBridge,
  UnderlineBridge,
  HeadingBridge,
  BulletListBridge,
  OrderedListBridge,
  ListItemBridge,
  HardBreakBridge,
  HistoryBridge,
];

const EDITOR_THEME = { webview: { backgroundColor: 'transparent' } };

export function EditorSurface({
  label,
  initialHtml,
  onChange,
  onFocus,
  onBlur,
}: EditorSurfaceProps): ReactElement {
  const theme = useAppTheme();
  const scrollToView = useContext(ScrollToViewContext);
  const container = useRef<View>(null);
  const [initialContent] = useState(initialHtml);
  const bridgeExtensions = useMemo(
    () => [CoreBridge.configureCSS(buildDocumentCss(theme)), ...FORMAT_BRIDGES],
    [theme],
  );

  // tentap also reports a change when it makes the document editable, which must not save it.
  const lastHtml = useRef(initialHtml);
  const reportChange = (editorHtml: string): void => {
    const html = normalizeRichText(editorHtml);
    if (html !== lastHtml.current) onChange(html);
    lastHtml.current = html;
  };

  const editor = useEditorBridge({
    bridgeExtensions,
    initialContent,
    theme: EDITOR_THEME,
    onChange: () => void editor.getHTML().then(reportChange),
  });
  const state = useBridgeState(editor);

  const reportFocus = useEffectEvent((isFocused: boolean): void => {
    if (!isFocused) return onBlur();
    onFocus();
    if (container.current) scrollToView?.(container.current);
  });
  useEffect(() => reportFocus(state.isFocused), [state.isFocused]);

  const formats: Record<TextFormat, { isActive: boolean; toggle: () => void }> = {
    bold: { isActive: state.isBoldActive, toggle: editor.toggleBold },
    italic: { isActive: state.isItalicActive, toggle: editor.toggleItalic },
    underline: { isActive: state.isUnderlineActive, toggle: editor.toggleUnderline },
    heading: { isActive: Boolean(state.headingLevel), toggle: () => editor.toggleHeading(3) },
    bulletList: { isActive: state.isBulletListActive, toggle: editor.toggleBulletList },
    orderedList: { isActive: state.isOrderedListActive, toggle: editor.toggleOrderedList },
  };

  return (
    <View ref={container} collapsable={false}>
      <FormatToolbar
        activeFormats={TEXT_FORMATS.filter((format) => state.isFocused && formats[format].isActive)}
        onToggle={(format) => formats[format].toggle()}
      />
      <View style={styles.document}>
        <RichText editor={editor} aria-label={label} nestedScrollEnabled={state.isFocused} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  document: { height: DOCUMENT_HEIGHT },
});
