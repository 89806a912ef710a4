/** A phone receives the provider's redirect in the running app, so it is never a popup. */
export function completeSsoRedirect(): boolean {
  return false;
}
