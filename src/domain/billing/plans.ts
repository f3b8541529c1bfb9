export type Plan = {
  id: string;
  period: 'month' | 'year';
  /** In major units of `currencyCode`, such as 9.99. */
  price: number;
  currencyCode: string;
};

const MONTHS_PER_YEAR = 12;

export function getMonthlyPrice(plan: Plan): number {
  return plan.period === 'year' ? plan.price / MONTHS_PER_YEAR : plan.price;
}

export function formatPrice(price: number, currencyCode: string): string {
  return price.toLocaleString(undefined, { style: 'currency', currency: currencyCode });
}

/** How much `plan` saves against the most expensive of `plans` per month, as a whole percentage. */
export function calculateSavingPercentage(plan: Plan, plans: Plan[]): number {
  const highestMonthlyPrice = Math.max(...plans.map(getMonthlyPrice));
  return Math.round((1 - getMonthlyPrice(plan) / highestMonthlyPrice) * 100);
}
