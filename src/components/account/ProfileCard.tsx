import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS } from '@/constants/colors';
import { useAccount } from '@/context/AccountContext';
import { formatCareerTarget } from '@/domain/account/profile';
import { useProfile } from '@/queries/account/profile';

import { Avatar } from './Avatar';

export function ProfileCard(): ReactElement {
  const profile = useProfile();
  const { email } = useAccount();

  return (
    <Touchable
      aria-label={`Edit profile, ${profile.displayName}`}
      onPress={() => router.navigate('/settings/profile')}
    >
      <Card>
        <Row>
          <Avatar name={profile.displayName} size={56} />
          <Column gap="none" isFlexible>
            <AppText variant="row">{profile.displayName}</AppText>
            {!!email && (
              <AppText variant="secondary" numberOfLines={1} ellipsizeMode="middle">
                {email}
              </AppText>
            )}
            <AppText variant="secondary">{formatCareerTarget(profile)}</AppText>
          </Column>
          <AppText variant="buttonSmall" color={COLORS.brandText}>
            Edit
          </AppText>
        </Row>
      </Card>
    </Touchable>
  );
}
