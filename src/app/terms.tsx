import type { ReactElement } from 'react';

import { LegalPage } from '@/components/account/LegalPage';
import { TERMS_OF_USE } from '@/content/legal';

export default function TermsScreen(): ReactElement {
  return <LegalPage document={TERMS_OF_USE} />;
}
