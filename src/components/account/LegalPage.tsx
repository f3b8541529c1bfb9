import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { COLORS } from '@/constants/colors';
import type { LegalDocument } from '@/content/legal';

export function LegalPage({ document }: { document: LegalDocument }): ReactElement {
  return (
    <Screen header={<ScreenHeader title={document.title} />}>
      <AppText variant="reading">{document.introduction}</AppText>
      {document.sections.map(({ heading, paragraphs }) => (
        <Card key={heading}>
          <AppText variant="row" role="heading">
            {heading}
          </AppText>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} color={COLORS.textSecondary}>
              {paragraph}
            </AppText>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
