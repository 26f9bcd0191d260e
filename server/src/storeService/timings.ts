/** Every wait of the market's builds, in milliseconds. Tests shorten them. */
export const timings = {
  /** How long a caller waits for new work: under the phone's 10 s timeout. */
  firstWait: 8000,
  /** How long it waits for work that is overdue, or that it can do without. */
  shortWait: 2000,
  /** One call to the service, to the last byte of its answer. */
  call: 12_000,
  /** The first pause before a retry; each further one is twice as long. */
  retry: 400,
  /** The pause after the service's per-second limit was met. */
  throttle: 1000,
  /** The longest rest that failing work is given. */
  longestRest: 30_000,
  /** How long a build stays with a server that has gone silent. */
  lease: 5000,
  /** How often a server looks in on another server's build. */
  leasePoll: 200,
};

export const DAY_MS = 24 * 60 * 60 * 1000;
