import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Headline } from '@/components/ui/Headline';
import { IconBadge } from '@/components/ui/IconBadge';
import { Logo } from '@/components/ui/Logo';
import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/layout';
import { formatRenewalDate, QUOTA_UNIT_NAMES } from '@/domain/billing/quota';
import { formatCount } from '@/domain/formatting';
import type { QuotaKind } from '@/generated';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import { useBillingStatus } from '@/queries/billing/billingStatus';

import { PRACTICE_AREAS } from './practiceAreas';

export function PremiumBenefits({ exhaustedKind }: { exhaustedKind?: QuotaKind }): ReactElement {
  const { limits } = useBillingStatus();
  const isTall = useIsTallWindow();
  const usedUnits =
    exhaustedKind && formatCount(limits[exhaustedKind], `free ${QUOTA_UNIT_NAMES[exhaustedKind]}`);
  const description = usedUnits
    ? `You've used your ${usedUnits}.\nThey renew on ${formatRenewalDate()}.`
    : 'Practise as much as you need, whenever you need to.';

  return (
    <Column align="center">
      {isTall && <Logo size={56} />}
      <Headline text="Keep the *momentum*" description={description} isCentered />
      <Column gap={isTall ? 'sm' : 'xs'} style={isTall && styles.spaciousList}>
        {PRACTICE_AREAS.map(({ kind, icon, color }) => (
          <Row key={kind}>
            <IconBadge icon={icon} color={color} size={isTall ? 42 : 28} />
            <AppText
              variant="row"
              style={styles.benefit}
            >{`Unlimited ${QUOTA_UNIT_NAMES[kind]}s`}</AppText>
          </Row>
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  benefit: { flexShrink: 1 },
  spaciousList: { marginVertical: SPACING.sm },
});
