import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getTint } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { type Tone, TONES } from './tones';
import { Touchable } from './Touchable';

type BannerProps = {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): unknown };
};

export function Banner({ message, tone = 'info', icon, action }: BannerProps): ReactElement {
  useAnnouncement(message);
  const { color, icon: toneIcon } = TONES[tone];

  return (
    <Row style={[styles.banner, { backgroundColor: getTint(color) }]}>
      <Icon name={icon ?? toneIcon} color={color} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="buttonSmall" color={color}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, borderRadius: RADII.card },
  message: { flex: 1, paddingVertical: 13 },
  action: { alignSelf: 'stretch', justifyContent: 'center', paddingLeft: SPACING.xs },
});
