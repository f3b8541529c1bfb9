import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LabeledBar } from '@/components/ui/LabeledBar';
import { Row } from '@/components/ui/Stack';
import {
  type BillingStatus,
  formatRenewalDate,
  getRemainingQuota,
  isPremium,
} from '@/domain/billing/quota';
import type { QuotaKind } from '@/generated';
import { zQuotaKind } from '@/generated/zod.gen';
import { STORE_OUTCOME_MESSAGES, useStoreAction } from '@/hooks/billing/useStoreAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useBillingStatus } from '@/queries/billing/billingStatus';
import { showToast } from '@/stores/toastStore';

const USAGE_LABELS: Record<QuotaKind, string> = {
  interviews: 'Interviews',
  ieltsEvaluations: 'IELTS evaluations',
  cvAnalyses: 'CV checks',
};

function formatPlanPeriod(status: BillingStatus): string {
  if (!isPremium(status)) return `Renews ${formatRenewalDate()}`;
  const { expiresAt } = status.entitlement;
  if (!expiresAt) return 'No end date';
  return `Until ${new Date(expiresAt).toLocaleDateString('en-GB', { day: 'numeric', month: 'long', year: 'numeric' })}`;
}

export function PlanCard(): ReactElement {
  const status = useBillingStatus();
  const storeAction = useStoreAction();
  const isOnline = useIsOnline();
  const hasPremium = isPremium(status);

  async function restorePurchases(): Promise<void> {
    const outcome = await storeAction.mutateAsync({ kind: 'restore' });
    const tone = outcome === 'activated' ? 'success' : 'info';
    showToast({ message: STORE_OUTCOME_MESSAGES[outcome], tone });
  }

  return (
    <Card variant={hasPremium ? 'featured' : 'plain'}>
      <Row justify="space-between" isWrapping>
        <AppText variant="row">{hasPremium ? 'Premium' : 'Free plan'}</AppText>
        <AppText variant="secondary">{formatPlanPeriod(status)}</AppText>
      </Row>
      {zQuotaKind.options.map((kind) => {
        const remainingQuota = getRemainingQuota(status, kind);
        const limit = status.limits[kind];
        return (
          <LabeledBar
            key={kind}
            label={USAGE_LABELS[kind]}
            valueText={hasPremium ? 'Unlimited' : `${remainingQuota} of ${limit} left`}
            fraction={remainingQuota / Math.max(1, limit)}
          />
        );
      })}
      <Row isWrapping>
        <Button
          label="Restore"
          accessibilityLabel="Restore purchases"
          variant="secondary"
          isSmall
          isLoading={storeAction.isPending}
          isDisabled={!isOnline}
          onPress={restorePurchases}
          style={styles.button}
        />
        {!hasPremium && (
          <Button
            label="Get Premium"
            isSmall
            isDisabled={!isOnline}
            onPress={() => router.navigate('/paywall')}
            style={styles.button}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
