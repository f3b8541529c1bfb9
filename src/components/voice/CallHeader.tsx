import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { StepProgress } from '@/components/ui/StepProgress';

type CallHeaderProps = {
  title: string;
  subtitle: string;
  stepNumber: number;
  stepCount: number;
  onEnd(): void;
  /** Controls shown before the End button. */
  children?: ReactNode;
};

export function CallHeader({
  title,
  subtitle,
  stepNumber,
  stepCount,
  onEnd,
  children,
}: CallHeaderProps): ReactElement {
  return (
    <Column>
      <Row gap="sm">
        <Column gap="none" isFlexible>
          <AppText variant="row" role="heading">
            {title}
          </AppText>
          <AppText variant="secondary">{subtitle}</AppText>
        </Column>
        {children}
        <Button label="End" variant="danger" isSmall onPress={onEnd} />
      </Row>
      <StepProgress stepNumber={stepNumber} stepCount={stepCount} />
    </Column>
  );
}
