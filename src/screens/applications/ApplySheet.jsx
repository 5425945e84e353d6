import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApplicationAllowance, useApply } from '../../api/applications';
import { useCurrentMember } from '../../api/currentMember';
import { Avatar } from '../../components/display/Avatar';
import { Text } from '../../components/display/Text';
import { TrustBadge } from '../../components/display/TrustBadge';
import { useToast } from '../../components/feedback/ToastProvider';
import { LIMITS } from '../../constants/api';
import { useDraft } from '../../hooks/useDraft';
import { getShortName } from '../../utils/text';
import { MessageSheet } from './MessageSheet';

function ProfileNote({ ownerName }) {
  const { t } = useTranslation('applications');
  const member = useCurrentMember();
  return (
    <View className="flex-row items-center gap-3 rounded-card border border-border bg-background p-3">
      <Avatar member={member} size={36} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1}>
          {member.displayName}
        </Text>
        <Text variant="caption" color="muted">
          {t('apply.profileNote', { name: ownerName })}
        </Text>
      </View>
      <TrustBadge score={member.trustScore} />
    </View>
  );
}

function useAllowanceText() {
  const { t } = useTranslation('applications');
  const { data: allowance } = useApplicationAllowance();
  if (!allowance) {
    return undefined;
  }
  const { pendingCount, limit } = allowance;
  return limit === null
    ? t('apply.unlimited')
    : t('apply.allowance', { used: pendingCount, count: limit });
}

function PitchSheet({ collaboration, role, draft, saveDraft, onClose }) {
  const { t } = useTranslation('applications');
  const navigation = useNavigation();
  const showToast = useToast();
  const apply = useApply(role.id);
  const allowanceText = useAllowanceText();
  const ownerName = getShortName(collaboration.owner);
  const isLimitReached = apply.error?.code === 'plan_limit_reached';

  useEffect(() => {
    if (isLimitReached) {
      navigation.navigate('Plans', { limit: 'applications' });
    }
  }, [isLimitReached, navigation]);

  function handleSent() {
    saveDraft(undefined);
    showToast(t('apply.done', { name: ownerName }));
    onClose();
  }

  return (
    <MessageSheet
      title={t('apply.title', { role: role.name })}
      subtitle={collaboration.title}
      field={{
        name: 'pitch',
        label: t('apply.pitch'),
        hint: t('apply.pitchHint'),
        limits: LIMITS.ApplicationCreate.pitch,
      }}
      initialText={draft}
      button={{ label: t('apply.submit') }}
      footnote={allowanceText}
      mutation={apply}
      onChangeText={text => saveDraft(text || undefined)}
      onSent={handleSent}
      onClose={() => onClose()}
    >
      <ProfileNote ownerName={ownerName} />
    </MessageSheet>
  );
}

/** Keeps the pitch as a draft until it is sent. The sheet hides while Plans covers its screen. */
export function ApplySheet(props) {
  const isFocused = useIsFocused();
  const { isLoaded, draft, saveDraft } = useDraft(`pitch:${props.role.id}`);
  return (
    isLoaded &&
    isFocused && <PitchSheet {...props} draft={draft} saveDraft={saveDraft} />
  );
}
