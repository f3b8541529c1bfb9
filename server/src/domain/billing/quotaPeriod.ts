/** The UTC calendar month of `date`, as YYYY-MM. */
export function getQuotaPeriod(date: Date): string {
  return date.toISOString().slice(0, 7);
}

export function getQuotaRenewalDate(date: Date): Date {
  return new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1, 1));
}
