import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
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

function AnswerComposer({ threadId, onPosted }) {
  const { t } = useTranslation('community');
  const showToast = useToast();
  const createAnswer = useCreateAnswer(threadId);

  async function postAnswer(body) {
    const answer = await createAnswer.mutateAsync(body);
    Keyboard.dismiss();
    showToast(t('answer.posted'));
    onPosted(answer);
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

function ThreadContent({ thread, answersQuery, onRefresh }) {
  const { t } = useTranslation('community');
  const isOwn = useCurrentMember().id === thread.author.id;
  const listRef = useRef();
  const newAnswerIdRef = useRef(null);

  // A new answer is the last row, and its height is known only after layout.
  function scrollToNewAnswer(_width, height) {
    if (answersQuery.data?.some(({ id }) => id === newAnswerIdRef.current)) {
      newAnswerIdRef.current = null;
      listRef.current.scrollToOffset({ offset: height });
    }
  }

  return (
    <>
      <QueryList
        ref={listRef}
        query={answersQuery}
        onRefresh={onRefresh}
        onContentSizeChange={scrollToNewAnswer}
        header={<ThreadPost thread={thread} />}
        renderItem={({ item }) => (
          <AnswerCard answer={item} canAccept={isOwn && !thread.hidden} />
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
        <AnswerComposer
          threadId={thread.id}
          onPosted={answer => {
            // With pages left to load, the scroll would interrupt the member later.
            newAnswerIdRef.current = answersQuery.hasNextPage
              ? null
              : answer.id;
          }}
        />
      )}
    </>
  );
}

export function ThreadScreen({ navigation, route }) {
  const { t } = useTranslation('community');
  const { threadId } = route.params;
  const closeScreen = useCloseScreen();
  const threadQuery = useThread(threadId);
  const answersQuery = useAnswers(threadId);
  const thread = hasUsableData(threadQuery) ? threadQuery.data : null;
  const refetchAll = () =>
    Promise.all([threadQuery.refetch(), answersQuery.refetch()]);

  return (
    <Screen>
      <ScreenHeader title={thread && t(`kinds.${thread.kind}.name`)}>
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
          onRefresh={refetchAll}
        />
      ) : (
        <QueryState query={{ ...threadQuery, refetch: refetchAll }} />
      )}
    </Screen>
  );
}
