import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import type { CvVersionSummary } from '@/domain/cv/cvVersion';
import { CV_TEMPLATES } from '@/domain/cv/print/templates';
import { formatDay } from '@/domain/formatting';

import { CvThumbnail } from './CvThumbnail';

type CvCardProps = { cv: CvVersionSummary; onOpen(): void; onShowActions(): void };

function formatEditDay(date: Date): string {
  return isToday(date) || isYesterday(date) ? formatDay(date).toLowerCase() : formatDay(date);
}

export function CvCard({ cv, onOpen, onShowActions }: CvCardProps): ReactElement {
  const details = `${CV_TEMPLATES[cv.templateId].label} · Edited ${formatEditDay(cv.updatedAt)}`;
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${cv.name}, ${cv.targetRole}, ${details}`}
        onPress={onOpen}
        style={styles.content}
      >
        <CvThumbnail templateId={cv.templateId} />
        <Column gap="none" isFlexible>
          <AppText variant="row">{cv.name}</AppText>
          <AppText>{cv.targetRole}</AppText>
          <AppText variant="secondary">{details}</AppText>
        </Column>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Actions for ${cv.name}`}
        variant="plain"
        onPress={onShowActions}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: SPACING.xs,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    paddingRight: 0,
  },
});
