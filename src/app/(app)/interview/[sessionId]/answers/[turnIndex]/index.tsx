import type { ReactElement } from 'react';

import { AnswerLoader } from '@/components/interview/answer/AnswerLoader';
import { AnswerReview } from '@/components/interview/answer/AnswerReview';

export default function AnswerScreen(): ReactElement {
  return <AnswerLoader renderScreen={(props) => <AnswerReview {...props} />} />;
}
