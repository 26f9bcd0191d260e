/** What went wrong, in one line. */
export function causeOf(error: unknown): string {
  // A failed connection to a name with two addresses has no message of its own.
  const cause = error instanceof AggregateError ? error.errors[0] : error;
  const text = cause instanceof Error ? cause.message : String(cause);
  return text.replace(/\s*\n\s*/g, ' ');
}
