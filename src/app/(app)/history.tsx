import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import { ActivityRow } from '@/components/progress/ActivityRow';
import { Button } from '@/components/ui/Button';
import { buildChoices } from '@/components/ui/choice';
import { MessageState } from '@/components/ui/MessageState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { LIST_CONTENT_STYLE, Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ActivityArea } from '@/domain/progress/activity';
import { useActivityHistory } from '@/queries/progress/progress';

type HistoryFilter = ActivityArea | 'all';

const FILTER_CHOICES = buildChoices<HistoryFilter>({
  all: 'All',
  interview: 'Interview',
  ielts: 'IELTS',
  cv: 'CV',
});

export default function HistoryScreen(): ReactElement {
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const historyQuery = useActivityHistory(filter === 'all' ? undefined : filter);

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <ScreenHeader title="History" />
          <SegmentedControl
            label="Show"
            options={FILTER_CHOICES}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      <FlatList
        data={historyQuery.data}
        keyExtractor={(activity) => activity.id}
        renderItem={({ item }) => <ActivityRow activity={item} />}
        onEndReached={() => historyQuery.fetchNextPage({ cancelRefetch: false })}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListEmptyComponent={
          historyQuery.isSuccess ? (
            <MessageState
              icon="time-outline"
              title="Nothing here yet"
              message="Each practice is listed here with its result, ready to open again."
            >
              <Button label="Choose a practice" onPress={() => router.dismissTo('/')} />
            </MessageState>
          ) : (
            <QueryFallback query={historyQuery} skeletonHeights={[62, 62, 62]} />
          )
        }
      />
    </Screen>
  );
}
