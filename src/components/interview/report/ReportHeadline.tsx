import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { Column, Row } from '@/components/ui/Stack';
import { formatCount, formatDay } from '@/domain/formatting';
import { INTERVIEW_TYPE_LABELS } from '@/domain/interview/interviewers';
import { getReportHeadline, MAX_OVERALL_SCORE } from '@/domain/interview/report';
import { countMainQuestions, type InterviewSession } from '@/domain/interview/session';
import { getScoreColor } from '@/domain/scoreColor';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { ScoreChangeChip } from './ScoreChangeChip';

type ReportHeadlineProps = {
  session: InterviewSession;
  overall: number;
  previousOverall: number | null;
};

export function ReportHeadline({
  session,
  overall,
  previousOverall,
}: ReportHeadlineProps): ReactElement {
  const headline = getReportHeadline(overall);
  const questionCountText = formatCount(countMainQuestions(session.turns), 'question');
  useAnnouncement(`${headline}: ${overall} out of ${MAX_OVERALL_SCORE}`);

  return (
    <Row gap="lg">
      <ScoreRing
        score={overall}
        maxScore={MAX_OVERALL_SCORE}
        caption={`out of ${MAX_OVERALL_SCORE}`}
        color={getScoreColor(overall, MAX_OVERALL_SCORE)}
        size={128}
      />
      <Column gap="xs" align="flex-start" isFlexible>
        <AppText variant="section" role="heading">
          {headline}
        </AppText>
        <AppText variant="secondary">
          {`${INTERVIEW_TYPE_LABELS[session.type]} · ${session.role}\n`}
          {`${questionCountText} · ${formatDay(session.startedAt)}`}
        </AppText>
        {previousOverall !== null && (
          <ScoreChangeChip change={overall - previousOverall} baseline="last time" />
        )}
      </Column>
    </Row>
  );
}
