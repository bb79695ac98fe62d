type ActivityFileErrorCode = 'unreadable' | 'limitExceeded' | 'aborted';

/** `message` is a sentence for the athlete. */
export class ActivityFileError extends Error {
  override readonly name = 'ActivityFileError';
  readonly code: ActivityFileErrorCode;

  constructor(message: string, code: ActivityFileErrorCode = 'unreadable') {
    super(message);
    this.code = code;
  }
}

export function createDamagedFileError(formatName: string): ActivityFileError {
  return new ActivityFileError(
    `This ${formatName} file is damaged or incomplete. Export it again.`,
  );
}
