import { sync } from '../../i18n/en/sync';
import type { FormatContext } from './valueFormat';

function isLabelledField(field: string): field is keyof typeof sync.fields {
  return field in sync.fields;
}

/** A newer release may report a conflict in a field that this one does not know. */
export function getFieldLabel({ t }: FormatContext, field: string): string {
  return t(`fields.${isLabelledField(field) ? field : 'unknown'}`);
}
