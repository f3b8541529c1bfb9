import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { SCREEN_GUTTER } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';

import { Button } from './Button';
import { MessageState } from './MessageState';

/** An error boundary's view. It may render outside the root layout's providers. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { crashReporter } = useServices();
  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);

  return (
    <View style={styles.screen}>
      <MessageState
        icon="bandage-outline"
        color={COLORS.warning}
        title="Something went wrong"
        message="Your practice and CVs are still saved on this phone."
      >
        <Button label="Try again" trailingIcon="refresh" onPress={retry} />
      </MessageState>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: SCREEN_GUTTER, backgroundColor: COLORS.background },
});
