import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentMember } from '../../api/currentMember';
import { useTrustProfile } from '../../api/profiles';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { OverflowMenu } from '../../components/controls/OverflowMenu';
import { Notice } from '../../components/feedback/Notice';
import { ScreenHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ReportSheet } from '../moderation/ReportSheet';
import { useBlockMember, useUnblockMember } from '../moderation/useBlockMember';
import { ProfileBody } from './ProfileBody';
import { useShareProfile } from './useShareProfile';

function MemberMenu({ member }) {
  const { t } = useTranslation('profile');
  const [isReporting, setIsReporting] = useState(false);
  const blockMember = useBlockMember();
  const unblockMember = useUnblockMember();
  const blockAction = member.isBlocked
    ? {
        label: t('unblock'),
        icon: 'account-check-outline',
        onPress: () => unblockMember(member),
      }
    : {
        label: t('block'),
        icon: 'account-cancel-outline',
        isDestructive: true,
        onPress: () => blockMember(member),
      };
  return (
    <>
      <OverflowMenu
        actions={[
          {
            label: t('actions.report'),
            icon: 'flag-outline',
            onPress: () => setIsReporting(true),
          },
          blockAction,
        ]}
      />
      {isReporting && (
        <ReportSheet
          targetType="member"
          targetId={member.id}
          onClose={() => setIsReporting(false)}
        />
      )}
    </>
  );
}

export function TrustProfileScreen({ navigation, route }) {
  const { t } = useTranslation('profile');
  const subject = { memberId: route.params.memberId };
  const isOwn = useCurrentMember().id === subject.memberId;
  const query = useTrustProfile(subject, { hasOfflineCopy: isOwn });
  const shareProfile = useShareProfile();
  const member = query.data?.member;

  return (
    <Screen>
      <ScreenHeader title={t('title')}>
        {member && !member.isDeleted && (
          <>
            <IconButton
              icon="share-variant-outline"
              label={t('actions.share')}
              onPress={() => shareProfile(member)}
            />
            {!isOwn && <MemberMenu member={member} />}
          </>
        )}
      </ScreenHeader>
      <ProfileBody subject={subject} query={query} isOwn={isOwn}>
        {isOwn && (
          <Button
            variant="secondary"
            isCompact
            label={t('routes.EditProfile')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        )}
        {member?.isBlocked && (
          <Notice
            tone="warning"
            icon="account-cancel-outline"
            message={t('blockedMessage')}
          />
        )}
      </ProfileBody>
    </Screen>
  );
}
