import { router } from 'expo-router';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { emailFormSchema } from '@/domain/account/signIn';
import { getErrorMessage, getFailureCode } from '@/domain/errors';
import { createFormResolver } from '@/hooks/createFormResolver';

import { useRequestSignInCode } from './useSignIn';

type EmailForm = {
  control: Control<{ email: string }>;
  submitEmail(): Promise<void>;
  isSending: boolean;
  errorMessage?: string;
};

export function useEmailForm(): EmailForm {
  const form = useForm({
    resolver: createFormResolver(emailFormSchema),
    defaultValues: { email: '' },
  });
  const codeRequest = useRequestSignInCode();
  const [lastSentEmail, setLastSentEmail] = useState<string>();

  function openCodeScreen(email: string): void {
    setLastSentEmail(email);
    codeRequest.reset();
    router.navigate({ pathname: '/sign-in/code', params: { email } });
  }

  function sendCode({ email }: { email: string }): void {
    // The keyboard's send key stays active while the button shows its spinner.
    if (codeRequest.isPending) return;
    codeRequest.mutate(email, {
      onSuccess: () => openCodeScreen(email),
      // A user who went back and resubmitted too soon still has the first code.
      onError: (error) => {
        if (getFailureCode(error) === 'rate_limited' && email === lastSentEmail) {
          openCodeScreen(email);
        }
      },
    });
  }

  return {
    control: form.control,
    submitEmail: () => form.handleSubmit(sendCode)(),
    isSending: codeRequest.isPending,
    errorMessage: codeRequest.error ? getErrorMessage(codeRequest.error) : undefined,
  };
}
