import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { type IeltsModule, MODULE_LABELS } from '@/domain/ielts/attempt';
import { formatBand, getBandColor } from '@/domain/ielts/bands';
import type { ModuleEstimate } from '@/domain/ielts/estimates';

import { MODULE_ICONS } from '../moduleIcons';

const MODULE_LENGTHS: Record<IeltsModule, string> = {
  speaking: '11–14 min',
  writing: '20 or 40 min',
  reading: '10 questions',
  listening: '10 questions',
};

type ModuleTileProps = { module: IeltsModule; estimate?: ModuleEstimate };

function getSubtitle({ module, estimate }: ModuleTileProps): string {
  if (!estimate || estimate.combinedBand === null) return MODULE_LENGTHS[module];
  const basis = module === 'writing' ? 'Both tasks' : 'Last four sets';
  return `${basis}: ${formatBand(estimate.combinedBand)}`;
}

export function ModuleTile({ module, estimate }: ModuleTileProps): ReactElement {
  const subtitle = getSubtitle({ module, estimate });
  const bandLabel = estimate ? `estimated band ${formatBand(estimate.latestBand)}` : 'no band yet';

  return (
    <Touchable
      aria-label={`${MODULE_LABELS[module]}, ${bandLabel}, ${subtitle}`}
      onPress={() => router.navigate(`/ielts/${module}`)}
      style={styles.tile}
    >
      <Card style={styles.card}>
        <Row gap="xs" justify="space-between" style={styles.topRow}>
          <IconBadge icon={MODULE_ICONS[module]} color={COLORS.ielts} />
          {estimate ? (
            <Column gap="none" align="flex-end">
              <AppText
                variant="title"
                color={getBandColor(estimate.latestBand)}
                maxFontSizeMultiplier={1.2}
              >
                {formatBand(estimate.latestBand)}
              </AppText>
              <AppText variant="caption" maxFontSizeMultiplier={1.2}>
                Estimated
              </AppText>
            </Column>
          ) : (
            <Icon name="chevron-forward" size={18} color={COLORS.textMuted} />
          )}
        </Row>
        <Column gap="none">
          <AppText variant="row">{MODULE_LABELS[module]}</AppText>
          <AppText variant="secondary">{subtitle}</AppText>
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  card: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.sm, paddingTop: SPACING.md },
  topRow: { minHeight: 52 },
});
