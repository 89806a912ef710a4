export const privacy = {
  title: 'Privacy notice',
  topics: {
    access: {
      title: 'Only you can read your records',
      text: 'Names, grades, absences, notes and materials are encrypted on your device before they are stored or sent. Your school, whoever runs this service and Google cannot read them. Others see them only in an export or a class file that you hand over. Kladde has no advertising and no tracking.',
    },
    device: {
      title: 'On this device',
      text: 'Your records and files are stored encrypted, and open with your PIN, your fingerprint or face, or your recovery code. They stay here, encrypted, when you sign out. PDF and CSV exports are not encrypted: keep them safe.',
    },
    server: {
      title: 'On the server',
      text: 'Google’s Firebase stores your encrypted records, their history, your encrypted files and your key, locked with your recovery code. Kladde is set up for storage in the EU. The server can see how many records of each kind you have, their rough size and when they were uploaded.',
    },
    signIn: {
      title: 'Sign-in uses servers in the USA',
      text: 'Firebase Authentication processes your e-mail address, or your name and role if you sign in through your school, together with an account number, your IP address, your browser or device type and the times you sign in. It receives nothing about your students. Google erases this data within 180 days after you delete your account.',
    },
    school: {
      title: 'What your school sees',
      text: 'The server keeps your name, e-mail address, role and school in readable form. Your school’s administrators see the address they invited, your answer and, once you have joined, your name. They see nothing of your work.',
    },
    retention: {
      title: 'How long data is kept',
      text: 'Records are kept until you erase them for good or delete your account. A record that is only deleted can still be restored. Erased data leaves the server’s backups within 30 days. Invites are deleted about four weeks after they were sent.',
    },
    rights: {
      title: 'Your rights and your students’ rights',
      text: 'You can save all your data as a backup file, export everything held on one student, and correct or erase any record. For questions or objections, contact your school’s data-protection officer. You can also complain to your data-protection authority.',
    },
  },
} as const;
