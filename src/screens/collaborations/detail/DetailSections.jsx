import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipGroup } from '../../../components/controls/Chip';
import { OverflowMenu } from '../../../components/controls/OverflowMenu';
import { IconTile } from '../../../components/display/IconTile';
import { LinkedText } from '../../../components/display/LinkedText';
import { MemberRow } from '../../../components/display/MemberRow';
import { Text } from '../../../components/display/Text';
import { Card, RowGroup } from '../../../components/layout/Card';
import { SectionHeader } from '../../../components/layout/Headers';
import { MODEL_STYLES } from '../../../constants/collaborations';
import { MilestoneLine } from '../MilestoneLine';
import { canManage } from '../permissions';
import { useLifecycleActions } from '../useLifecycleActions';

export function Section({ title, children }) {
  return (
    <View className="gap-2">
      <SectionHeader title={title} />
      <View className="gap-3">{children}</View>
    </View>
  );
}

export function TermsSection({ collaboration: { model, termsNote } }) {
  const { t } = useTranslation('collaborations');
  if (!model) {
    return null;
  }
  return (
    <Section title={t('detail.terms')}>
      <Card>
        <View className="flex-row items-center gap-3">
          <IconTile {...MODEL_STYLES[model]} />
          <View className="flex-1">
            <Text variant="bodyStrong">{t(`models.${model}`)}</Text>
            <Text variant="caption" color="muted">
              {t(`modelDescriptions.${model}`)}
            </Text>
          </View>
        </View>
        {Boolean(termsNote) && <LinkedText text={termsNote} selectable />}
      </Card>
    </Section>
  );
}

export function MilestoneSection({ milestones }) {
  const { t } = useTranslation('collaborations');
  if (milestones.length === 0) {
    return null;
  }
  return (
    <Section title={t('detail.milestones')}>
      <RowGroup>
        {milestones.map(milestone => (
          <View key={milestone.id} className="py-3">
            <MilestoneLine milestone={milestone} />
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

export function TeamSection({ collaboration }) {
  const { t } = useTranslation('collaborations');
  const { removeMember } = useLifecycleActions(collaboration);
  if (collaboration.team.length === 0) {
    return null;
  }
  return (
    <Section title={t('detail.team')}>
      <RowGroup>
        {collaboration.team.map(({ member, roleName }) => (
          <View key={member.id} className="flex-row items-center py-3">
            <View className="flex-1">
              <MemberRow member={member} subtitle={roleName} />
            </View>
            {canManage(collaboration) && (
              <View className="-mr-3">
                <OverflowMenu
                  label={t('detail.memberOptions', {
                    name: member.displayName,
                  })}
                  actions={[
                    {
                      label: t('lifecycle.removeMember.label'),
                      icon: 'account-remove-outline',
                      isDestructive: true,
                      onPress: () => removeMember(member),
                    },
                  ]}
                />
              </View>
            )}
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

export function TopicSection({ topics }) {
  const { t } = useTranslation('collaborations');
  const navigation = useNavigation();
  if (topics.length === 0) {
    return null;
  }
  return (
    <Section title={t('detail.topics')}>
      <ChipGroup>
        {topics.map(topic => (
          <Chip
            key={topic}
            label={topic}
            onPress={() =>
              navigation.popTo('Tabs', {
                screen: 'Discover',
                params: { q: topic },
              })
            }
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
