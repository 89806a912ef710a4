export interface Teacher {
  email: string;
  displayName?: string;
  pin: string;
  recoveryCode: string;
}

export const SAMPLE_TEACHER: Teacher = {
  email: 'teacher@example.org',
  displayName: 'Katrin Berger',
  pin: 'sample-teacher',
  recoveryCode: 'SAMP-1ETE-ACHE-RK1A-DDEC-0DE0-00R1',
};
