import { router } from 'expo-router';

import type { CvStep } from '@/generated';

export function openCvBuilder(cvId: string, step: CvStep = 'contact'): void {
  router.navigate({ pathname: '/cv/builder/[cvId]', params: { cvId, step } });
}
