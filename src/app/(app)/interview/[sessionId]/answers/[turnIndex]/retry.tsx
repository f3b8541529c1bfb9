import type { ReactElement } from 'react';

import { AnswerLoader } from '@/components/interview/answer/AnswerLoader';
import { RetryForm } from '@/components/interview/answer/RetryForm';

export default function RetryScreen(): ReactElement {
  return <AnswerLoader renderScreen={(props) => <RetryForm {...props} />} />;
}
