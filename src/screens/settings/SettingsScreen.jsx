import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { version } from '../../../package.json';
import { fetchSupportEmail } from '../../api/account';
import {
  useCurrentMember,
  useUpdateCurrentMember,
} from '../../api/currentMember';
import { ListRow } from '../../components/controls/ListRow';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { Avatar } from '../../components/display/Avatar';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { useToast } from '../../components/feedback/ToastProvider';
import { Card, RowGroup } from '../../components/layout/Card';
import { ScreenHeader } from '../../components/layout/Headers';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { useServices } from '../../services/ServicesContext';
import { selectQueuedItemCount } from '../../store/offlineQueue';
import { useTheme } from '../../theme/ThemeProvider';
import { useSignOut } from '../auth/useSignOut';
import { AccountGroup } from './AccountGroup';
import { ActionRow, LinkRow, SettingsGroup } from './SettingsGroup';

const APPEARANCES = ['system', 'light', 'dark'];
const LEGAL_PAGE_ICONS = {
  guidelines: 'account-heart-outline',
  terms: 'file-document-outline',
  privacy: 'shield-lock-outline',
  credits: 'information-outline',
};

/** A switch for the member's boolean field `name`. It shows the new value while saving. */
function MemberSwitch({ name, icon }) {
  const { t } = useTranslation('settings');
  const member = useCurrentMember();
  const update = useUpdateCurrentMember();
  const showToast = useToast();
  const isOn = (update.isPending ? update.variables : member)[name];
  return (
    <SwitchRow
      icon={icon}
      label={t(`${name}.label`)}
      description={t(`${name}.description`, { context: isOn ? 'on' : 'off' })}
      value={isOn}
      onChange={value =>
        update.mutate(
          { [name]: value },
          { onError: error => showToast(error.message) },
        )
      }
    />
  );
}

function AppearanceRow() {
  const { t } = useTranslation('settings');
  const { appearance, setAppearance } = useTheme();
  return (
    <View className="gap-2.5 pb-4 pt-3.5">
      <View className="flex-row items-center gap-3">
        <Icon name="theme-light-dark" size={22} color="muted" />
        <Text variant="bodyMedium">{t('appearance.label')}</Text>
      </View>
      <SegmentedControl
        label={t('appearance.label')}
        options={APPEARANCES.map(value => ({
          value,
          label: t(`appearance.${value}`),
        }))}
        value={appearance}
        onChange={setAppearance}
      />
    </View>
  );
}

function SupportRow() {
  const { t } = useTranslation('settings');
  const { sharing } = useServices();
  const showToast = useToast();

  async function contactSupport() {
    const email = await fetchSupportEmail();
    try {
      await sharing.openUrl(`mailto:${email}`);
    } catch {
      // The phone has no mail app.
      sharing.copyText(email);
      showToast(t('support.copied', { email }));
    }
  }

  return (
    <ActionRow
      icon="lifebuoy"
      label={t('support.label')}
      action={contactSupport}
    />
  );
}

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const member = useCurrentMember();
  const signOut = useSignOut();
  const unsentCount = useSelector(selectQueuedItemCount);
  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ScreenBody gap={20}>
        <Card
          className="flex-row items-center gap-3"
          onPress={() => navigation.navigate('EditProfile')}
        >
          <Avatar member={member} size={48} />
          <View className="flex-1">
            <Text variant="heading" numberOfLines={1}>
              {member.displayName}
            </Text>
            <Text
              variant="caption"
              color="muted"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {member.email}
            </Text>
          </View>
          <Icon name="chevron-right" color="muted" />
        </Card>
        {unsentCount > 0 && (
          <RowGroup>
            <LinkRow
              to="Unsent"
              icon="cloud-clock-outline"
              label={t('workspace:unsent.title')}
              description={t('unsent', { count: unsentCount })}
            />
          </RowGroup>
        )}
        <SettingsGroup title={t('groups.privacy')}>
          <LinkRow
            to="Privacy"
            icon="eye-outline"
            label={t('privacy.title')}
            description={t('privacy.summary')}
          />
          <MemberSwitch name="locationSharing" icon="map-marker-outline" />
          <LinkRow
            to="BlockedMembers"
            icon="account-cancel-outline"
            label={t('blockedMembers')}
          />
          {member.isModerator && (
            <LinkRow
              to="ModerationQueue"
              icon="gavel"
              label={t('moderationQueue')}
            />
          )}
        </SettingsGroup>
        <SettingsGroup title={t('groups.preferences')}>
          <MemberSwitch name="emailNotifications" icon="email-outline" />
          <AppearanceRow />
        </SettingsGroup>
        <AccountGroup member={member} />
        <SettingsGroup title={t('groups.about')}>
          <SupportRow />
          {Object.entries(LEGAL_PAGE_ICONS).map(([page, icon]) => (
            <LinkRow
              key={page}
              to="Legal"
              params={{ page }}
              icon={icon}
              label={t(`legal:${page}.title`)}
            />
          ))}
        </SettingsGroup>
        <RowGroup>
          <ListRow
            icon="logout"
            label={t('actions.signOut')}
            onPress={signOut}
          />
          <LinkRow
            to="DeleteAccount"
            icon="delete-outline"
            label={t('deletion.title')}
            isDestructive
          />
        </RowGroup>
        <Text variant="caption" color="muted" className="text-center">
          {t('version', { version })}
        </Text>
      </ScreenBody>
    </Screen>
  );
}
