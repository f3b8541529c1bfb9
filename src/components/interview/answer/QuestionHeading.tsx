import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Stack';
import { findMainTurn, type SessionAndTurn } from '@/domain/interview/answerFeedback';

export function QuestionHeading({ target }: { target: SessionAndTurn }): ReactElement {
  const mainTurn = findMainTurn(target);

  return (
    <Column gap="xs">
      {mainTurn && <AppText variant="secondary">After “{mainTurn.question}”</AppText>}
      <AppText variant="row" style={styles.question}>
        {target.turn.question}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ question: { fontSize: 19, lineHeight: 26 } });
