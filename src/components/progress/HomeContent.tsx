import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PracticeTiles } from '@/components/billing/PracticeTiles';
import { AppText } from '@/components/ui/AppText';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column } from '@/components/ui/Stack';
import type { PracticeOverview } from '@/db/progress/overviewRepository';
import { formatRenewalDate, hasExhaustedQuota, isPremium } from '@/domain/billing/quota';
import { INTERVIEW_TYPE_LABELS, INTERVIEWERS } from '@/domain/interview/interviewers';
import { useRecommendations } from '@/hooks/progress/useRecommendations';
import { useBillingStatus } from '@/queries/billing/billingStatus';

import { ActivityRow } from './ActivityRow';
import { FirstPracticeCard } from './FirstPracticeCard';
import { PromptCard } from './PromptCard';
import { RecommendationRow } from './RecommendationRow';

export function HomeContent({ overview }: { overview: PracticeOverview }): ReactElement {
  const { recentActivities, resumableInterview, records } = overview;
  const { recommendations, openPractice } = useRecommendations(records);
  const [recommendation] = recommendations;
  const billingStatus = useBillingStatus();
  const hasActivity = recentActivities.length > 0;
  const isRenewalShown = hasActivity ? hasExhaustedQuota(billingStatus) : !isPremium(billingStatus);

  return (
    <>
      {!hasActivity && <FirstPracticeCard />}
      {resumableInterview && (
        <PromptCard
          overline="In progress"
          title={`${INTERVIEWERS[resumableInterview.type].name} is waiting for you`}
          message={`${INTERVIEW_TYPE_LABELS[resumableInterview.type]} · ${resumableInterview.role}`}
          actionLabel="Resume interview"
          onPress={() => router.navigate(`/interview/${resumableInterview.id}`)}
        />
      )}
      {hasActivity && !resumableInterview && recommendation && (
        <PromptCard
          overline="Recommended for you"
          title={recommendation.title}
          message={recommendation.evidence}
          actionLabel={recommendation.actionLabel}
          onPress={() => openPractice(recommendation)}
        />
      )}
      <PracticeTiles />
      {isRenewalShown && (
        <AppText variant="secondary" isCentered>
          Free practice renews on {formatRenewalDate()}
        </AppText>
      )}
      {resumableInterview && recommendation && (
        <RecommendationRow recommendation={recommendation} onOpen={openPractice} />
      )}
      {hasActivity && (
        <>
          <SectionHeader
            title="Recent"
            action={{ label: 'See all', onPress: () => router.navigate('/history') }}
          />
          <Column gap="sm">
            {recentActivities.map((activity) => (
              <ActivityRow key={activity.id} activity={activity} />
            ))}
          </Column>
        </>
      )}
    </>
  );
}
