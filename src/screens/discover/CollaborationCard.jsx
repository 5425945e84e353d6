import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/display/Icon';
import { SkillTags } from '../../components/display/SkillTags';
import { Tag } from '../../components/display/Tag';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { SplitRow } from '../../components/layout/SplitRow';
import { TYPE_STYLES } from '../../constants/collaborations';
import { joinFacts } from '../../utils/facts';
import { CardFooter } from './CardFooter';
import { summarizeTerms } from './matchText';
import { ReasonLine } from './ReasonLine';

const MAX_SKILL_COUNT = 3;

function TermsLine({ collaboration }) {
  const { t } = useTranslation('discover');
  const { type, isOwn, matchReasons } = collaboration;
  const { icon, tone } = TYPE_STYLES[type] ?? TYPE_STYLES.project;
  return (
    <SplitRow className="min-h-6 gap-1.5">
      <View className="shrink flex-row items-center gap-1.5">
        <Icon name={icon} size={16} color={tone} />
        <View className="shrink">
          <Text variant="label" color={tone} numberOfLines={2}>
            {summarizeTerms(collaboration)}
          </Text>
        </View>
      </View>
      {isOwn && <Tag label={t('card.own')} />}
      {!isOwn && matchReasons?.strength && (
        <Tag tone="primary" label={t(`match.${matchReasons.strength}`)} />
      )}
    </SplitRow>
  );
}

function TitleLine({ collaboration: { title, isPro } }) {
  const { t } = useTranslation('discover');
  return (
    <View className="mt-1 flex-row items-start gap-1.5">
      <View className="flex-1">
        <Text variant="heading" numberOfLines={3}>
          {title}
        </Text>
      </View>
      {isPro && <Tag tone="accent" label={t('card.pro')} />}
    </View>
  );
}

/** The reasons that the ticked skills and the terms line don't show. */
function OtherReasons({ reasons }) {
  const { t } = useTranslation('discover');
  const text = joinFacts(
    reasons.interests.length > 0 &&
      t('card.interests', {
        count: reasons.interests.length,
        names: reasons.interests.join(', '),
      }),
    reasons.sameCity && t('card.sameCity'),
  );
  return text ? <ReasonLine text={text} /> : null;
}

/**
 * `collaboration` is a `CollaborationCard` of the API. A preview needs only `title`, `type`,
 * `model`, `need`, `remote`, `city`, `skills`, `openSeats` and `owner`, and no handlers.
 */
export const CollaborationCard = memo(
  ({ collaboration, onPress, onPressSkill }) => {
    const { id, need, skills, isOwn, matchReasons } = collaboration;
    const reasons = isOwn ? undefined : matchReasons;
    return (
      <Card>
        <Pressable
          role={onPress && 'button'}
          disabled={!onPress}
          onPress={() => onPress(id)}
          className="-mx-4 -mb-2.5 -mt-4 gap-1 px-4 pb-2.5 pt-4 active:opacity-60"
        >
          <TermsLine collaboration={collaboration} />
          <TitleLine collaboration={collaboration} />
          {Boolean(need) && (
            <Text color="muted" numberOfLines={2}>
              {need}
            </Text>
          )}
          {reasons && <OtherReasons reasons={reasons} />}
        </Pressable>
        <SkillTags
          skills={skills}
          matchedSkills={reasons?.skills}
          maxCount={MAX_SKILL_COUNT}
          onPressSkill={onPressSkill}
        />
        <CardFooter
          owner={collaboration.owner}
          openSeats={collaboration.openSeats}
        />
      </Card>
    );
  },
);
