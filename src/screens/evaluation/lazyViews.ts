// One chunk for all: Metro moves a module that two chunks share into the initial bundle.
export { UnexcusedAbsencesScreen } from '../absences/UnexcusedAbsencesScreen';
export { ConferenceSheetScreen } from './ConferenceSheetScreen';
export { ParentsMeetingScreen } from './ParentsMeetingScreen';
export { StudentDataSheet } from './StudentDataSheet';
export { StudentSearchScreen } from './StudentSearchScreen';
