import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { AnalysisRow } from '@/components/cv/analysis/AnalysisRow';
import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { LIST_CONTENT_STYLE, Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { COLORS } from '@/constants/colors';
import { useCvAnalysisSummaries } from '@/queries/cv/analysis/analyses';

export default function CvAnalysisHistoryScreen(): ReactElement {
  const query = useCvAnalysisSummaries();
  const emptyState = (
    <MessageState
      icon="scan-outline"
      color={COLORS.cv}
      title="No checks yet"
      message="Each CV that you check appears here, with its score and what to fix."
    >
      <Button label="Check a CV" onPress={() => router.dismissTo('/cv/analysis')} />
    </MessageState>
  );

  return (
    <Screen header={<ScreenHeader title="Past checks" />} isScrollable={false}>
      <FlatList
        data={query.data}
        renderItem={({ item }) => <AnalysisRow analysis={item} />}
        ListEmptyComponent={
          query.data ? emptyState : <QueryFallback query={query} skeletonHeights={[68, 68, 68]} />
        }
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </Screen>
  );
}
