import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { COLORS } from '@/constants/colors';
import type { InterviewSession } from '@/domain/interview/session';
import type { InterviewReport } from '@/generated';

import { CriteriaCard } from './CriteriaCard';
import { DeliverySection } from './DeliverySection';
import { ObservationsCard } from './ObservationsCard';
import { SuggestionCard } from './SuggestionCard';

type ReportSummaryProps = { session: InterviewSession; report: InterviewReport };

export function ReportSummary({ session, report }: ReportSummaryProps): ReactElement {
  return (
    <>
      <CriteriaCard criteria={report.criteria} />
      {session.mode === 'text' && (
        <AppText variant="secondary" isCentered>
          Typed answers are judged on wording alone.
        </AppText>
      )}
      <DeliverySection answers={session.turns} />
      <ObservationsCard
        title="Strengths"
        icon="checkmark-circle"
        color={COLORS.success}
        observations={report.strengths}
        turns={session.turns}
      />
      <ObservationsCard
        title="To improve"
        icon="trending-up"
        color={COLORS.warning}
        observations={report.improvements}
        turns={session.turns}
      />
      <SectionHeader title="Next steps" />
      {report.suggestions.map((suggestion, index) => (
        <SuggestionCard key={index} session={session} suggestion={suggestion} />
      ))}
    </>
  );
}
