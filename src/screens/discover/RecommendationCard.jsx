import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { IconTile } from '../../components/display/IconTile';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { TYPE_STYLES } from '../../constants/collaborations';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { joinFacts } from '../../utils/facts';
import { describeHours } from '../collaborations/descriptions';
import { CardFooter } from './CardFooter';
import { summarizeRecommendation, summarizeTerms } from './matchText';
import { ReasonLine } from './ReasonLine';
import { useOpenCollaboration } from './useOpenCollaboration';

function RoleButton({ recommendation, isCompact, children }) {
  const { id, role, collaboration, matchReasons } = recommendation;
  const openCollaboration = useOpenCollaboration();
  const isLargeText = useIsLargeText();
  const numberOfLines = isCompact && !isLargeText ? 1 : 3;
  const { skills, goals } = matchReasons;
  // One line holds two kinds of reason.
  const omitsInterests = isCompact && skills.length > 0 && goals.length > 0;
  return (
    <Pressable
      role="button"
      onPress={() => openCollaboration(id)}
      className="-m-4 grow gap-1.5 p-4 active:opacity-60"
    >
      <View className="flex-row items-center gap-2.5 pr-5">
        <IconTile {...TYPE_STYLES[collaboration.type]} />
        <View className="flex-1">
          <Text variant="bodyStrong" numberOfLines={numberOfLines}>
            {role.name}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={numberOfLines}>
            {collaboration.title}
          </Text>
        </View>
      </View>
      {children}
      <ReasonLine
        text={summarizeRecommendation(
          omitsInterests ? { ...matchReasons, interests: [] } : matchReasons,
        )}
        numberOfLines={numberOfLines}
      />
    </Pressable>
  );
}

function DismissButton({ recommendation, onDismiss }) {
  const { t } = useTranslation('discover');
  const { id, role, collaboration } = recommendation;
  return (
    <View className="absolute right-0 top-0">
      <IconButton
        icon="close"
        size={18}
        color="muted"
        label={t('recommendations.dismissRole', {
          role: role.name,
          title: collaboration.title,
        })}
        onPress={() => onDismiss(id)}
      />
    </View>
  );
}

/** The compact form, for the row on Discover. */
export function RecommendationTile({ recommendation, width, onDismiss }) {
  return (
    <Card className="" style={{ width }}>
      <RoleButton recommendation={recommendation} isCompact />
      <DismissButton recommendation={recommendation} onDismiss={onDismiss} />
    </Card>
  );
}

export function RecommendationCard({ recommendation, onDismiss }) {
  const { role, collaboration } = recommendation;
  return (
    <Card>
      <RoleButton recommendation={recommendation}>
        <Text variant="caption" color="muted" className="mt-1">
          {joinFacts(
            summarizeTerms(collaboration),
            describeHours(role.hoursPerWeek),
          )}
        </Text>
      </RoleButton>
      <CardFooter
        owner={collaboration.owner}
        openSeats={role.seats - role.filled}
      />
      <DismissButton recommendation={recommendation} onDismiss={onDismiss} />
    </Card>
  );
}
