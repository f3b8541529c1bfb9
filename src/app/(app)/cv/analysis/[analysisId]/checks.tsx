import type { ReactElement } from 'react';

import { CheckList } from '@/components/cv/analysis/CheckList';
import { ResultSubscreen } from '@/components/cv/analysis/ResultSubscreen';

export default function CvChecksScreen(): ReactElement {
  return (
    <ResultSubscreen
      title="How we scored it"
      renderResult={(result) => <CheckList result={result} />}
    />
  );
}
