import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Tag, TagRow } from './Tag';

// Extends a 24 dp tag to a 44 dp touch target.
const HIT_SLOP = { top: 10, bottom: 10, left: 3, right: 3 };
// About what fits on one line of a card, beside the count of the rest.
const LINE_CHARACTER_COUNT = 24;

function SkillTag({ skill, isMatched, onPress }) {
  const { t } = useTranslation('discover');
  const tag = (
    <Tag
      label={skill}
      icon={isMatched ? 'check' : undefined}
      tone={isMatched ? 'primary' : 'neutral'}
    />
  );
  if (!onPress) {
    return tag;
  }
  return (
    <Pressable
      role="button"
      aria-label={t(isMatched ? 'skills.filterMatched' : 'skills.filter', {
        skill,
      })}
      hitSlop={HIT_SLOP}
      onPress={() => onPress(skill)}
      className="max-w-full active:opacity-60"
    >
      {tag}
    </Pressable>
  );
}

/** An unmatched skill is shown only if it is the first or fits on the line. */
function abbreviateSkills(skills, matchedSkills, maxCount) {
  return skills
    .slice(0, maxCount)
    .filter(
      (skill, index) =>
        index === 0 ||
        matchedSkills.includes(skill) ||
        skills.slice(0, index + 1).join('').length <= LINE_CHARACTER_COUNT,
    );
}

/** Shows `matchedSkills` first and ticked. With `maxCount`, the rest are only counted. */
export function SkillTags({
  skills,
  matchedSkills = [],
  maxCount,
  onPressSkill,
}) {
  const isMatched = skill => matchedSkills.includes(skill);
  const sortedSkills = [
    ...skills.filter(isMatched),
    ...skills.filter(skill => !isMatched(skill)),
  ];
  const shownSkills = maxCount
    ? abbreviateSkills(sortedSkills, matchedSkills, maxCount)
    : sortedSkills;
  const hiddenCount = skills.length - shownSkills.length;

  if (skills.length === 0) {
    return null;
  }
  return (
    <TagRow>
      {shownSkills.map(skill => (
        <SkillTag
          key={skill}
          skill={skill}
          isMatched={isMatched(skill)}
          onPress={onPressSkill}
        />
      ))}
      {hiddenCount > 0 && <Tag label={`+${hiddenCount}`} />}
    </TagRow>
  );
}
