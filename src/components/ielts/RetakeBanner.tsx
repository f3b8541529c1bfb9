import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';

export function RetakeBanner(): ReactElement {
  return <Banner icon="repeat" message="This is a retake, so your estimate stays the same." />;
}
