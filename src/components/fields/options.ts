import type { IconName } from '../../config/icons';
import type { Tone } from '../../config/palettes';

export type OptionValue = string | number | boolean | null;

export interface Option<Value extends OptionValue = string> {
  value: Value;
  label: string;
  /** Shown by pickers only. */
  subtitle?: string;
  /** Replaces an abbreviated `label` for screen readers. */
  'aria-label'?: string;
  icon?: IconName;
  tone?: Tone;
  disabled?: boolean;
}

export interface ChoiceProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => unknown;
}
