import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';

type CardHeadingProps = { title: string; icon: IconName; color: string };

export function CardHeading({ title, icon, color }: CardHeadingProps): ReactElement {
  return (
    <Row gap="sm">
      <Icon name={icon} color={color} />
      <AppText variant="row" role="heading" style={styles.title}>
        {title}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
