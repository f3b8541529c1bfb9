import { type ReactElement, useState } from 'react';

import { CheckCvCard } from '@/components/cv/CheckCvCard';
import { CvActionsSheet } from '@/components/cv/CvActionsSheet';
import { CvCard } from '@/components/cv/CvCard';
import { NewCvSheet } from '@/components/cv/NewCvSheet';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { MessageState } from '@/components/ui/MessageState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { COLORS } from '@/constants/colors';
import {
  CV_LIMIT_MESSAGE,
  type CvVersionSummary,
  MAX_CV_VERSION_COUNT,
} from '@/domain/cv/cvVersion';
import { openCvBuilder } from '@/hooks/cv/openCvBuilder';
import { useCvVersions } from '@/queries/cv/cvVersions';

export default function CvListScreen(): ReactElement {
  const query = useCvVersions();
  const [isCreating, setIsCreating] = useState(false);
  const [selectedCv, setSelectedCv] = useState<CvVersionSummary | null>(null);
  const versions = query.data ?? [];
  const names = versions.map((cv) => cv.name);
  const isAtLimit = versions.length >= MAX_CV_VERSION_COUNT;

  const header = (
    <TabHeader title="Your CVs">
      <IconButton
        icon="add"
        label="New CV"
        variant="primary"
        isDisabled={isAtLimit || !query.data}
        onPress={() => setIsCreating(true)}
      />
    </TabHeader>
  );

  return (
    <Screen isTab header={header}>
      <CheckCvCard />
      {isAtLimit && <Banner tone="warning" message={CV_LIMIT_MESSAGE} />}
      {!query.data && <QueryFallback query={query} skeletonHeights={[126, 126, 126]} />}
      {query.data?.length === 0 && (
        <MessageState
          icon="document-text-outline"
          color={COLORS.cv}
          title="Create your first CV"
          message="Write it step by step with our help, then export a PDF."
        >
          <Button
            label="Create a CV"
            trailingIcon="arrow-forward"
            onPress={() => setIsCreating(true)}
          />
        </MessageState>
      )}
      {versions.map((cv) => (
        <CvCard
          key={cv.id}
          cv={cv}
          onOpen={() => openCvBuilder(cv.id)}
          onShowActions={() => setSelectedCv(cv)}
        />
      ))}
      {versions.length > 0 && (
        <AppText variant="secondary" isCentered>
          {`${versions.length} of ${MAX_CV_VERSION_COUNT} versions`}
        </AppText>
      )}
      <NewCvSheet isOpen={isCreating} takenNames={names} onClose={() => setIsCreating(false)} />
      {selectedCv && (
        <CvActionsSheet cv={selectedCv} allNames={names} onClose={() => setSelectedCv(null)} />
      )}
    </Screen>
  );
}
