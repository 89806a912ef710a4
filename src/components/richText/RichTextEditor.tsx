import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_RICH_TEXT_LENGTH, normalizeRichText } from '../../domain/richText';
import { useAutoSave, type SaveText } from '../../hooks/useAutoSave';
import { useAppTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../i18n/useTranslation';
import { ErrorBoundary } from '../ErrorBoundary';
import { FieldFrame, useFieldStyles } from '../fields/FieldFrame';
import { createLazyComponent } from '../lazyComponent';
import { Notice } from '../Notice';
import { Box } from '../primitives/Box';
import { DOCUMENT_HEIGHT, TOOLBAR_HEIGHT } from './editorStyles';

function EditorPlaceholder(): ReactElement {
  return <Box style={styles.placeholder} />;
}

const EditorSurface = createLazyComponent(
  () => import('./EditorSurface'),
  'EditorSurface',
  <EditorPlaceholder />,
);

interface RichTextEditorProps {
  label: string;
  value: string;
  onSave: SaveText;
}

/** Edits rich text and saves it as the user types. Give it the record's id as its `key`. */
export function RichTextEditor({ label, value, onSave }: RichTextEditorProps): ReactElement {
  const { t } = useTranslation();
  const { dark } = useAppTheme();
  const fieldStyles = useFieldStyles();
  const { text, onChangeText, onFocus, onBlur } = useAutoSave(
    value,
    (html) => html.length <= MAX_RICH_TEXT_LENGTH && onSave(html),
  );
  const isTooLong = text.length > MAX_RICH_TEXT_LENGTH;

  // The editors own their document, so a change from elsewhere mounts a new one.
  const [surface, setSurface] = useState({ html: text, revision: 0 });
  if (surface.html !== text) setSurface({ html: text, revision: surface.revision + 1 });

  const handleChange = (editorHtml: string): void => {
    const html = normalizeRichText(editorHtml);
    setSurface(({ revision }) => ({ html, revision }));
    onChangeText(html);
  };

  return (
    <FieldFrame label={label} error={isTooLong ? t('richText.tooLong') : null}>
      <ErrorBoundary
        renderFallback={(onRetry) => (
          <Notice
            tone="error"
            message={t('richText.loadFailed')}
            action={{ label: t('retry'), onPress: onRetry }}
          />
        )}
      >
        <Box style={[fieldStyles.box, isTooLong && fieldStyles.invalidBox, styles.box]}>
          <EditorSurface
            // A phone's web view receives its stylesheet only when it loads.
            key={`${surface.revision}-${dark}`}
            label={label}
            initialHtml={text}
            onChange={handleChange}
            onFocus={onFocus}
            onBlur={onBlur}
          />
        </Box>
      </ErrorBoundary>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 0 },
  placeholder: { height: TOOLBAR_HEIGHT + DOCUMENT_HEIGHT },
});
