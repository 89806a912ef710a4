/** Resolves in a later task, so that input and painting need not wait for the caller's next step. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
