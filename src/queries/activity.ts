import type { QueryClient } from '@tanstack/react-query';

import { billingKeys } from './billing/billingStatus';

/** The prefix of every query that summarises practice records across areas. */
export const ACTIVITY_QUERY_KEY = ['activity'] as const;

/** Call after a practice record is created, scored, failed or deleted. */
export function invalidateActivity(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: ACTIVITY_QUERY_KEY });
  void queryClient.invalidateQueries({ queryKey: billingKeys.refresh });
}
