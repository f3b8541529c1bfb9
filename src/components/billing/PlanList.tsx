import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { RadioOption } from '@/components/ui/RadioOption';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import {
  calculateSavingPercentage,
  formatPrice,
  getMonthlyPrice,
  type Plan,
} from '@/domain/billing/plans';
import { formatRenewalDate } from '@/domain/billing/quota';

type PlanOptionProps = { plan: Plan; plans: Plan[]; isSelected: boolean; onSelect(): void };

function PlanOption({ plan, plans, ...radioProps }: PlanOptionProps): ReactElement {
  const isYearly = plan.period === 'year';
  const name = isYearly ? 'Yearly' : 'Monthly';
  const price = formatPrice(plan.price, plan.currencyCode);
  const monthlyPrice = formatPrice(getMonthlyPrice(plan), plan.currencyCode);
  const savingPercentage = calculateSavingPercentage(plan, plans);

  return (
    <RadioOption aria-label={`${name}, ${price}`} {...radioProps}>
      <Card variant={radioProps.isSelected ? 'selected' : 'plain'}>
        <Row>
          <Column gap="none" isFlexible>
            <Row gap="sm" isWrapping>
              <AppText variant="row">{name}</AppText>
              {savingPercentage > 0 && (
                <Chip label={`Save ${savingPercentage}%`} color={COLORS.success} />
              )}
            </Row>
            <AppText variant="secondary">
              {isYearly ? `${monthlyPrice} a month` : 'Cancel any time'}
            </AppText>
          </Column>
          <AppText variant="number">{price}</AppText>
        </Row>
      </Card>
    </RadioOption>
  );
}

type PlanListProps = {
  plansQuery: UseQueryResult<Plan[]>;
  selectedPlan?: Plan;
  onSelect(planId: string): void;
};

export function PlanList({ plansQuery, selectedPlan, onSelect }: PlanListProps): ReactElement {
  const { data: plans, isError, isPaused, refetch } = plansQuery;

  if (isError) {
    const action = { label: 'Try again', onPress: () => refetch() };
    return <Banner tone="error" message="We couldn't load the plans." action={action} />;
  }
  if (!plans && isPaused) return <Banner message="Connect to the internet to see the plans." />;
  if (!plans) return <Skeleton heights={[80, 74]} />;
  if (plans.length === 0) {
    const message = `Premium isn't on sale in this version of Aplomb. Your free practice renews on ${formatRenewalDate()}.`;
    return <Banner message={message} />;
  }

  return (
    <Column role="radiogroup" aria-label="Plan">
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          plans={plans}
          isSelected={plan === selectedPlan}
          onSelect={() => onSelect(plan.id)}
        />
      ))}
    </Column>
  );
}
