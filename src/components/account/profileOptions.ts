import { buildChoices } from '@/components/ui/choice';
import type { DescribedChoice } from '@/components/ui/OptionList';
import { LEVEL_LABELS, STAGE_LABELS, TRACK_LABELS } from '@/domain/account/profile';

type OptionDetails = Pick<DescribedChoice<string>, 'description' | 'icon'>;

function buildOptions<Value extends string>(
  labels: Record<Value, string>,
  details: Record<Value, OptionDetails>,
): DescribedChoice<Value>[] {
  return buildChoices(labels).map((choice) => ({ ...choice, ...details[choice.value] }));
}

export const PROFILE_OPTIONS = {
  stage: buildOptions(STAGE_LABELS, {
    student: { description: 'Preparing for my first role', icon: 'school-outline' },
    job_seeker: { description: 'Applying and interviewing now', icon: 'search-outline' },
    professional: { description: 'Planning my next move', icon: 'briefcase-outline' },
  }),
  level: buildOptions(LEVEL_LABELS, {
    entry: { description: 'Studying, or up to 2 years', icon: 'leaf-outline' },
    mid: { description: 'I own my work end to end', icon: 'trending-up-outline' },
    senior: { description: 'I decide, and guide others', icon: 'ribbon-outline' },
    lead: { description: 'I set direction for a team', icon: 'people-outline' },
  }),
  ieltsTrack: buildOptions(TRACK_LABELS, {
    academic: { description: 'For university or a profession', icon: 'library-outline' },
    general: { description: 'For work or moving abroad', icon: 'earth-outline' },
    none: { description: 'You can change this later', icon: 'remove-circle-outline' },
  }),
};
