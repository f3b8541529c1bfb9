import { COLORS } from '@/constants/colors';
import { FONTS } from '@/constants/typography';
import axios from 'axios';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, Text } from 'react-native';

/** Shown while the server uses the fake provider, so that nobody takes its scores for real ones. */
export function DemoLabel({ apiBaseUrl }: { apiBaseUrl: string }): ReactElement | null {
  const [isFakeProvider, setIsFakeProvider] = useState(true);

  useEffect(() => {
    axios.get(`${apiBaseUrl}/dev/status`).then(
      (response) => setIsFakeProvider(response.data.isFakeProvider),
      () => console.warn(`The dev server is unreachable at ${apiBaseUrl}`),
    );
  }, [apiBaseUrl]);

  return isFakeProvider ? <Text style={styles.label}>Demo AI</Text> : null;
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    bottom: 0,
    left: '50%',
    width: 60,
    marginLeft: -30,
    borderRadius: 7,
    backgroundColor: COLORS.background,
    textAlign: 'center',
    fontFamily: FONTS.bodyMedium,
    fontSize: 11,
    lineHeight: 14,
    color: COLORS.warning,
    pointerEvents: 'none',
  },
});
