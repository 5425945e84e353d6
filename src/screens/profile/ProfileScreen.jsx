import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';
import { useCurrentMember } from '../../api/currentMember';
import { useTrustProfile } from '../../api/profiles';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import {
  QueryFallback,
  RefreshNotice,
} from '../../components/feedback/QueryState';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { ProfileHeader } from './ProfileHeader';
import { ProfileSections } from './ProfileSections';
import { useShareProfile } from './useShareProfile';

const OWN_ACTIONS = ['EditProfile', 'ProfilePreview'];

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const member = useCurrentMember();
  const subject = { memberId: member.id };
  const query = useTrustProfile(subject, { hasOfflineCopy: true });
  const { data: profile, refetch } = query;
  const refreshProps = usePullToRefresh(refetch);
  const shareProfile = useShareProfile();

  // Tasks and upvotes change the score without a notification.
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );

  return (
    <Screen>
      <RefreshNotice query={query} />
      <ScreenBody refreshControl={<RefreshControl {...refreshProps} />}>
        <View className="pt-3">
          <ProfileHeader member={member}>
            <IconButton
              icon="cog-outline"
              label={t('settings:title')}
              onPress={() => navigation.navigate('Settings')}
            />
          </ProfileHeader>
        </View>
        <View className="flex-row flex-wrap gap-2">
          {OWN_ACTIONS.map(routeName => (
            <View key={routeName} className="min-w-[48%] grow">
              <Button
                variant="secondary"
                isCompact
                label={t(`routes.${routeName}`)}
                onPress={() => navigation.navigate(routeName)}
              />
            </View>
          ))}
        </View>
        {profile ? (
          <>
            <ProfileSections subject={subject} profile={profile} isOwn />
            <View className="mt-2">
              <Button
                variant="secondary"
                icon="share-variant-outline"
                label={t('shareOwn')}
                onPress={() => shareProfile(profile.member)}
              />
            </View>
          </>
        ) : (
          <QueryFallback query={query} />
        )}
      </ScreenBody>
    </Screen>
  );
}
