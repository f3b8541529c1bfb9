import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { HighlightedText } from '@/components/ui/HighlightedText';
import { Row } from '@/components/ui/Stack';
import { RecordingPlayer } from '@/components/voice/RecordingPlayer';
import { COLORS } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import {
  type Answer,
  findAnswerHighlights,
  type HighlightKind,
} from '@/domain/interview/answerFeedback';
import type { AnswerFeedback } from '@/generated';

type AnswerCardProps = { answer: Answer; feedback?: AnswerFeedback };

const HIGHLIGHT_STYLES: Record<HighlightKind, { label: string; color: string }> = {
  evidence: { label: 'Covers a point', color: COLORS.success },
  error: { label: 'Not correct', color: COLORS.danger },
  filler: { label: 'Filler', color: COLORS.warning },
};

const MARK_ALPHA_HEX = '45';

function buildMarkStyle(kind: HighlightKind): TextStyle {
  return { backgroundColor: `${HIGHLIGHT_STYLES[kind].color}${MARK_ALPHA_HEX}`, borderRadius: 4 };
}

export function AnswerCard({ answer, feedback }: AnswerCardProps): ReactElement {
  const highlights = findAnswerHighlights(answer, feedback);
  const legendEntries = [...new Set(highlights.map(({ kind }) => HIGHLIGHT_STYLES[kind]))];

  return (
    <Card>
      {answer.recordingId ? (
        <RecordingPlayer recordingId={answer.recordingId} />
      ) : (
        <AppText variant="overline" color={COLORS.textSecondary}>
          You wrote
        </AppText>
      )}
      <HighlightedText
        variant="reading"
        text={answer.answerText}
        highlights={highlights.map(({ kind, ...range }) => ({
          ...range,
          style: buildMarkStyle(kind),
        }))}
      />
      {legendEntries.length > 0 && (
        <Row gap="lg" isWrapping>
          {legendEntries.map(({ label, color }) => (
            <Row key={label} gap="xs">
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <AppText variant="caption">{label}</AppText>
            </Row>
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ swatch: { width: 8, height: 8, borderRadius: RADII.pill } });
