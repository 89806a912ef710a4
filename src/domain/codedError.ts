/** An error that callers distinguish by `code`. Subclasses set `name`. */
export class CodedError<Code extends string> extends Error {
  constructor(
    readonly code: Code,
    options?: ErrorOptions,
  ) {
    super(`Operation failed with code "${code}"`, options);
  }
}
