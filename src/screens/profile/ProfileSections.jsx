import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { LinkedText } from '../../components/display/LinkedText';
import { Tag, TagRow } from '../../components/display/Tag';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { SectionHeader } from '../../components/layout/Headers';
import { joinFacts } from '../../utils/facts';
import { AcceptedAnswerCard, CompletedCollaborationCard } from './EvidenceCard';
import { FirstPointsCard } from './FirstPointsCard';
import { ScoreCard } from './ScoreCard';

const FIGURE_NAMES = [
  'completedCount',
  'teammateCount',
  'acceptedAnswerCount',
  'endorsementCount',
];

function Figures({ trust }) {
  const { t } = useTranslation('profile');
  return (
    <Card className="flex-row flex-wrap justify-around gap-2 px-2">
      {FIGURE_NAMES.filter(name => trust[name] !== null).map(name => (
        <View key={name} accessible className="items-center">
          <Text variant="heading">{t('number', { value: trust[name] })}</Text>
          <Text variant="tag" color="muted">
            {t(`figures.${name}`, { count: trust[name] })}
          </Text>
        </View>
      ))}
    </Card>
  );
}

function Section({ title, onSeeAll, children }) {
  const { t } = useTranslation('profile');
  return (
    <View className="gap-2">
      <SectionHeader title={title}>
        {onSeeAll && (
          <Button
            variant="link"
            label={t('actions.seeAll')}
            accessibilityLabel={t('seeAllOf', { title })}
            onPress={onSeeAll}
          />
        )}
      </SectionHeader>
      {children}
    </View>
  );
}

function SkillsSection({ skills, endorsedSkills }) {
  const { t } = useTranslation('profile');
  const otherSkills = skills.filter(
    skill => !endorsedSkills.some(endorsed => endorsed.skill === skill),
  );
  return (
    <Section title={t('sections.skills')}>
      <TagRow>
        {endorsedSkills.map(({ skill, count }) => (
          <Tag
            key={skill}
            tone="success"
            icon="check-decagram"
            label={joinFacts(skill, count)}
            accessible
            role="img"
            aria-label={t('endorsedSkill', { skill, count })}
          />
        ))}
        {otherSkills.map(skill => (
          <Tag key={skill} label={skill} />
        ))}
      </TagRow>
    </Section>
  );
}

function RolesSection({ roles }) {
  const { t } = useTranslation('profile');
  return (
    <Section title={t('sections.roles')}>
      <TagRow>
        {roles.map(({ name, count }, index) => (
          <Tag
            key={index}
            tone="primary"
            label={t('heldRole', { name: name ?? t('owner'), count })}
          />
        ))}
      </TagRow>
    </Section>
  );
}

/** Everything under the header. `subject` is `{memberId, viewAs}`. */
export function ProfileSections({ subject, profile, isOwn }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { member, trust, collaborations, answers } = profile;
  const openRoute = name => () => navigation.push(name, subject);

  return (
    <>
      <ScoreCard trust={trust} onOpenPoints={openRoute('TrustPoints')} />
      {isOwn && trust.trustScore === 0 && !trust.completedCount ? (
        <FirstPointsCard pointsByKind={trust.pointsByKind} />
      ) : (
        <Figures trust={trust} />
      )}
      {member.skills?.length > 0 && (
        <SkillsSection
          skills={member.skills}
          endorsedSkills={trust.endorsedSkills ?? []}
        />
      )}
      {Boolean(member.bio) && (
        <Section title={t('sections.about')}>
          <LinkedText text={member.bio} />
        </Section>
      )}
      {collaborations.items.length > 0 && (
        <Section
          title={t('sections.collaborations')}
          onSeeAll={
            collaborations.nextCursor && openRoute('CompletedCollaborations')
          }
        >
          {collaborations.items.map(item => (
            <CompletedCollaborationCard key={item.id} collaboration={item} />
          ))}
        </Section>
      )}
      {trust.rolesHeld?.length > 0 && <RolesSection roles={trust.rolesHeld} />}
      {answers.items.length > 0 && (
        <Section
          title={t('sections.answers')}
          onSeeAll={answers.nextCursor && openRoute('AcceptedAnswers')}
        >
          {answers.items.map(item => (
            <AcceptedAnswerCard key={item.id} answer={item} />
          ))}
        </Section>
      )}
    </>
  );
}
