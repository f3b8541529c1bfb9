import type { ReactElement } from 'react';

import { LegalPage } from '@/components/account/LegalPage';
import { PRIVACY_NOTICE } from '@/content/legal';

export default function PrivacyScreen(): ReactElement {
  return <LegalPage document={PRIVACY_NOTICE} />;
}
