import { router } from 'expo-router';

import { LISTENING_SETS } from '@/content/ielts/listening';
import { READING_SETS } from '@/content/ielts/reading';
import { buildSetAttempt } from '@/domain/ielts/comprehension/setAttempt';
import { TARGET_BAND_PREFERENCE } from '@/domain/ielts/estimates';
import { buildRecommendations } from '@/domain/progress/buildRecommendations';
import type { PracticeRecords, Recommendation } from '@/domain/progress/recommendation';
import { usePreference } from '@/queries/account/preferences';
import { useProfile } from '@/queries/account/profile';

import { useAttemptLauncher } from '../ielts/useAttemptLauncher';
import { useIeltsTrack } from '../ielts/useIeltsTrack';

type Recommendations = {
  recommendations: Recommendation[];
  openPractice(recommendation: Recommendation): Promise<void>;
};

export function useRecommendations(records: PracticeRecords): Recommendations {
  const { ieltsTrack } = useProfile();
  const { value: targetBand } = usePreference(TARGET_BAND_PREFERENCE);
  const track = useIeltsTrack();
  const { launchAttempt } = useAttemptLauncher();

  async function openPractice({ practice }: Recommendation): Promise<void> {
    if (practice.kind === 'route') return router.navigate(practice.path);

    const { module, questionType } = practice;
    const sets =
      module === 'listening' ? LISTENING_SETS : READING_SETS.filter((set) => set.track === track);
    const newSet = sets.find(
      ({ id, questions }) =>
        questions.some((question) => question.type === questionType) &&
        records.firstAttempts.every((attempt) => attempt.materialId !== id),
    );
    if (newSet) await launchAttempt(buildSetAttempt(newSet, module, track));
    else router.navigate(`/ielts/${module}`);
  }

  return {
    recommendations: buildRecommendations(records, { ieltsTrack, targetBand }),
    openPractice,
  };
}
