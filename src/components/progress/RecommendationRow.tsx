import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import type { Recommendation } from '@/domain/progress/recommendation';

import { AREA_BADGES } from './areaBadges';

type RecommendationRowProps = {
  recommendation: Recommendation;
  onOpen(recommendation: Recommendation): Promise<void>;
};

export function RecommendationRow({
  recommendation,
  onOpen,
}: RecommendationRowProps): ReactElement {
  return (
    <ListRow
      {...AREA_BADGES[recommendation.area]}
      title={recommendation.title}
      subtitle={recommendation.evidence}
      onPress={() => onOpen(recommendation)}
    />
  );
}
