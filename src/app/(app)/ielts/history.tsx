import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { AttemptRow } from '@/components/ielts/AttemptRow';
import { DeleteAttemptButton } from '@/components/ielts/DeleteAttemptButton';
import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { LIST_CONTENT_STYLE, Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { COLORS } from '@/constants/colors';
import { navigateBack } from '@/hooks/navigateBack';
import { useAttemptSummaries } from '@/queries/ielts/attempts';

export default function IeltsHistoryScreen(): ReactElement {
  const query = useAttemptSummaries();

  const emptyState = query.data ? (
    <MessageState
      icon="school-outline"
      color={COLORS.ielts}
      title="No attempts yet"
      message="Your drafts and results from all four modules will appear here."
    >
      <Button label="Go back" onPress={navigateBack} />
    </MessageState>
  ) : (
    <QueryFallback query={query} skeletonHeights={[62, 62, 62, 62]} />
  );

  return (
    <Screen header={<ScreenHeader title="Your attempts" />} isScrollable={false}>
      <FlatList
        data={query.data}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListEmptyComponent={emptyState}
        renderItem={({ item }) => (
          <AttemptRow attempt={item} accessory={<DeleteAttemptButton attempt={item} />} />
        )}
      />
    </Screen>
  );
}
