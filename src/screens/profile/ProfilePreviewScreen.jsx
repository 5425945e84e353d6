import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentMember } from '../../api/currentMember';
import { useTrustProfile } from '../../api/profiles';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Text } from '../../components/display/Text';
import { ScreenHeader } from '../../components/layout/Headers';
import { Screen, ScreenFooter } from '../../components/layout/Screen';
import { ENUMS } from '../../constants/api';
import { ProfileBody } from './ProfileBody';
import { useShareProfile } from './useShareProfile';

/** "View as others". The server filters the profile, exactly as it does for that audience. */
export function ProfilePreviewScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const [viewAs, setViewAs] = useState('members');
  const subject = { memberId: useCurrentMember().id, viewAs };
  const query = useTrustProfile(subject);
  const shareProfile = useShareProfile();

  return (
    <Screen>
      <ScreenHeader title={t('routes.ProfilePreview')}>
        {query.data && (
          <IconButton
            icon="share-variant-outline"
            label={t('actions.share')}
            onPress={() => shareProfile(query.data.member)}
          />
        )}
      </ScreenHeader>
      <View className="mb-3 gap-2 border-b border-border px-5 pb-3">
        <SegmentedControl
          label={t('preview.audience')}
          options={ENUMS.Audience.map(value => ({
            value,
            label: t(`settings:visibility.${value}`),
          }))}
          value={viewAs}
          onChange={setViewAs}
        />
        <Text variant="caption" color="muted" className="text-center">
          {t(`preview.${viewAs}`)}
        </Text>
      </View>
      <ProfileBody subject={subject} query={query} />
      <ScreenFooter>
        <Button
          variant="secondary"
          icon="lock-outline"
          label={t('preview.changePrivacy')}
          onPress={() => navigation.popTo('Privacy')}
        />
      </ScreenFooter>
    </Screen>
  );
}
