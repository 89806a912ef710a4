import type { FunctionName, RequestOf, ResponseOf } from '../../domain/schools/contract';
import { SchoolError } from '../../ports/schoolPorts';
import type { AppThunk } from '../thunk';

/** Rejects with a `SchoolError`, immediately if the device is offline. */
export function callFunction<N extends FunctionName>(
  name: N,
  request: RequestOf<N>,
): AppThunk<Promise<ResponseOf<N>>> {
  return async (_dispatch, _getState, { ports }) => {
    if (!ports.network.isOnline()) throw new SchoolError('unreachable');
    return ports.functions.callFunction(name, request);
  };
}
