import { router, useIsFocused } from 'expo-router';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { type SetupFields, setupFormSchema } from '@/domain/interview/setupForm';
import { createFormResolver } from '@/hooks/createFormResolver';
import { useProfile } from '@/queries/account/profile';
import { useCreateSession } from '@/queries/interview/sessions';
import { useMicrophonePermission } from '@/queries/voice/microphonePermission';

import { useQuotaGate } from '../billing/useQuotaGate';

type InterviewSetup = {
  form: UseFormReturn<SetupFields>;
  isStarting: boolean;
  hasUnsavedJobDescription: boolean;
  startInterview(fields: SetupFields): Promise<void>;
};

export function useInterviewSetup(defaultValues: SetupFields): InterviewSetup {
  const { stage } = useProfile();
  const { ensureQuota } = useQuotaGate('interviews');
  const { requestPermission } = useMicrophonePermission();
  const createSession = useCreateSession();
  // "Not now" on the join screen deletes the session, and with it the stored job description.
  const isSessionOpen = !useIsFocused() && createSession.isSuccess;
  const form = useForm<SetupFields>({
    resolver: createFormResolver(setupFormSchema),
    mode: 'onChange',
    defaultValues,
  });

  async function startInterview(fields: SetupFields): Promise<void> {
    if (!(await ensureQuota())) return;
    // A refusal does not stop the interview: the session screen falls back to text.
    if (fields.mode === 'voice') await requestPermission();
    createSession.mutate(
      { ...fields, stage },
      { onSuccess: (sessionId) => router.navigate(`/interview/${sessionId}`) },
    );
  }

  return {
    form,
    isStarting: form.formState.isSubmitting || createSession.isPending,
    hasUnsavedJobDescription: !!form.formState.dirtyFields.jobDescription && !isSessionOpen,
    startInterview,
  };
}
