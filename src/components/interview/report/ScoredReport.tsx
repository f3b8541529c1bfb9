import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { InterviewOutcome } from '@/domain/interview/report';
import type { InterviewReport } from '@/generated';

import { ReportAnswers } from './ReportAnswers';
import { ReportHeadline } from './ReportHeadline';
import { ReportSummary } from './ReportSummary';

type ScoredReportProps = InterviewOutcome & { report: InterviewReport };

const SECTION_OPTIONS = [
  { value: 'summary', label: 'Summary' },
  { value: 'answers', label: 'Answers' },
];

export function ScoredReport({
  session,
  report,
  previousOverall,
}: ScoredReportProps): ReactElement {
  const [section, setSection] = useState('summary');

  return (
    <Screen
      header={<ScreenHeader title="Your report" />}
      footer={
        <Button
          label="Practise again"
          trailingIcon="refresh"
          onPress={() => router.navigate(`/interview/setup?fromSessionId=${session.id}`)}
        />
      }
    >
      <ReportHeadline
        session={session}
        overall={report.overall}
        previousOverall={previousOverall}
      />
      <SegmentedControl
        label="Report section"
        options={SECTION_OPTIONS}
        value={section}
        onChange={setSection}
      />
      {section === 'summary' ? (
        <ReportSummary session={session} report={report} />
      ) : (
        <ReportAnswers session={session} />
      )}
    </Screen>
  );
}
