import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { ScreenBody } from '../../components/layout/Screen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { ProfileHeader } from './ProfileHeader';
import { ProfileSections } from './ProfileSections';

/** A Trust Profile in a stack screen, with every state. `children` go under the name. */
export function ProfileBody({ subject, query, isOwn, children }) {
  const { t } = useTranslation('profile');
  const refreshProps = usePullToRefresh(query.refetch);
  return (
    <QueryState query={query}>
      {profile =>
        profile.member.isDeleted ? (
          <EmptyState
            icon="account-off-outline"
            tone="neutral"
            title={profile.member.displayName}
            message={t('deletedMessage')}
          />
        ) : (
          <ScreenBody refreshControl={<RefreshControl {...refreshProps} />}>
            <ProfileHeader member={profile.member} />
            {children}
            <ProfileSections
              subject={subject}
              profile={profile}
              isOwn={isOwn}
            />
          </ScreenBody>
        )
      }
    </QueryState>
  );
}
