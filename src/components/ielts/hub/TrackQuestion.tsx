import type { ReactElement } from 'react';

import { PROFILE_OPTIONS } from '@/components/account/profileOptions';
import { Headline } from '@/components/ui/Headline';
import { OptionList } from '@/components/ui/OptionList';
import { Column } from '@/components/ui/Stack';
import type { ProfileFields } from '@/domain/account/profile';

type TrackQuestionProps = { onSelect(track: ProfileFields['ieltsTrack']): void };

export function TrackQuestion({ onSelect }: TrackQuestionProps): ReactElement {
  return (
    <Column gap="xl" justify="center" isFlexible>
      <Headline
        text="Which *test* are you taking?"
        description="Reading and Writing Task 1 differ between the two. You can switch at any time."
      />
      <OptionList
        label="IELTS test"
        options={PROFILE_OPTIONS.ieltsTrack.filter(({ value }) => value !== 'none')}
        value={undefined}
        onChange={onSelect}
      />
    </Column>
  );
}
