import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccept } from '../../api/applications';
import { Button } from '../../components/controls/Button';
import { LinkedText } from '../../components/display/LinkedText';
import { MemberRow } from '../../components/display/MemberRow';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { useToastedRequest } from '../../hooks/useToastedRequest';
import { formatTimeAgo } from '../../utils/dates';
import { getShortName } from '../../utils/text';
import { ApplicantSkills, TrackRecordLine } from './ApplicantEvidence';
import { ButtonPair } from './ApplicationParts';
import { isRoleFull } from './seats';

function AcceptButton({ application }) {
  const { t } = useTranslation('applications');
  const navigation = useNavigation();
  const awaitWithToast = useToastedRequest();
  const accept = useAccept(application.id);
  const { applicant, role, collaborationId } = application;

  function handlePress() {
    const name = getShortName(applicant);
    awaitWithToast(
      accept.mutateAsync(),
      t('applicants.accepted', { name, role: role.name }),
      {
        label: t('applicants.openWorkspace'),
        onPress: () =>
          navigation.navigate('Workspace', { collaborationId, tab: 'members' }),
      },
    );
  }

  if (isRoleFull(role)) {
    return <Button isCompact disabled label={t('applicants.full')} />;
  }
  return (
    <Button
      isCompact
      label={t('applicants.accept')}
      accessibilityLabel={t('applicants.acceptName', {
        name: applicant.displayName,
      })}
      isBusy={accept.isPending}
      onPress={handlePress}
    />
  );
}

/** A pending application, with the evidence for a decision. `header` goes above the applicant. */
export function ApplicantCard({ application, header, onDecline }) {
  const { t } = useTranslation('applications');
  const { applicant, pitch, trackRecord, createdAt } = application;
  return (
    <Card>
      {header && <View className="border-b border-border pb-3">{header}</View>}
      <MemberRow member={applicant} subtitle={applicant.headline} />
      <LinkedText text={pitch} />
      <ApplicantSkills application={application} />
      <View>
        <TrackRecordLine trackRecord={trackRecord} />
        <Text variant="caption" color="muted">
          {t('appliedAgo', { time: formatTimeAgo(createdAt) })}
        </Text>
      </View>
      <ButtonPair
        secondary={
          <Button
            isCompact
            variant="secondary"
            label={t('decline.action')}
            accessibilityLabel={t('decline.actionName', {
              name: applicant.displayName,
            })}
            onPress={onDecline}
          />
        }
        primary={<AcceptButton application={application} />}
      />
    </Card>
  );
}
