import { z } from 'zod';

/** Messages keyed by the dotted path of the invalid field, such as `values.temperature`. */
export type FieldErrors = Record<string, string>;

/** The RFC 9457 body of every error response. */
export const problemSchema = z.object({
  type: z.string(),
  title: z.string(),
  status: z.int(),
  code: z.string(),
  detail: z.string(),
  errors: z.record(z.string(), z.string()).optional(),
});
export type Problem = z.infer<typeof problemSchema>;

/** An expected refusal. `code` is stable for programs; `message` is shown to users. */
export class ProblemError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly errors?: FieldErrors,
  ) {
    super(message);
  }
}

export class ValidationError extends ProblemError {
  constructor(errors: FieldErrors, code = 'invalid') {
    super(422, code, Object.values(errors)[0] ?? 'Check what you entered.', errors);
  }
}

export class ForbiddenError extends ProblemError {
  constructor(message = 'Your role does not allow this.') {
    super(403, 'forbidden', message);
  }
}

export const NOT_A_MEMBER_CODE = 'not-a-member';

export class NotAMemberError extends ProblemError {
  constructor() {
    super(403, NOT_A_MEMBER_CODE, 'You are not an active member of this organisation.');
  }
}

export class NotFoundError extends ProblemError {
  constructor(recordName: string) {
    super(404, 'not-found', `This ${recordName} does not exist, or is no longer yours to see.`);
  }
}

export class ConflictError extends ProblemError {
  constructor(code: string, message: string) {
    super(409, code, message);
  }
}

/** Keeps the first message for each path, since later issues usually follow from it. */
export function toFieldErrors(issues: readonly { path: PropertyKey[]; message: string }[]): FieldErrors {
  const messages = new Map<string, string>();
  for (const issue of issues) {
    const path = issue.path.map(String).join('.');
    if (!messages.has(path)) messages.set(path, issue.message);
  }
  return Object.fromEntries(messages);
}

/** Parses `input`, or throws a `ValidationError` with one message per invalid field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw new ValidationError(toFieldErrors(result.error.issues));
  return result.data;
}
