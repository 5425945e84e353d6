import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../components/controls/Chip';
import { MemberRow } from '../../components/display/MemberRow';
import { Tag, TagRow } from '../../components/display/Tag';
import { Card } from '../../components/layout/Card';
import { joinFacts } from '../../utils/facts';

/** Lets the member choose one skill. Pressing the chosen skill clears it. */
export function TeammateCard({ teammate, selectedSkill, onSelectSkill }) {
  const { t } = useTranslation('profile');
  const { member, roleName, doneTaskCount, endorsedSkill } = teammate;
  const doneTasks = t('completed.doneTasks', { count: doneTaskCount });
  return (
    <Card>
      <MemberRow
        member={member}
        subtitle={joinFacts(
          roleName ?? t('owner'),
          doneTaskCount > 0 && doneTasks,
        )}
      />
      {endorsedSkill ? (
        <TagRow>
          <Tag
            tone="success"
            icon="check-decagram"
            label={t('completed.endorsedFor', { skill: endorsedSkill })}
          />
        </TagRow>
      ) : (
        <ChipGroup
          role="radiogroup"
          aria-label={t('completed.endorse', { name: member.displayName })}
        >
          {teammate.suggestedSkills.map(skill => {
            const isSelected = skill === selectedSkill;
            return (
              <Chip
                key={skill}
                role="radio"
                label={skill}
                icon={isSelected ? 'check' : undefined}
                isSelected={isSelected}
                onPress={() => onSelectSkill(isSelected ? undefined : skill)}
              />
            );
          })}
        </ChipGroup>
      )}
    </Card>
  );
}
