/** Phones have no page-level input events. `AutoLock` observes touches through its view. */
export function usePageInput(_onInput: () => void): void {}
