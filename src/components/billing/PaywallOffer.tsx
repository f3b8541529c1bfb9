import { type ReactElement, useState } from 'react';

import { LegalLinks } from '@/components/account/LegalLinks';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import type { QuotaKind } from '@/generated';
import { STORE_OUTCOME_MESSAGES, useStoreAction } from '@/hooks/billing/useStoreAction';
import { navigateBack } from '@/hooks/navigateBack';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePlans } from '@/queries/billing/plans';

import { PlanList } from './PlanList';
import { PremiumBenefits } from './PremiumBenefits';

export function PaywallOffer({ exhaustedKind }: { exhaustedKind?: QuotaKind }): ReactElement {
  const plansQuery = usePlans();
  const storeAction = useStoreAction();
  const isOnline = useIsOnline();
  const [selectedPlanId, setSelectedPlanId] = useState<string>();
  const selectedPlan =
    plansQuery.data?.find((plan) => plan.id === selectedPlanId) ?? plansQuery.data?.[0];
  const pendingKind = storeAction.isPending ? storeAction.variables.kind : null;

  const header = (
    <Row justify="space-between">
      <IconButton icon="close" label="Close" onPress={navigateBack} />
      <Button
        label="Restore"
        variant="plain"
        isSmall
        isLoading={pendingKind === 'restore'}
        isDisabled={!isOnline || pendingKind === 'purchase'}
        onPress={() => storeAction.mutateAsync({ kind: 'restore' })}
      />
    </Row>
  );

  const footer = (
    <>
      {storeAction.data && (
        <Banner tone="warning" message={STORE_OUTCOME_MESSAGES[storeAction.data]} />
      )}
      {selectedPlan ? (
        <>
          <Button
            label="Get Premium"
            isLoading={pendingKind === 'purchase'}
            isDisabled={!isOnline || pendingKind === 'restore'}
            onPress={() => storeAction.mutateAsync({ kind: 'purchase', planId: selectedPlan.id })}
          />
          <LegalLinks note={`Renews every ${selectedPlan.period} until you cancel.`} />
        </>
      ) : (
        <Button label="Not now" variant="secondary" onPress={navigateBack} />
      )}
    </>
  );

  return (
    <Screen glowCenterY={0.17} header={header} footer={footer}>
      <PremiumBenefits exhaustedKind={exhaustedKind} />
      <PlanList plansQuery={plansQuery} selectedPlan={selectedPlan} onSelect={setSelectedPlanId} />
    </Screen>
  );
}
