export interface EditorSurfaceProps {
  label: string;
  /** Read once, on mount. */
  initialHtml: string;
  onChange: (html: string) => void;
  onFocus: () => void;
  onBlur: () => void;
}
