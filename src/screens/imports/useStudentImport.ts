import { getWorkingSchoolYear } from '../../domain/classes';
import type { ClassListEntry } from '../../domain/imports/classList';
import {
  groupEntries,
  isImportable,
  planImportByGroup,
  planImportIntoClass,
  suggestGroups,
  type EntryGroup,
  type StudentAddition,
} from '../../domain/imports/studentImport';
import { useDraftState } from '../../hooks/useDraft';
import { useAccountRecords, useRecordsOfClasses } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';

interface StudentImport {
  groups: EntryGroup[];
  selectedGroups: EntryGroup[];
  selectGroups: (names: string[]) => void;
  /** Whether students are selected whose rows name no class. They go to `className`. */
  needsClassName: boolean;
  isClassNameMissing: boolean;
  className: string;
  setClassName: (name: string) => void;
  additions: StudentAddition[];
  /** The year of the classes that the import creates. */
  schoolYear: string;
}

/** Decides which of `entries` go to which class. */
export function useStudentImport(
  entries: readonly ClassListEntry[],
  classId: string | undefined,
): StudentImport {
  const allClasses = useAccountRecords('classes');
  const schoolYear = getWorkingSchoolYear(allClasses ?? [], useToday());
  const targetClasses = allClasses?.filter((schoolClass) =>
    classId
      ? schoolClass.id === classId
      : !schoolClass.archived && schoolClass.schoolYear === schoolYear,
  );
  const targets = useRecordsOfClasses(targetClasses, ['students']);
  const [selectedNames, selectGroups] = useDraftState<string[] | undefined>(
    ['listGroups', classId],
    undefined,
  );
  const [className, setClassName] = useDraftState(['listClassName', classId], '');

  const groups = groupEntries(entries);
  const selectedGroups =
    selectedNames && groups.length > 1
      ? groups.filter(({ name }) => selectedNames.includes(name))
      : suggestGroups(groups, targetClasses ?? []);
  const needsClassName =
    !classId &&
    selectedGroups.some((group) => group.name === '' && group.entries.some(isImportable));

  const planAdditions = (): StudentAddition[] => {
    if (!targets) return [];
    if (classId) return targets.map((target) => planImportIntoClass(selectedGroups, target));
    const namedGroups = selectedGroups.map((group) => ({
      ...group,
      name: group.name || className.trim(),
    }));
    return planImportByGroup(namedGroups, targets);
  };

  return {
    groups,
    selectedGroups,
    selectGroups,
    needsClassName,
    isClassNameMissing: needsClassName && className.trim() === '',
    className,
    setClassName,
    additions: planAdditions(),
    schoolYear,
  };
}
