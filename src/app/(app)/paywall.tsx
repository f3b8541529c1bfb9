import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { PaywallOffer } from '@/components/billing/PaywallOffer';
import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { COLORS } from '@/constants/colors';
import { isPremium } from '@/domain/billing/quota';
import { zQuotaKind } from '@/generated/zod.gen';
import { navigateBack } from '@/hooks/navigateBack';
import { useBillingStatus } from '@/queries/billing/billingStatus';
import { notifyPaywallClosed } from '@/stores/billing/paywallStore';

export default function PaywallScreen(): ReactElement {
  const exhaustedKind = zQuotaKind.safeParse(useLocalSearchParams().kind).data;
  const billingStatus = useBillingStatus();
  useEffect(() => notifyPaywallClosed, []);

  if (!isPremium(billingStatus)) return <PaywallOffer exhaustedKind={exhaustedKind} />;

  return (
    <Screen
      glowCenterY={0.36}
      footer={<Button label="Continue" trailingIcon="arrow-forward" onPress={navigateBack} />}
    >
      <MessageState
        icon="checkmark"
        color={COLORS.success}
        title="You're on Premium"
        message="Interviews, IELTS evaluations and CV checks are now unlimited."
      />
    </Screen>
  );
}
