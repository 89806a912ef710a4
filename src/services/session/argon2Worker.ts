import { computeArgon2id } from './webArgon2';

self.onmessage = ({ data }: MessageEvent<Parameters<typeof computeArgon2id>>) => {
  // Unlike an unhandled rejection, a reported error reaches the worker's `onerror`.
  computeArgon2id(...data).then((key) => self.postMessage(key), reportError);
};
