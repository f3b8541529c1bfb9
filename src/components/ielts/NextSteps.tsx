import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Row } from '@/components/ui/Stack';
import { COLORS, getTint } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import type { IeltsEvaluation } from '@/generated';

import { BandBar } from './BandBar';

/** What would reach the next band, then the reason for each criterion's band. */
export function NextSteps({
  feedback,
  criteria,
}: Pick<IeltsEvaluation, 'feedback' | 'criteria'>): ReactElement {
  return (
    <>
      <Card>
        {feedback.map((step, index) => (
          <Row key={index} align="flex-start">
            <View style={styles.stepNumber}>
              <AppText variant="buttonSmall" color={COLORS.ielts} maxFontSizeMultiplier={1.2}>
                {index + 1}
              </AppText>
            </View>
            <AppText style={styles.stepText}>{step}</AppText>
          </Row>
        ))}
      </Card>
      <SectionHeader title="Why these bands" />
      {criteria.map(({ name, band, comment }) => (
        <Card key={name}>
          <BandBar label={name} band={band} comment={comment} />
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  stepNumber: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: getTint(COLORS.ielts),
  },
  stepText: { flex: 1 },
});
