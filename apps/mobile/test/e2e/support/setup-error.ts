/** A missing prerequisite. It has no stack trace, so the runner prints only the remedy. */
export class SetupError extends Error {
  constructor(message: string) {
    super(message);
    this.stack = message;
  }
}
