import type { ReactElement } from 'react';

import { HubOverview } from '@/components/ielts/hub/HubOverview';
import { TargetBandButton } from '@/components/ielts/hub/TargetBandButton';
import { TrackQuestion } from '@/components/ielts/hub/TrackQuestion';
import { AppText } from '@/components/ui/AppText';
import { buildChoices } from '@/components/ui/choice';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { COLORS } from '@/constants/colors';
import { type ProfileFields, TRACK_LABELS } from '@/domain/account/profile';
import { useProfile, useSaveProfile } from '@/queries/account/profile';

const TRACK_CHOICES = buildChoices({
  academic: TRACK_LABELS.academic,
  general: TRACK_LABELS.general,
});

export default function IeltsHubScreen(): ReactElement {
  const profile = useProfile();
  const profileSave = useSaveProfile();
  const track = profile.ieltsTrack;
  const saveTrack = (ieltsTrack: ProfileFields['ieltsTrack']): void =>
    profileSave.mutate({ ...profile, ieltsTrack });

  return (
    <Screen
      isTab
      header={<TabHeader title="IELTS">{track !== 'none' && <TargetBandButton />}</TabHeader>}
    >
      {track === 'none' ? (
        <TrackQuestion onSelect={saveTrack} />
      ) : (
        <>
          <SegmentedControl
            label="IELTS test"
            options={TRACK_CHOICES}
            value={track}
            onChange={saveTrack}
          />
          <HubOverview track={track} />
        </>
      )}
      <AppText variant="caption" color={COLORS.textMuted} isCentered>
        Aplomb is not affiliated with or endorsed by IELTS. The material is AI-written, and bands
        are estimates.
      </AppText>
    </Screen>
  );
}
