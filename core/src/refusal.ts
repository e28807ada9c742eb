export type RefusalDetails = Record<string, string | number | boolean | null>;

/** An expected "no". The app words it from `code` and `details`; `message` is for people who call the API. */
export class Refusal extends Error {
  readonly code: string;
  readonly status: number;
  readonly details: RefusalDetails;

  constructor(code: string, message: string, options: { status?: number; details?: RefusalDetails } = {}) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.status = options.status ?? 422;
    this.details = options.details ?? {};
  }

  toJSON() {
    return { code: this.code, message: this.message, details: this.details };
  }
}

export const forbidden = () =>
  new Refusal('forbidden', 'You do not have permission to do that.', { status: 403 });

export const notFound = () =>
  new Refusal('not_found', 'There is nothing here that you can see.', { status: 404 });

export const invalidInput = (issues: readonly { path: PropertyKey[]; message: string }[]) =>
  new Refusal(
    'invalid_input',
    issues
      .slice(0, 5)
      .map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`)
      .join('; '),
    { status: 400 },
  );
