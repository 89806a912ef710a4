import type { FirebaseApp } from 'firebase/app';

import type { SchoolPorts } from '../../ports/schoolPorts';
import { createFunctions } from './functions';

export function createSchoolPorts(app: FirebaseApp): SchoolPorts {
  return {
    functions: createFunctions(app),
    ssoBrowser: {
      async createRequest(parameters) {
        const { createAuthorizationRequest } = await import('./authorizationRequest');
        return createAuthorizationRequest(parameters);
      },
    },
  };
}
