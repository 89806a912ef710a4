// holidayFile is left out, because it brings ical.js into the bundle of its importer.
export * from './agenda';
export * from './bellTimes';
export * from './blocks';
export * from './lessonRecords';
export * from './lessons';
export * from './planMoves';
export * from './schoolYear';
export * from './schoolYearEdit';
export * from './slotEdit';
export * from './slots';
export * from './timetable';
export * from './weekCycle';
