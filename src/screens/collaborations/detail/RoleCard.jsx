import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentMember } from '../../../api/currentMember';
import { Button } from '../../../components/controls/Button';
import { SkillTags } from '../../../components/display/SkillTags';
import { Tag } from '../../../components/display/Tag';
import { Text } from '../../../components/display/Text';
import { Card } from '../../../components/layout/Card';
import { joinFacts } from '../../../utils/facts';
import { ApplySheet } from '../../applications/ApplySheet';
import { isRoleFull } from '../../applications/seats';
import { describeHours } from '../descriptions';
import { canManage, isActive, isVisitor } from '../permissions';
import { ApplicationStatus } from './ApplicationStatus';

function FullButton({ role }) {
  const { t } = useTranslation('collaborations');
  return (
    <Button
      isCompact
      disabled
      label={t('role.full')}
      accessibilityLabel={t('role.applyFull', { name: role.name })}
    />
  );
}

function RoleAction({ collaboration, role, onApply }) {
  const { t } = useTranslation('collaborations');
  const navigation = useNavigation();
  const { id: viewerId } = useCurrentMember();
  const isFull = isRoleFull(role);
  const isOwnRole = collaboration.team.some(
    ({ member, roleId }) => member.id === viewerId && roleId === role.id,
  );

  if (isOwnRole) {
    return <Tag tone="success" icon="check" label={t('role.yours')} />;
  }
  if (canManage(collaboration) && !isFull) {
    return (
      <Button
        variant="secondary"
        isCompact
        label={t('role.findPeople')}
        accessibilityLabel={t('role.findPeopleFor', { name: role.name })}
        onPress={() =>
          navigation.navigate('Applicants', {
            collaborationId: collaboration.id,
            roleId: role.id,
          })
        }
      />
    );
  }
  if (!isActive(collaboration)) {
    return null;
  }
  if (!isVisitor(collaboration)) {
    return isFull && <Tag label={t('role.full')} />;
  }
  if (role.application?.status === 'pending') {
    return (
      <Tag tone="warning" icon="clock-outline" label={t('role.applied')} />
    );
  }
  if (isFull) {
    return <FullButton role={role} />;
  }
  const isRepeat = role.application?.status === 'declined' && !role.isInvited;
  return (
    <Button
      isCompact
      variant={isRepeat ? 'secondary' : 'primary'}
      label={t(isRepeat ? 'role.applyAgain' : 'role.apply')}
      accessibilityHint={role.name}
      onPress={onApply}
    />
  );
}

export function RoleCard({ collaboration, role }) {
  const { t } = useTranslation('collaborations');
  const navigation = useNavigation();
  const { skills: viewerSkills } = useCurrentMember();
  const [isApplying, setIsApplying] = useState(false);
  const { name, seats, filled, skills, hoursPerWeek } = role;
  const isRecruiting = !isRoleFull(role) && isActive(collaboration);
  const isCandidate = isVisitor(collaboration) && isRecruiting;
  const seatText = isRecruiting
    ? t('seats.open', { open: seats - filled, count: seats })
    : t('seats.filled', { filled, count: seats });

  return (
    <Card
      role="group"
      aria-label={name}
      isSelected={isCandidate && role.isInvited}
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" color="muted">
            {joinFacts(seatText, describeHours(hoursPerWeek))}
          </Text>
        </View>
        <RoleAction
          collaboration={collaboration}
          role={role}
          onApply={() => setIsApplying(true)}
        />
      </View>
      <SkillTags
        skills={skills}
        matchedSkills={isCandidate ? viewerSkills : undefined}
        onPressSkill={skill =>
          navigation.popTo('Tabs', { screen: 'Discover', params: { skill } })
        }
      />
      {isVisitor(collaboration) && (
        <ApplicationStatus
          role={role}
          owner={collaboration.owner}
          isRecruiting={isRecruiting}
        />
      )}
      {isApplying && (
        <ApplySheet
          collaboration={collaboration}
          role={role}
          onClose={() => setIsApplying(false)}
        />
      )}
    </Card>
  );
}
