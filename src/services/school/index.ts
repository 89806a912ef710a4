import type { FirebaseApp } from 'firebase/app';

import type { SchoolPorts } from '../../ports/schoolPorts';

export function createSchoolPorts(_app: FirebaseApp): SchoolPorts {
  return {};
}
