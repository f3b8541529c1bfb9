import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Column } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { LiveTranscript } from '@/components/voice/TranscriptBubble';
import { COLORS } from '@/constants/colors';
import { formatDuration } from '@/domain/formatting';
import { type CueCard, PREPARATION_SEC } from '@/domain/ielts/speaking/speakingTest';
import type { SpeakingTestFlow } from '@/hooks/ielts/speaking/useSpeakingTest';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';

import { CueCardView } from './CueCardView';

type LongTurnViewProps = { flow: SpeakingTestFlow; cueCard: CueCard; isPreparing: boolean };

function PreparationTimer({ remainingSec }: { remainingSec: number }): ReactElement {
  return (
    <Column align="center">
      <ProgressRing
        fraction={remainingSec / PREPARATION_SEC}
        color={COLORS.ielts}
        size={136}
        accessibilityLabel={`${remainingSec} seconds to prepare`}
      >
        <AppText variant="numberLarge" maxFontSizeMultiplier={1}>
          {formatDuration(remainingSec)}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={1}>
          to prepare
        </AppText>
      </ProgressRing>
    </Column>
  );
}

/** Part 2. The cue card and the notes stay in view during the answer, as in the exam. */
export function LongTurnView({ flow, cueCard, isPreparing }: LongTurnViewProps): ReactElement {
  const { notes, remainingPreparationSec } = flow.state.progress;
  const hasNotes = notes.trim() !== '';
  // A short window has room for the cue card and the notes only.
  const isCompact = !useIsTallWindow();

  if (isPreparing) {
    return (
      <>
        {!isCompact && <PreparationTimer remainingSec={remainingPreparationSec} />}
        <CueCardView cueCard={cueCard} isCompact={isCompact} />
        <TextField
          label="Your notes"
          placeholder="A few key words are enough"
          multiline
          autoCorrect={false}
          value={notes}
          onChangeText={(text) => flow.dispatch({ type: 'notes_changed', notes: text })}
        />
      </>
    );
  }

  return (
    <>
      <CueCardView cueCard={cueCard} isCompact={isCompact || hasNotes} />
      {hasNotes && isCompact && (
        <AppText>
          <AppText color={COLORS.textSecondary}>Your notes: </AppText>
          {notes}
        </AppText>
      )}
      {hasNotes && !isCompact && (
        <Card>
          <Column gap="none">
            <AppText variant="secondary">Your notes</AppText>
            <AppText>{notes}</AppText>
          </Column>
        </Card>
      )}
      {!isCompact && flow.state.phase !== 'no_speech' && (
        <LiveTranscript recorder={flow.recorder} maxHeight={52} />
      )}
    </>
  );
}
