import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { COLORS } from '@/constants/colors';
import { INTERVIEW_TYPE_LABELS } from '@/domain/interview/interviewers';
import {
  type Activity,
  getActivityPath,
  getActivityScore,
  getActivitySubtitle,
} from '@/domain/progress/activity';
import { useIsOnline } from '@/hooks/useIsOnline';

import { INTERVIEW_TYPE_ICONS } from '../interviewTypeIcons';

export type InterviewActivity = Extract<Activity, { area: 'interview' }>;

type HistoryRowProps = { interview: InterviewActivity; onDelete(): void };

export function HistoryRow({ interview, onDelete }: HistoryRowProps): ReactElement {
  const title = INTERVIEW_TYPE_LABELS[interview.kind];
  const isOnline = useIsOnline();
  const subtitle = getActivitySubtitle(interview, isOnline);

  return (
    <ListRow
      icon={INTERVIEW_TYPE_ICONS[interview.kind]}
      iconColor={COLORS.interview}
      title={title}
      subtitle={subtitle}
      value={getActivityScore(interview)}
      onPress={() => router.navigate(getActivityPath(interview))}
      accessory={
        <IconButton
          icon="trash-outline"
          label={`Delete ${title}, ${subtitle}`}
          variant="plain"
          onPress={onDelete}
        />
      }
    />
  );
}
