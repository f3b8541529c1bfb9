import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useEffect } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import type { SetAttempt } from '@/domain/ielts/comprehension/setAttempt';
import type { ListeningSet } from '@/domain/ielts/questionSet';
import { useScriptPlayer } from '@/hooks/ielts/comprehension/useScriptPlayer';
import { useSetDraft } from '@/hooks/ielts/comprehension/useSetDraft';

import { AttemptHeader } from '../AttemptHeader';
import { QuestionList } from './QuestionList';
import { ScriptPlayerCard } from './ScriptPlayerCard';
import { SubmitAnswersButton } from './SubmitAnswersButton';

export function ListeningDraft({
  attempt,
  set,
}: {
  attempt: SetAttempt;
  set: ListeningSet;
}): ReactElement {
  const draft = useSetDraft(attempt, 'listening', set.questions);
  const player = useScriptPlayer(set, attempt.progress.lineIndex);
  const { saveProgress } = draft;
  // A locked screen would pause the recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(
    () =>
      player.store.subscribe(({ lineIndex }, previousState) => {
        if (lineIndex !== previousState.lineIndex) saveProgress({ lineIndex });
      }),
    [player, saveProgress],
  );

  const header = (
    <>
      <AttemptHeader attempt={attempt}>
        <Chip label={`Part ${set.part}`} />
      </AttemptHeader>
      <ScriptPlayerCard player={player} set={set} />
    </>
  );

  // The button scrolls with the questions: a footer would leave no room above the keyboard.
  return (
    <Screen header={header}>
      <Column gap="xl">
        <Column gap="xs">
          <AppText variant="section" role="heading">
            {set.title}
          </AppText>
          <AppText color={COLORS.textSecondary}>{set.introduction}</AppText>
        </Column>
        <QuestionList questions={set.questions} draft={draft} />
        <SubmitAnswersButton draft={draft} />
      </Column>
    </Screen>
  );
}
