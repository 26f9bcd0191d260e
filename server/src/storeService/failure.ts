export type FailureKind =
  /** May not happen again: worth a retry. */
  | 'passing'
  /** Too many calls a second. */
  | 'throttled'
  /** No more calls today, by the service's quota or our own budget. */
  | 'spent'
  /** The key, the address or this host is refused, until the operator acts. */
  | 'refused'
  /** An answer that no snapshot or list can be made from. */
  | 'unusable';

/**
 * Why the service gave nothing. The message is in our own words and never
 * quotes a URL or an answer, as either could hold the key.
 */
export class ServiceFailure extends Error {
  constructor(
    readonly kind: FailureKind,
    message: string,
  ) {
    super(message);
  }

  /** Whether any other call would fail in the same way. */
  get stopsAllCalls(): boolean {
    return this.kind === 'spent' || this.kind === 'refused';
  }
}

export const quotaSpent = (): ServiceFailure =>
  new ServiceFailure(
    'spent',
    "the store service's daily quota is spent. Calls resume at midnight, Korean time; ask data.go.kr for a larger quota, or lower STORE_API_DAILY_CALLS to the one you have",
  );
