import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useCompletion,
  useMarkCompletionSeen,
  useSendEndorsements,
} from '../../api/completion';
import { Button } from '../../components/controls/Button';
import { Icon } from '../../components/display/Icon';
import { Tag } from '../../components/display/Tag';
import { Text } from '../../components/display/Text';
import { ErrorNotice } from '../../components/feedback/Notice';
import { QueryState } from '../../components/feedback/QueryState';
import { useToast } from '../../components/feedback/ToastProvider';
import { ScreenHeader, SectionHeader } from '../../components/layout/Headers';
import {
  Screen,
  ScreenBody,
  ScreenFooter,
} from '../../components/layout/Screen';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { TeammateCard } from './TeammateCard';

function Congratulations({ title, points }) {
  const { t } = useTranslation('profile');
  return (
    <View className="items-center gap-1.5">
      <View className="mb-1 h-20 w-20 items-center justify-center rounded-full bg-successTint">
        <Icon name="medal" size={44} color="success" />
      </View>
      <Text variant="title" className="text-center">
        {t('completed.title')}
      </Text>
      <Text color="muted" className="text-center">
        {t('completed.message', { title })}
      </Text>
      <Tag
        tone="success"
        icon="shield-check"
        label={t('completed.points', { points })}
      />
    </View>
  );
}

function SendActions({ collaborationId, endorsements }) {
  const { t } = useTranslation('profile');
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  const send = useSendEndorsements(collaborationId);
  const isNarrow = useIsNarrow();
  const count = endorsements.length;

  function sendEndorsements() {
    send.mutate(endorsements, {
      onSuccess: () => {
        showToast(t('completed.sent', { count }));
        closeScreen();
      },
    });
  }

  return (
    <>
      {send.error && <ErrorNotice message={send.error.message} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          label={t('completed.later')}
          onPress={closeScreen}
        />
        <View className="grow">
          <Button
            label={t(isNarrow ? 'completed.sendShort' : 'completed.send', {
              count,
            })}
            accessibilityLabel={t('completed.send', { count })}
            disabled={count === 0}
            isBusy={send.isPending}
            onPress={sendEndorsements}
          />
        </View>
      </View>
    </>
  );
}

function CompletionContent({ collaborationId, completion }) {
  const { t } = useTranslation('profile');
  const closeScreen = useCloseScreen();
  const [skillsByMemberId, setSkillsByMemberId] = useState({});
  const { mutate: markSeen } = useMarkCompletionSeen(collaborationId);
  const { isSeen, teammates } = completion;
  const unendorsedTeammates = teammates.filter(
    teammate => !teammate.endorsedSkill,
  );
  const endorsements = unendorsedTeammates
    .map(({ member }) => ({
      toId: member.id,
      skill: skillsByMemberId[member.id],
    }))
    .filter(endorsement => endorsement.skill);

  useEffect(() => {
    if (!isSeen) {
      markSeen();
    }
  }, [isSeen, markSeen]);

  return (
    <>
      <ScreenBody>
        <Congratulations
          title={completion.title}
          points={completion.completionPoints}
        />
        {teammates.length > 0 && (
          <View className="mt-1">
            <SectionHeader title={t('completed.endorseTitle')} />
            <Text variant="caption" color="muted">
              {t('completed.endorseHint', {
                points: completion.endorsementPoints,
              })}
            </Text>
          </View>
        )}
        {teammates.map(teammate => (
          <TeammateCard
            key={teammate.member.id}
            teammate={teammate}
            selectedSkill={skillsByMemberId[teammate.member.id]}
            onSelectSkill={skill =>
              setSkillsByMemberId({
                ...skillsByMemberId,
                [teammate.member.id]: skill,
              })
            }
          />
        ))}
      </ScreenBody>
      <ScreenFooter>
        {unendorsedTeammates.length > 0 ? (
          <SendActions
            collaborationId={collaborationId}
            endorsements={endorsements}
          />
        ) : (
          <Button label={t('completed.done')} onPress={closeScreen} />
        )}
      </ScreenFooter>
    </>
  );
}

export function CompletedScreen({ route }) {
  const { collaborationId } = route.params;
  return (
    <Screen>
      <ScreenHeader isModal />
      <QueryState query={useCompletion(collaborationId)}>
        {completion => (
          <CompletionContent
            collaborationId={collaborationId}
            completion={completion}
          />
        )}
      </QueryState>
    </Screen>
  );
}
