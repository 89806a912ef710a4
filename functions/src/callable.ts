import { onCall, type CallableFunction } from 'firebase-functions/https';

import {
  FUNCTIONS_REGION,
  requestSchemas,
  type FunctionName,
  type RequestOf,
  type ResponseOf,
} from '../../src/domain/schools/contract';
import type { CallerToken } from './caller';
import { createRefusal } from './refusal';

export const RUNTIME_OPTIONS = { region: FUNCTIONS_REGION, maxInstances: 5, timeoutSeconds: 540 };

type Handler<N extends FunctionName> = (
  request: RequestOf<N>,
  caller: CallerToken,
) => ResponseOf<N> | Promise<ResponseOf<N>>;

/** Wraps `handler` in a callable function that validates its request against the contract. */
export function defineCallable<N extends FunctionName>(
  name: N,
  handler: Handler<N>,
): CallableFunction<unknown, Promise<unknown>> {
  return onCall<unknown, Promise<unknown>>(RUNTIME_OPTIONS, async ({ data, auth }) => {
    const request = requestSchemas[name].safeParse(data);
    if (!request.success) throw createRefusal('invalid-request');
    return handler(request.data as RequestOf<N>, auth?.token);
  });
}
