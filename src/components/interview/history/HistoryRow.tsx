import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { COLORS } from '@/constants/colors';
import { formatDay } from '@/domain/formatting';
import { INTERVIEW_TYPE_LABELS } from '@/domain/interview/interviewers';
import { type InterviewSummary, MAX_OVERALL_SCORE } from '@/domain/interview/report';
import type { SessionStatus } from '@/domain/interview/session';
import { getScoreColor } from '@/domain/scoreColor';

import { INTERVIEW_TYPE_ICONS } from '../interviewTypeIcons';

type HistoryRowProps = { summary: InterviewSummary; onDelete(): void };

const STATUS_LABELS: Record<SessionStatus, string | null> = {
  in_progress: 'In progress',
  abandoned: 'Ended early',
  failed: 'Not scored yet',
  completed: null,
};

export function HistoryRow({ summary, onDelete }: HistoryRowProps): ReactElement {
  const { id, type, role, status, startedAt, overall } = summary;
  const hasReportScreen = status === 'completed' || status === 'failed';
  const subtitle = [INTERVIEW_TYPE_LABELS[type], formatDay(startedAt), STATUS_LABELS[status]]
    .filter(Boolean)
    .join(' · ');
  const value =
    overall === null
      ? undefined
      : { text: String(overall), color: getScoreColor(overall, MAX_OVERALL_SCORE) };

  return (
    <ListRow
      icon={INTERVIEW_TYPE_ICONS[type]}
      iconColor={COLORS.interview}
      title={role}
      subtitle={subtitle}
      value={value}
      onPress={() =>
        router.navigate(hasReportScreen ? `/interview/${id}/report` : `/interview/${id}`)
      }
      accessory={
        <IconButton
          icon="trash-outline"
          label={`Delete ${role}, ${subtitle}`}
          variant="plain"
          onPress={onDelete}
        />
      }
    />
  );
}
