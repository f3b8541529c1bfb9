import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { COLORS } from '@/constants/colors';
import type { DesignProblem } from '@/generated';

import { CardHeading } from './CardHeading';

export function ProblemCard({ problem }: { problem: DesignProblem }): ReactElement {
  return (
    <Card>
      <CardHeading title={problem.title} icon="git-network-outline" color={COLORS.interview} />
      <AppText color={COLORS.textSecondary}>{problem.statement}</AppText>
    </Card>
  );
}
