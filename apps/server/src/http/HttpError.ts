/** An error whose message is meant for the client. */
export class HttpError extends Error {
  readonly statusCode: number;

  constructor(statusCode: number, message: string, options?: ErrorOptions) {
    super(message, options);
    this.statusCode = statusCode;
  }
}

export class DatabaseUnavailableError extends HttpError {
  constructor(cause: unknown) {
    super(503, 'The database is unavailable', { cause });
  }
}
