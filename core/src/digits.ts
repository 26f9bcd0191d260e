/** 1345212 as 1,345,212, the same on every engine. */
export function groupDigits(value: number | string): string {
  return String(value).replace(/^-?\d+/, whole =>
    whole.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}
