import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { buildChoices } from '@/components/ui/choice';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { COLORS } from '@/constants/colors';
import { getOpenTurn } from '@/domain/interview/interviewState';

import { useJoinedInterview } from './SessionContext';

const MODE_OPTIONS = buildChoices({ automatic: 'Hands-free', manual: 'Tap to finish' });

export function CallOptions(): ReactElement {
  const { state, controller, turnDetection, openSheet, closeSheet } = useJoinedInterview();
  const hasOpenTurn = !!getOpenTurn(state);

  function restartAnswer(): void {
    controller.call.restartAnswer();
    closeSheet();
  }

  function skipQuestion(): void {
    if (controller.hasUnsentAnswer()) return openSheet({ kind: 'skip' });
    controller.dispatch({ type: 'question_skipped' });
    closeSheet();
  }

  return (
    <>
      <ListRow
        icon="chatbubbles-outline"
        iconColor={COLORS.interview}
        title="Transcript"
        subtitle="Read back, or correct a word"
        isDisabled={state.session.turns.length === 0}
        onPress={() => openSheet({ kind: 'transcript' })}
      />
      <ListRow
        icon="refresh"
        iconColor={COLORS.interview}
        title="Start this answer again"
        subtitle="Clears what you have said so far"
        isDisabled={!hasOpenTurn}
        onPress={restartAnswer}
      />
      <ListRow
        icon="play-skip-forward-outline"
        iconColor={COLORS.interview}
        title="Skip this question"
        subtitle="It won't count as an answer"
        isDisabled={!hasOpenTurn}
        onPress={skipQuestion}
      />
      <AppText variant="overline" color={COLORS.textSecondary}>
        How your answers end
      </AppText>
      <SegmentedControl
        label="How your answers end"
        options={MODE_OPTIONS}
        value={turnDetection.mode}
        onChange={turnDetection.setMode}
      />
    </>
  );
}
