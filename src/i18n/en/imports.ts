export const imports = {
  leftOut: 'Left out',
  showMore: 'Show more ({{remaining}})',
  file: {
    choose: 'Choose file',
    change: 'Change',
    sheet: 'Sheet',
    failed: 'The file could not be imported',
    unreadable: 'It could not be read. Save it on this device and try again.',
    privacy:
      'The file is read on this device and is not uploaded. Addresses and birth dates are never stored.',
  },
  errors: {
    fileTooLarge: 'The file is larger than 5 MB. Export fewer classes or columns.',
    tooManyRows: 'The list has more than 20,000 rows. Export fewer classes.',
    tooManyStudents: 'The sheet has more than 500 rows. Keep only the rows of this class.',
    workbookTooLarge:
      'The workbook is too large once unpacked. Copy the list into a new workbook, or save it as CSV.',
    unsupportedFormat:
      'This is not a CSV, text or .xlsx file, or it is damaged or has a password. Save it again as .xlsx or CSV.',
    unclosedQuote:
      'Row {{rowNumber}} has a quotation mark that does not enclose a whole cell. Remove or complete it.',
    emptyFile: 'The file is empty.',
    noNameColumns:
      'No names were found. Head the columns “First name” and “Last name”, with one student in each row below.',
    noGradeHeader:
      'No header row was found. It needs “Name”, or “First name” and “Last name”, then the title of each assessment.',
    noTimetableRows:
      'This is not an Untis timetable. Its rows need lesson, class, teacher, subject, room, weekday and period, as in GPU001.TXT.',
  },
  columns: {
    title: 'Columns taken',
    noHeader: 'No header row found: check the columns',
    firstName: 'First name',
    lastName: 'Last name',
    fullName: 'Whole name',
    className: 'Class',
    numbered: 'Column {{number}}',
    none: 'None',
  },
  exclusions: {
    noName: 'Not a name',
    incompleteName: 'First or last name is missing',
    notStudent: 'Not a student',
    repeatedHeader: 'Repeated header',
    deselected: 'Not selected',
  },
  entries: {
    title: 'Preview',
    swap: 'Swap names',
    take: 'Take row {{rowNumber}}',
    firstName: 'First name, row {{rowNumber}}',
    lastName: 'Last name, row {{rowNumber}}',
    leftOut: 'Left out: {{reason}}',
    existing: 'Already in the class',
    deactivated: 'Account is deactivated',
  },
  groups: {
    title: 'Classes to take',
    selectAll: 'Select all',
    unnamed: 'Without class',
    className: 'Class name',
    classNameHint:
      'The file names no class for these students. They join your class of this name, or a new one.',
    tooMany: 'The class column names more than {{limit}} classes. Check the columns.',
  },
  paste: {
    title: 'Paste a list',
    label: 'Names, one per line',
    hint: '“First Last”, “Last, First” or columns from a spreadsheet',
  },
  students: {
    title: 'Import class lists',
    prompt: 'One class or the whole school',
    hint: 'An .xlsx, CSV or text file from WebUntis, SchILD, ASV, IServ, Moodle, Google Classroom, OneRoster or Untis, or your own sheet. Up to 5 MB.',
    add_one: 'Add {{count}} student',
    add_other: 'Add {{count}} students',
    added_one: '{{count}} student added',
    added_other: '{{count}} students added',
    tooMany:
      'One class cannot take more than {{limit}} students at once. Choose the column that names the class.',
  },
  timetable: {
    title: 'Import timetable',
    prompt: 'Your timetable from Untis',
    hint: 'Ask whoever plans your school’s timetable for the export GPU001.TXT. Pick your code, and Kladde creates your classes and periods.',
    teacherCode: 'Your code',
    fromHint: 'Lessons before this date stay as they are.',
    courses: 'Your courses',
    newClass: 'Create a new class',
    import_one: 'Import {{count}} course',
    import_other: 'Import {{count}} courses',
    imported: 'Timetable imported',
    overlap:
      'These periods overlap those of {{names}}. Assign the course to that class below, or remove its periods from your timetable first.',
    unreadableRows_one: 'Row {{rowNumber}} has no weekday or period and is left out.',
    unreadableRows_other:
      '{{count}} rows have no weekday or period and are left out. The first is row {{rowNumber}}.',
    skipped: {
      noClass: 'No class, as in a stand-by period',
      outsideGrid: 'Outside Monday to Friday, periods 1 to 12',
      sharedPeriod:
        'Two lessons share this period. Add them in the timetable as odd and even weeks.',
    },
    from: 'Valid from',
  },
  grades: {
    title: 'Import grades',
    prompt: 'Your own grade sheet',
    hint: 'An .xlsx or CSV file with one row for each student and one column for each assessment. Rows headed “Date” and “Weight” are read too.',
    columns: 'Assessments',
    unmatched: 'Names to assign',
    addStudent: 'Add as a new student',
    row: 'Row {{rowNumber}}: {{name}}',
    editColumn: 'Edit {{title}}',
    columnTitle: 'Title',
    titleMissing: 'Enter a title',
    type: 'Type',
    date: 'Date',
    noDate: 'No clear date in the file: today',
    weight: 'Weight',
    weightValue: 'Weight {{weight}}',
    weightInvalid: 'Enter a weight from 0.1 to 10',
    import_one: 'Import {{count}} grade',
    import_other: 'Import {{count}} grades',
    imported_one: '{{count}} grade imported',
    imported_other: '{{count}} grades imported',
    rejected: {
      outsideScale: 'Value outside scale',
      ambiguousStudent: 'The name occurs twice. Assign it below.',
      alreadyGraded: 'Kladde has another grade here, which stays',
    },
  },
} as const;
