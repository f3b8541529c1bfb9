import type { Href } from 'expo-router';

import type { TurnKey } from '@/domain/interview/answerFeedback';

export function getReportHref(sessionId: string): Href {
  return `/interview/${sessionId}/report`;
}

export function getAnswerHref({ sessionId, turnIndex }: TurnKey): Href {
  return `/interview/${sessionId}/answers/${turnIndex}`;
}

export function getRetryHref(turnKey: TurnKey): Href {
  return `${getAnswerHref(turnKey)}/retry`;
}

export function getComparisonHref(turnKey: TurnKey, retryNumber: number): Href {
  return `${getAnswerHref(turnKey)}/comparison?retryNumber=${retryNumber}`;
}
