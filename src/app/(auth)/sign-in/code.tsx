import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { CodeInput } from '@/components/account/CodeInput';
import { ResendCodeButton } from '@/components/account/ResendCodeButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Headline } from '@/components/ui/Headline';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Column } from '@/components/ui/Stack';
import { SIGN_IN_CODE_LENGTH } from '@/domain/account/signIn';
import { getErrorMessage, getFailureCode } from '@/domain/errors';
import { useCodeSignIn } from '@/hooks/account/useSignIn';
import { useIsOnline } from '@/hooks/useIsOnline';

export default function CodeScreen(): ReactElement {
  const { email } = useLocalSearchParams<{ email: string }>();
  const [code, setCode] = useState('');
  const signIn = useCodeSignIn();
  const isOnline = useIsOnline();
  const isCodeRejected = getFailureCode(signIn.error) === 'invalid_sign_in_code';

  async function submitCode(completeCode: string): Promise<void> {
    try {
      await signIn.mutateAsync({ email, code: completeCode });
    } catch (error) {
      if (getFailureCode(error) === 'invalid_sign_in_code') setCode('');
    }
  }

  function handleCodeChange(nextCode: string): void {
    if (signIn.isPending || nextCode === code) return;
    setCode(nextCode);
    signIn.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH && isOnline) void submitCode(nextCode);
  }

  if (!email) return <Redirect href="/sign-in/email" />;

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label="Sign in"
          trailingIcon="arrow-forward"
          isLoading={signIn.isPending}
          isDisabled={!isOnline || code.length < SIGN_IN_CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
      }
    >
      <Column gap="xl">
        <Headline
          text="Check your *inbox*"
          description={`Enter the code that we sent to ${email}. It works for 10 minutes.`}
        />
        <CodeInput code={code} isInvalid={isCodeRejected} onChange={handleCodeChange} />
      </Column>
      {signIn.error && <Banner tone="error" message={getErrorMessage(signIn.error)} />}
      <ResendCodeButton email={email} />
    </Screen>
  );
}
