import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';

export function QuestionHeading({ question }: { question: string }): ReactElement {
  return (
    <AppText variant="row" style={styles.question}>
      {question}
    </AppText>
  );
}

const styles = StyleSheet.create({ question: { fontSize: 19, lineHeight: 26 } });
