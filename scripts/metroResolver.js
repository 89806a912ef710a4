/**
 * Resolves Firestore Lite to its browser build on every platform. Its React Native build decodes a
 * bytes field with one function argument per byte. Hermes's stack holds about 130,000 values, so
 * reading a file chunk would throw a RangeError. The browser build uses `atob`, which Hermes has.
 *
 * @type {import('metro-resolver').CustomResolver}
 */
function resolveRequest(context, moduleName, platform) {
  return moduleName === '@firebase/firestore/lite'
    ? context.resolveRequest({ ...context, mainFields: ['browser'] }, moduleName, 'web')
    : context.resolveRequest(context, moduleName, platform);
}

module.exports = { resolveRequest };
