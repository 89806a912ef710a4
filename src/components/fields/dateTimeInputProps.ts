export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** "YYYY-MM-DD" or "HH:MM". Empty while there is no value. */
  value: string;
  /** Receives only complete values within `min` and `max`. */
  onChange: (value: string) => unknown;
  min?: string;
  max?: string;
  isInvalid: boolean;
}
