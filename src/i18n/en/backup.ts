export const backup = {
  account: {
    title: 'Backup',
    heading: 'Save everything in one file',
    description:
      'The file holds all your classes, archived ones too, with your timetable and library. It is encrypted with a code of its own and can be restored into any account.',
    create: 'Create backup',
    save: 'Save backup file',
    codeAdvice: 'Keep the code apart from the file. Without it, nobody can open this backup.',
    summary: 'Backup from {{time}}',
  },
  class: {
    title: 'Class file',
    heading: 'Hand this class to a colleague',
    description:
      'The encrypted file holds the students, grades, absences, seating, timetable and lessons of this class, with all your notes on them. Your colleague opens it under Settings, Backup, and gets a copy of their own.',
    create: 'Create class file',
    save: 'Save class file',
    codeAdvice: 'Give your colleague the code in person or by phone, never together with the file.',
    summary: 'Class file from {{time}}',
  },
  create: {
    includeFiles: 'Include material files',
    includeFilesHint: 'Worksheets, PDFs and pictures',
    progress: 'Encrypting',
  },
  save: {
    title: 'Your file is ready',
    codeIntroduction: 'This code opens the file. It is shown only now.',
    codeDocument:
      'Kladde: the code for “{{fileName}}”\n\n{{code}}\n\nKeep this code apart from the file.',
    codeStored: 'I have stored the code',
    failed: 'The file could not be saved. Check the free space on this device and try again.',
    unsaved: { title: 'Close without saving?', message: 'The file has not been saved yet.' },
    codeReminder: {
      title: 'Have you stored the code?',
      message: 'It is not shown again, and the file cannot be opened without it.',
    },
  },
  restore: {
    heading: 'Restore from a file',
    description:
      'Open a backup, or a class file from a colleague. You see what it holds before anything is added.',
    choose: 'Choose file',
    code: 'Code of this file',
    codeHint: 'It was shown when the file was made. It is not your recovery code.',
    open: 'Open file',
    checking: 'Checking the file',
    tables: {
      classes_one: 'Class',
      classes_other: 'Classes',
      students_one: 'Student',
      students_other: 'Students',
      materials_one: 'Material',
      materials_other: 'Materials',
    },
    consequence:
      'Records that your account lacks are added, except ones that you erased for good. Whatever you have changed or deleted here stays as it is.',
    submit: 'Restore',
    progress: 'Restoring',
    done: 'Restore complete',
    result: { added: 'Records added', updated: 'Updated', kept: 'Unchanged' },
    erased_one: '1 record was not restored',
    erased_other: '{{count}} records were not restored',
    erasedReason: 'What you erased for good stays erased, with everything that belonged to it.',
  },
  errors: {
    notBackup: 'This is not a Kladde backup or class file. Choose a file that ends in .kladde.',
    newerFormat: 'A newer version of Kladde made this file. Update the app to open it.',
    mistypedCode: 'This code has a typing error. It has 28 letters and digits.',
    wrongCode: 'This code does not open this file. Every file has its own code.',
    damaged: 'This file is damaged or incomplete. Nothing was changed. Try another copy of it.',
    tooLarge: 'This file is larger than {{limit}}, so it cannot be a Kladde backup.',
    tooManyFiles:
      'One file can hold up to {{limit}}. Turn off “Include material files”, or delete large materials.',
    downloading: 'This device is still downloading your records. Try again once it has synced.',
    unavailableMaterial:
      '“{{title}}” is not on this device and could not be downloaded. Go online, sync the device that added it, or turn off “Include material files”.',
  },
  failures: {
    create: 'The file could not be created. Try again, or turn off “Include material files”.',
    read: 'The file could not be read. Nothing was changed.',
    restore:
      'The restore stopped part of the way. Check the free space on this device and restore again: nothing is doubled.',
  },
} as const;
