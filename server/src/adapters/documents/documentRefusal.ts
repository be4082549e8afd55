export type DocumentErrorReason =
  | 'empty'
  | 'unsupported'
  | 'encrypted'
  | 'corrupt'
  | 'tooManyBytes'
  | 'tooManyPages'
  | 'tooManyPixels'
  | 'timeLimit'
  | 'memoryLimit';

/**
 * Thrown inside the document process, and a `DocumentError` in its parent. That process does not
 * import `@daylark/core`, whose time zone data would add to the start-up of every request.
 */
export class DocumentRefusal extends Error {
  readonly reason: DocumentErrorReason;

  constructor(reason: DocumentErrorReason, message: string) {
    super(message);
    this.reason = reason;
  }
}
