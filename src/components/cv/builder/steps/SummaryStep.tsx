import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BuilderScreen } from '../BuilderScreen';
import { CvTextField } from '../CvTextField';
import { StepIntroduction } from '../StepIntroduction';

export function SummaryStep(): ReactElement {
  return (
    <BuilderScreen>
      <StepIntroduction step="summary" />
      <CvTextField
        path="content/summary"
        label="Your summary"
        placeholder="Who you are and what you offer"
        multiline
        style={styles.input}
      />
    </BuilderScreen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 180 } });
