import type { FirebaseApp } from 'firebase/app';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { z } from 'zod';

import {
  FUNCTIONS_REGION,
  refusalReasonSchema,
  type FunctionName,
  type RequestOf,
  type ResponseOf,
} from '../../domain/schools/contract';
import { SchoolError, type FunctionsPort } from '../../ports/schoolPorts';

const refusalSchema = z.object({ details: z.object({ reason: refusalReasonSchema }) });

export function createFunctions(app: FirebaseApp): FunctionsPort {
  return {
    async callFunction<N extends FunctionName>(name: N, request: RequestOf<N>) {
      const functions = getFunctions(app, FUNCTIONS_REGION);
      try {
        const { data } = await httpsCallable<RequestOf<N>, ResponseOf<N>>(functions, name)(request);
        return data;
      } catch (cause) {
        const reason = refusalSchema.safeParse(cause).data?.details.reason;
        throw new SchoolError(reason ?? 'unreachable', { cause });
      }
    },
  };
}
