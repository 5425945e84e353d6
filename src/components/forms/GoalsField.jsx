import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { ENUMS } from '../../constants/api';
import { toggleItem } from '../../utils/arrays';
import { Chip, ChipGroup } from '../controls/Chip';
import { FieldFrame } from './FieldFrame';

export function GoalsField({ label }) {
  const { t } = useTranslation();
  const { input } = useField('goals');
  const goals = input.value || [];
  return (
    <FieldFrame label={label}>
      <ChipGroup>
        {ENUMS.Goal.map(goal => (
          <Chip
            key={goal}
            role="checkbox"
            label={t(`goals.${goal}`)}
            icon={goals.includes(goal) ? 'check' : undefined}
            isSelected={goals.includes(goal)}
            onPress={() => input.onChange(toggleItem(goals, goal))}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
