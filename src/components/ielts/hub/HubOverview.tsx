import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryFallback } from '@/components/ui/QueryFallback';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Row } from '@/components/ui/Stack';
import { type AttemptSummary, IELTS_MODULES, isScored } from '@/domain/ielts/attempt';
import { calculateModuleEstimates, TARGET_BAND_PREFERENCE } from '@/domain/ielts/estimates';
import type { IeltsTrack } from '@/generated';
import { usePreference } from '@/queries/account/preferences';
import { useAttemptSummaries } from '@/queries/ielts/attempts';

import { AttemptRow } from '../AttemptRow';
import { EstimateCard } from './EstimateCard';
import { ModuleTile } from './ModuleTile';

const MAX_ROW_COUNT = 4;

const TILE_ROWS = [IELTS_MODULES.slice(0, 2), IELTS_MODULES.slice(2)];

type AttemptSectionProps = { title: string; attempts: AttemptSummary[] };

function AttemptSection({ title, attempts }: AttemptSectionProps): ReactElement | null {
  if (attempts.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={title}
        action={{ label: 'See all', onPress: () => router.navigate('/ielts/history') }}
      />
      {attempts.slice(0, MAX_ROW_COUNT).map((attempt) => (
        <AttemptRow key={attempt.id} attempt={attempt} />
      ))}
    </>
  );
}

export function HubOverview({ track }: { track: IeltsTrack }): ReactElement {
  const query = useAttemptSummaries();
  const { value: targetBand } = usePreference(TARGET_BAND_PREFERENCE);
  if (!query.data) return <QueryFallback query={query} skeletonHeights={[138, 130, 130]} />;

  const estimates = calculateModuleEstimates(query.data, track);
  return (
    <>
      <EstimateCard estimates={estimates} targetBand={targetBand} />
      {TILE_ROWS.map((modules) => (
        <Row key={modules.join()} align="stretch">
          {modules.map((module) => (
            <ModuleTile
              key={module}
              module={module}
              estimate={estimates.find((estimate) => estimate.module === module)}
            />
          ))}
        </Row>
      ))}
      <AttemptSection
        title="Continue"
        attempts={query.data.filter((attempt) => !isScored(attempt))}
      />
      <AttemptSection title="Past attempts" attempts={query.data.filter(isScored)} />
    </>
  );
}
