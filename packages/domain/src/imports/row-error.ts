import type { RowErrorCode } from './schemas';

/** Why one row makes no task. It is returned, not thrown, because a file may have a thousand of them. */
export class RowError {
  constructor(
    readonly code: RowErrorCode,
    readonly reason: string,
  ) {}
}
