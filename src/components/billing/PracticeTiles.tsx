import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { formatRemainingQuota, getRemainingQuota } from '@/domain/billing/quota';
import { useBillingStatus } from '@/queries/billing/billingStatus';

import { PRACTICE_AREAS } from './practiceAreas';

export function PracticeTiles(): ReactElement {
  const billingStatus = useBillingStatus();

  return (
    <Row gap="sm" align="stretch">
      {PRACTICE_AREAS.map(({ kind, label, icon, color, path }) => {
        const quotaText = formatRemainingQuota(getRemainingQuota(billingStatus, kind));
        return (
          <Touchable
            key={kind}
            aria-label={`${label}, ${quotaText}`}
            onPress={() => router.navigate(path)}
            style={styles.tile}
          >
            <Card style={styles.card}>
              <IconBadge icon={icon} color={color} />
              <Column gap="none">
                <AppText variant="row" numberOfLines={1} adjustsFontSizeToFit>
                  {label}
                </AppText>
                <AppText variant="secondary">{quotaText}</AppText>
              </Column>
            </Card>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  card: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md },
});
