import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useIsOnline } from '@/hooks/useIsOnline';

import { Chip } from './Chip';

export function OfflineBanner(): ReactElement | null {
  if (useIsOnline()) return null;
  return (
    <View role="alert" style={styles.banner}>
      <Chip icon="cloud-offline-outline" label="You're offline" color={COLORS.warning} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', paddingVertical: SPACING.xs },
});
