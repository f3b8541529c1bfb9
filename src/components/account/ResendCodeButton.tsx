import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CODE_RESEND_INTERVAL_SEC } from '@/domain/account/signIn';
import { getErrorMessage } from '@/domain/errors';
import { useRequestSignInCode } from '@/hooks/account/useSignIn';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { showToast } from '@/stores/toastStore';

export function ResendCodeButton({ email }: { email: string }): ReactElement {
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const elapsedSec = Math.max(0, Math.floor((useNow() - sentAtMs) / 1000));
  const codeRequest = useRequestSignInCode();
  const isOnline = useIsOnline();

  async function resendCode(): Promise<void> {
    try {
      await codeRequest.mutateAsync(email);
      setSentAtMs(Date.now());
      showToast({ message: 'We sent you a new code.', tone: 'success' });
    } catch (error) {
      showToast({ message: getErrorMessage(error), tone: 'error' });
    }
  }

  if (elapsedSec < CODE_RESEND_INTERVAL_SEC) {
    return (
      <AppText variant="secondary" isCentered>
        {`Nothing yet? Check your spam, or resend in ${CODE_RESEND_INTERVAL_SEC - elapsedSec} s.`}
      </AppText>
    );
  }
  return (
    <Button
      label="Send a new code"
      variant="plain"
      isSmall
      isLoading={codeRequest.isPending}
      isDisabled={!isOnline}
      onPress={resendCode}
    />
  );
}
