import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS } from '@/constants/colors';

export function CheckCvCard(): ReactElement {
  return (
    <Touchable aria-label="Check an existing CV" onPress={() => router.navigate('/cv/analysis')}>
      <Card variant="featured">
        <Row>
          <IconBadge icon="cloud-upload-outline" color={COLORS.brandText} />
          <Column gap="none" isFlexible>
            <AppText variant="row">Check an existing CV</AppText>
            <AppText variant="secondary">Upload a PDF to see its score</AppText>
          </Column>
          <Icon name="chevron-forward" />
        </Row>
      </Card>
    </Touchable>
  );
}
