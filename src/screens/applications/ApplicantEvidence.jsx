import { useTranslation } from 'react-i18next';
import { Tag, TagRow } from '../../components/display/Tag';
import { Text } from '../../components/display/Text';
import { joinFacts } from '../../utils/facts';

const MIN_SKILL_TAG_COUNT = 2;

/** Every matched skill, then the applicant's other skills up to MIN_SKILL_TAG_COUNT. */
export function ApplicantSkills({ application }) {
  const { t } = useTranslation('applications');
  const { applicant, matchedSkills, trackRecord } = application;
  const skills = [
    ...new Set([...matchedSkills, ...(applicant.skills ?? [])]),
  ].slice(0, Math.max(matchedSkills.length, MIN_SKILL_TAG_COUNT));

  function getLabel(skill) {
    const endorsement = trackRecord.endorsedSkills?.find(
      item => item.skill === skill,
    );
    return endorsement ? t('skills.endorsed', endorsement) : skill;
  }

  return (
    skills.length > 0 && (
      <TagRow>
        {skills.map(skill => (
          <Tag
            key={skill}
            label={getLabel(skill)}
            {...(matchedSkills.includes(skill) && {
              icon: 'check',
              tone: 'primary',
            })}
          />
        ))}
      </TagRow>
    )
  );
}

export function TrackRecordLine({ trackRecord }) {
  const { t } = useTranslation('applications');
  const { completedCount, endorsementCount, acceptedAnswerCount } = trackRecord;
  const formatCount = (key, count) =>
    count > 0 && t(`trackRecord.${key}`, { count });
  const facts = joinFacts(
    completedCount === 0 && t('trackRecord.newMember'),
    formatCount('completed', completedCount),
    formatCount('endorsements', endorsementCount),
    formatCount('acceptedAnswers', acceptedAnswerCount),
  );
  return (
    <Text variant="caption" color="muted">
      {facts || t('trackRecord.private')}
    </Text>
  );
}
