/** An expected failure. The interface selects its message by `code`, from the `errors` strings. */
export class AppError extends Error {
  constructor(code, details = {}) {
    super(code);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}
