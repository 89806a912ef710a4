import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';

import { detectClassList, findClassListSheet, listEntries } from '../src/domain/imports/classList';
import { findMappingWarning } from '../src/domain/imports/columnMapping';
import { readSheets } from '../src/domain/imports/readSheets';
import { ImportError } from '../src/domain/imports/sheet';
import { isImportable } from '../src/domain/imports/studentImport';
import { imports } from '../src/i18n/en/imports';

/** Prints the students that the importer takes from `path`; notes on the file go to stderr. */
async function printStudents(path: string): Promise<void> {
  const sheets = await readSheets({
    sizeBytes: (await stat(path)).size,
    readBytes: () => readFile(path),
  });
  const classList = detectClassList(findClassListSheet(sheets));
  const entries = listEntries(classList);
  const students = entries
    .filter(isImportable)
    .map(({ firstName, lastName }) => ({ firstName, lastName }));
  if (students.length === 0) throw new ImportError('noNameColumns');

  const warning = findMappingWarning(classList.mapping);
  if (warning) console.error(imports.columns[warning]);
  for (const { rowIndex, exclusionReason } of entries) {
    if (exclusionReason)
      console.error(`Row ${rowIndex + 1} left out: ${imports.exclusions[exclusionReason]}`);
  }
  console.log(JSON.stringify(students, null, 2));
}

function describeError(error: unknown): string {
  if (!(error instanceof ImportError)) return String(error);
  return imports.errors[error.code].replace('{{rowNumber}}', String(error.rowNumber));
}

const [path] = process.argv.slice(2);
if (path) {
  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  printStudents(resolve(process.env.INIT_CWD ?? '.', path)).catch((error: unknown) => {
    console.error(describeError(error));
    process.exitCode = 1;
  });
} else {
  console.error('Usage: npm run -s read-list -- FILE');
  process.exitCode = 2;
}
