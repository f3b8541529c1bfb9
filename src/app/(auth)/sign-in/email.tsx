import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Headline } from '@/components/ui/Headline';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Column } from '@/components/ui/Stack';
import { useEmailForm } from '@/hooks/account/useEmailForm';
import { useIsOnline } from '@/hooks/useIsOnline';

export default function EmailScreen(): ReactElement {
  const { control, submitEmail, isSending, errorMessage } = useEmailForm();
  const isOnline = useIsOnline();

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label="Send my code"
          trailingIcon="arrow-forward"
          isLoading={isSending}
          isDisabled={!isOnline}
          onPress={submitEmail}
        />
      }
    >
      <Column gap="xl">
        <Headline
          text="What's your *email*?"
          description="We'll send you a six-digit code. There's no password to remember."
        />
        <FormTextField
          control={control}
          name="email"
          label="Email"
          placeholder="name@example.com"
          error={errorMessage}
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          returnKeyType="send"
          onSubmitEditing={submitEmail}
        />
      </Column>
    </Screen>
  );
}
