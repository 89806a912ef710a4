import type { ColumnRole } from './headings';

/** Which column of a sheet holds what. `fullName` applies only if no other name column is set. */
export type ColumnMapping = Record<ColumnRole, number | null> & {
  /** -1 if the sheet has no header. */
  headerRowIndex: number;
  isLastNameFirst: boolean;
};

export const EMPTY_MAPPING: ColumnMapping = {
  headerRowIndex: -1,
  isLastNameFirst: false,
  firstName: null,
  lastName: null,
  fullName: null,
  namePrefix: null,
  className: null,
  role: null,
  status: null,
  isEnabled: null,
};

export function hasNameColumn({ firstName, lastName, fullName }: ColumnMapping): boolean {
  return firstName !== null || lastName !== null || fullName !== null;
}

export function swapNameOrder(mapping: ColumnMapping): ColumnMapping {
  return {
    ...mapping,
    firstName: mapping.lastName,
    lastName: mapping.firstName,
    isLastNameFirst: !mapping.isLastNameFirst,
  };
}

/** A name is read either from one column or from two, so assigning one form clears the other. */
export function assignColumn(
  mapping: ColumnMapping,
  role: ColumnRole,
  columnIndex: number | null,
): ColumnMapping {
  const nextMapping = { ...mapping, [role]: columnIndex };
  if (columnIndex === null) return nextMapping;
  if (role === 'fullName') return { ...nextMapping, firstName: null, lastName: null };
  return role === 'firstName' || role === 'lastName'
    ? { ...nextMapping, fullName: null }
    : nextMapping;
}

/** Why the user should check `mapping`; null if the header names all that is needed. */
export function findMappingWarning({
  headerRowIndex,
  firstName,
  lastName,
}: ColumnMapping): 'noHeader' | 'oneNameColumn' | null {
  if (headerRowIndex === -1) return 'noHeader';
  return (firstName === null) === (lastName === null) ? null : 'oneNameColumn';
}
