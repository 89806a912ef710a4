import type { FunctionName, RequestOf, ResponseOf } from '../../src/domain/schools/contract';
import { SchoolError, type SchoolPorts } from '../../src/ports/schoolPorts';

type Handlers = {
  [N in FunctionName]?: (request: RequestOf<N>) => ResponseOf<N> | Promise<ResponseOf<N>>;
};

/** Assign to `functions.handlers` to answer a call. A function without a handler is unreachable. */
export function createTestSchoolPorts() {
  const handlers: Handlers = {
    getMembership: () => ({ schoolName: null }),
    getAccountStatus: () => ({ isDeleted: false }),
  };
  const functions = {
    handlers,
    async callFunction<N extends FunctionName>(name: N, request: RequestOf<N>) {
      const handler: Handlers[N] = handlers[name];
      if (!handler) throw new SchoolError('unreachable');
      return handler(request);
    },
  };
  return {
    functions,
    ssoBrowser: {
      createRequest: async ({ nonce }) => ({
        promptUser: async () => ({
          nonce,
          code: 'authorization-code',
          codeVerifier: 'v'.repeat(43),
          redirectUri: 'kladde://sso-callback',
        }),
      }),
    },
  } satisfies SchoolPorts;
}
