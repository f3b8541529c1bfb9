import type { ReactElement } from 'react';

import { ParsedCvView } from '@/components/cv/analysis/ParsedCvView';
import { ResultSubscreen } from '@/components/cv/analysis/ResultSubscreen';

export default function ParsedCvScreen(): ReactElement {
  return (
    <ResultSubscreen
      title="What an ATS reads"
      renderResult={(result) => <ParsedCvView result={result} />}
    />
  );
}
