import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useCurrentMember } from '../../api/currentMember';
import { useAnswers, useCreateAnswer, useThread } from '../../api/threads';
import { EmptyState } from '../../components/feedback/EmptyState';
import {
  hasUsableData,
  QueryState,
} from '../../components/feedback/QueryState';
import { useToast } from '../../components/feedback/ToastProvider';
import { Composer } from '../../components/forms/Composer';
import { ScreenHeader } from '../../components/layout/Headers';
import { QueryList } from '../../components/layout/QueryList';
import { Screen, ScreenFooter } from '../../components/layout/Screen';
import { LIMITS } from '../../constants/api';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { AnswerCard } from './AnswerCard';
import { PostMenu } from './PostMenu';
import { ThreadPost } from './ThreadPost';

// Scrolling to the answers stops this far before them, which keeps their heading in view.
const ANSWERS_HEADING_HEIGHT = 32;

function AnswerComposer({ threadId, onPosted }) {
  const { t } = useTranslation('community');
  const showToast = useToast();
  const createAnswer = useCreateAnswer(threadId);

  async function postAnswer(body) {
    const answer = await createAnswer.mutateAsync(body);
    Keyboard.dismiss();
    showToast(t('answer.posted'));
    onPosted(answer.id);
  }

  return (
    <ScreenFooter>
      <Composer
        draftName={`answer:${threadId}`}
        label={t('answer.write')}
        submitLabel={t('answer.post')}
        submitIcon="send"
        limits={LIMITS.AnswerInput.body}
        isBusy={createAnswer.isPending}
        onSubmit={postAnswer}
        multiline
      />
    </ScreenFooter>
  );
}

function ThreadContent({
  thread,
  answersQuery,
  newAnswerId,
  onPosted,
  onRefresh,
}) {
  const { t } = useTranslation('community');
  const isOwn = useCurrentMember().id === thread.author.id;
  const listRef = useRef();
  const postHeightRef = useRef(0);
  const revealedIdRef = useRef();

  function storePostHeight({ nativeEvent }) {
    postHeightRef.current = nativeEvent.layout.height;
  }

  function revealNewAnswer() {
    if (revealedIdRef.current !== newAnswerId) {
      revealedIdRef.current = newAnswerId;
      const offset = postHeightRef.current - ANSWERS_HEADING_HEIGHT;
      listRef.current.scrollToOffset({ offset });
    }
  }

  return (
    <>
      <QueryList
        ref={listRef}
        query={answersQuery}
        onRefresh={onRefresh}
        header={
          <View onLayout={storePostHeight}>
            <ThreadPost thread={thread} />
          </View>
        }
        renderItem={({ item }) => (
          <View
            onLayout={item.id === newAnswerId ? revealNewAnswer : undefined}
          >
            <AnswerCard answer={item} canAccept={isOwn && !thread.hidden} />
          </View>
        )}
        empty={
          thread.hidden ? null : (
            <EmptyState
              icon="comment-outline"
              title={t('thread.noAnswersTitle')}
              message={t(
                isOwn
                  ? 'thread.noAnswersOwn'
                  : `kinds.${thread.kind}.answerPrompt`,
              )}
            />
          )
        }
      />
      {!thread.hidden && (
        <AnswerComposer threadId={thread.id} onPosted={onPosted} />
      )}
    </>
  );
}

export function ThreadScreen({ navigation, route }) {
  const { t } = useTranslation('community');
  const { threadId } = route.params;
  const closeScreen = useCloseScreen();
  const threadQuery = useThread(threadId);
  // A new answer ranks last, possibly on an unloaded page, so it is pinned until the screen closes.
  const [newAnswerId, setNewAnswerId] = useState();
  const answersQuery = useAnswers(threadId, newAnswerId);
  const thread = hasUsableData(threadQuery) ? threadQuery.data : null;
  const refetchAll = () =>
    Promise.all([threadQuery.refetch(), answersQuery.refetch()]);

  return (
    <Screen>
      <ScreenHeader
        title={t(thread ? `kinds.${thread.kind}.name` : 'thread.title')}
      >
        {thread && (
          <PostMenu
            post={thread}
            onEdit={() => navigation.navigate('EditThread', { threadId })}
            onRemoved={closeScreen}
          />
        )}
      </ScreenHeader>
      {thread ? (
        <ThreadContent
          thread={thread}
          answersQuery={answersQuery}
          newAnswerId={newAnswerId}
          onPosted={setNewAnswerId}
          onRefresh={refetchAll}
        />
      ) : (
        <QueryState query={{ ...threadQuery, refetch: refetchAll }} />
      )}
    </Screen>
  );
}
