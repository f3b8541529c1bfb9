import { router } from 'expo-router';

export function openCvAnalysis(analysisId: string): void {
  router.navigate({ pathname: '/cv/analysis/[analysisId]', params: { analysisId } });
}
