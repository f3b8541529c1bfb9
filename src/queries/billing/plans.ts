import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import type { Plan } from '@/domain/billing/plans';

import { billingKeys } from './billingStatus';

export function usePlans(): UseQueryResult<Plan[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: billingKeys.plans,
    queryFn: () => billing.getPlans(),
    networkMode: 'online',
  });
}
