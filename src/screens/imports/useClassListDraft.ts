import { useCallback, useMemo } from 'react';

import {
  detectClassList,
  listEntries,
  type ClassList,
  type ClassListEntry,
} from '../../domain/imports/classList';
import type { ColumnMapping } from '../../domain/imports/columnMapping';
import { countColumns, type Sheet } from '../../domain/imports/sheet';
import { useDraftState } from '../../hooks/useDraft';

export type CorrectEntry = (rowIndex: number, correction: Partial<ClassListEntry>) => void;

export interface ClassListDraft {
  classList: ClassList;
  entries: ClassListEntry[];
  setMapping: (mapping: ColumnMapping) => void;
  correctEntry: CorrectEntry;
}

/** Identifies each row by its text, so that corrections survive edits to other lines of a paste. */
function listRowKeys(rows: readonly string[][]): string[] {
  const occurrenceCounts = new Map<string, number>();
  return rows.map((row) => {
    const text = row.join('\t');
    const occurrence = (occurrenceCounts.get(text) ?? 0) + 1;
    occurrenceCounts.set(text, occurrence);
    return `${occurrence}\t${text}`;
  });
}

/** The entries of `sourceSheet`, with the user's corrections to its columns and rows. */
export function useClassListDraft(sourceSheet: Sheet, classId: string | undefined): ClassListDraft {
  const detected = useMemo(() => detectClassList(sourceSheet), [sourceSheet]);
  const { sheet } = detected;
  const rowKeys = useMemo(() => listRowKeys(sheet.rows), [sheet]);
  const [override, setOverride] = useDraftState<
    { mapping: ColumnMapping; columnCount: number } | undefined
  >(['listColumns', classId], undefined);
  const [corrections, setCorrections] = useDraftState<Record<string, Partial<ClassListEntry>>>(
    ['listCorrections', classId],
    {},
  );

  const columnCount = countColumns(sheet.rows);
  const overrideApplies =
    override?.columnCount === columnCount &&
    override.mapping.headerRowIndex === detected.mapping.headerRowIndex;
  const mapping = overrideApplies ? override.mapping : detected.mapping;
  const detectedEntries = useMemo(() => listEntries({ sheet, mapping }), [sheet, mapping]);

  const correctEntry = useCallback<CorrectEntry>(
    (rowIndex, correction) => {
      const key = rowKeys[rowIndex] ?? '';
      setCorrections((current) => ({ ...current, [key]: { ...current[key], ...correction } }));
    },
    [rowKeys, setCorrections],
  );

  return {
    classList: { sheet, mapping },
    entries: detectedEntries.map((entry) => {
      const correction = corrections[rowKeys[entry.rowIndex] ?? ''];
      return correction ? { ...entry, ...correction } : entry;
    }),
    setMapping: (nextMapping) => setOverride({ mapping: nextMapping, columnCount }),
    correctEntry,
  };
}
