export interface Teacher {
  email: string;
  pin: string;
  recoveryCode: string;
}

export const SAMPLE_TEACHER: Teacher = {
  email: 'katrin.berger@example.org',
  pin: 'sample-teacher',
  recoveryCode: 'SAMP-1ETE-ACHE-RK1A-DDEC-0DE0-00R1',
};

/** Returns the credentials of an account that does not exist yet. */
export function createAccount(): Teacher {
  return { ...SAMPLE_TEACHER, email: `teacher-${crypto.randomUUID().slice(0, 13)}@example.org` };
}
