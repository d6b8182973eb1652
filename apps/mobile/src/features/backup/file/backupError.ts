type BackupFault = 'empty' | 'otherFile' | 'tooLarge' | 'newer' | 'locked' | 'invalid';

export class BackupError extends Error {
  constructor(readonly fault: BackupFault) {
    super(`The backup was refused: ${fault}.`);
  }
}

/** Null for any other error, such as the disk's. */
export function faultOf(error: unknown): BackupFault | null {
  return error instanceof BackupError ? error.fault : null;
}
