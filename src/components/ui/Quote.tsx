import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';

type QuoteProps = { text: string; source?: string; color: string };

export function Quote({ text, source, color }: QuoteProps): ReactElement {
  return (
    <View style={[styles.quote, { borderLeftColor: color }]}>
      <AppText variant="secondary">{source ? `“${text}” · ${source}` : `“${text}”`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ quote: { paddingLeft: SPACING.md, borderLeftWidth: 2 } });
