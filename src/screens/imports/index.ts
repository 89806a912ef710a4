// One entry point, so that the import screens share one lazily loaded chunk.
export { ImportGradesScreen } from './ImportGradesScreen';
export { ImportStudentsScreen } from './ImportStudentsScreen';
export { ImportTimetableScreen } from './ImportTimetableScreen';
export { PasteStudentsScreen } from './PasteStudentsScreen';
