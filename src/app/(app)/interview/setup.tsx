import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SetupForm, SetupHeader } from '@/components/interview/setup/SetupForm';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { buildSetupDefaults, type SetupParams } from '@/domain/interview/setupForm';
import { useProfile } from '@/queries/account/profile';
import { useCvVersions } from '@/queries/cv/cvVersions';
import { useSession } from '@/queries/interview/sessions';

export default function InterviewSetupScreen(): ReactElement {
  const params = useLocalSearchParams<SetupParams>();
  const profile = useProfile();
  const sessionQuery = useSession(params.fromSessionId);
  const cvsQuery = useCvVersions();

  if (sessionQuery.isPending || cvsQuery.isPending) {
    return (
      <Screen header={<SetupHeader />}>
        <Skeleton heights={[180, 62, 62, 44, 46, 62]} />
      </Screen>
    );
  }

  const defaultValues = buildSetupDefaults({
    profile,
    params,
    previousSession: sessionQuery.data ?? null,
    cvs: cvsQuery.data ?? [],
  });
  return <SetupForm key={JSON.stringify(params)} defaultValues={defaultValues} />;
}
