import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getTint } from '@/constants/colors';
import { MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/layout';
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
      <Row gap="none" justify="flex-end" isWrapping isFlexible>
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
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, borderRadius: RADII.card },
  // An action that would leave the message less than `flexBasis` wraps below it.
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 140, paddingVertical: 13 },
  action: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingLeft: SPACING.lg },
});
