import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BuilderScreen } from '../BuilderScreen';
import { CvTextField } from '../CvTextField';

export function SummaryStep({ introduction }: { introduction: ReactElement }): ReactElement {
  return (
    <BuilderScreen>
      {introduction}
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
