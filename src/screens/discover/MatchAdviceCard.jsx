import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useCurrentMember,
  useUpdateCurrentMember,
} from '../../api/currentMember';
import { useMatchAdvice } from '../../api/discover';
import { Button } from '../../components/controls/Button';
import { Chip, ChipGroup } from '../../components/controls/Chip';
import { IconButton } from '../../components/controls/IconButton';
import { IconTile } from '../../components/display/IconTile';
import { Text } from '../../components/display/Text';
import { useToast } from '../../components/feedback/ToastProvider';
import { Card } from '../../components/layout/Card';
import { LIMITS } from '../../constants/api';

const MIN_MATCH_COUNT = 3;

/** Returns the index of the first card that doesn't match, or -1 when enough cards do. */
export function findAdviceIndex(cards) {
  const isMatch = card => !card.isOwn && card.matchReasons.strength;
  return cards.filter(isMatch).length < MIN_MATCH_COUNT
    ? cards.findIndex(card => !card.isOwn && !isMatch(card))
    : -1;
}

/** `field` is 'skills' or 'interests'. A tap adds the name to that field of the profile. */
function SuggestedTags({ field, names = [] }) {
  const { t } = useTranslation('discover');
  const showToast = useToast();
  const currentNames = useCurrentMember()[field];
  const update = useUpdateCurrentMember();
  const newNames = names.filter(name => !currentNames.includes(name));
  const isFull = currentNames.length >= LIMITS.MemberUpdate[field].maxItems;

  function addName(name) {
    update.mutateAsync({ [field]: [...currentNames, name] }).then(
      () => showToast(t('advice.added', { name })),
      error => showToast(error.message),
    );
  }

  if (isFull || newNames.length === 0) {
    return null;
  }
  return (
    <View>
      <Text variant="label">{t(`advice.${field}`)}</Text>
      <ChipGroup>
        {newNames.map(name => (
          <Chip
            key={name}
            icon="plus"
            label={name}
            aria-label={t(`advice.add.${field}`, { name })}
            // A second request would replace the list without the first name.
            disabled={update.isPending}
            onPress={() => addName(name)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

export function MatchAdviceCard({ onClose }) {
  const { t } = useTranslation('discover');
  const navigation = useNavigation();
  const { city, goals } = useCurrentMember();
  const { data: advice } = useMatchAdvice();
  const reminders = [
    !city && t('advice.missingCity'),
    goals.length === 0 && t('advice.missingGoals'),
  ].filter(Boolean);

  return (
    <Card className="mb-3 gap-3">
      <View className="flex-row items-center gap-2.5">
        <IconTile icon="creation" />
        <View className="flex-1">
          <Text variant="heading" role="heading">
            {t('advice.title')}
          </Text>
          <Text variant="caption" color="muted">
            {t('advice.message')}
          </Text>
        </View>
        <View className="-mr-3 -mt-3 self-start">
          <IconButton
            icon="close"
            size={18}
            color="muted"
            label={t('advice.hide')}
            onPress={onClose}
          />
        </View>
      </View>
      <SuggestedTags field="skills" names={advice?.skills} />
      <SuggestedTags field="interests" names={advice?.interests} />
      {reminders.length > 0 && (
        <Text variant="caption" color="muted">
          {reminders.join(' ')}
        </Text>
      )}
      <Button
        variant="secondary"
        isCompact
        label={t('editProfile')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Card>
  );
}
