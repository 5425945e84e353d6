import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSetAccepted, useUpdatePost } from '../../api/threads';
import { Button } from '../../components/controls/Button';
import { Icon } from '../../components/display/Icon';
import { MemberByline } from '../../components/display/MemberRow';
import { Text } from '../../components/display/Text';
import { useToast } from '../../components/feedback/ToastProvider';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { LIMITS } from '../../constants/api';
import { useToastedRequest } from '../../hooks/useToastedRequest';
import { PostAge } from './PostAge';
import { HiddenPostNotice, PostBody } from './PostBody';
import { PostMenu } from './PostMenu';
import { UpvoteButton } from './UpvoteButton';

function EditAnswerSheet({ answer, onClose }) {
  const { t } = useTranslation('community');
  const showToast = useToast();
  const updateAnswer = useUpdatePost(answer);

  async function saveAnswer(changes) {
    await updateAnswer.mutateAsync(changes);
    showToast(t('answer.saved'));
  }

  return (
    <FormSheet
      title={t('answer.edit')}
      initialValues={{ body: answer.body }}
      isBusy={updateAnswer.isPending}
      onSave={saveAnswer}
      onClose={onClose}
    >
      <TextField
        name="body"
        label={t('answer.body')}
        limits={LIMITS.AnswerInput.body}
        multiline
      />
    </FormSheet>
  );
}

function AcceptedLabel() {
  const { t } = useTranslation('community');
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon name="check-circle" size={18} color="success" />
      <Text variant="label" color="success" className="shrink">
        {t('answer.acceptedLabel')}
      </Text>
    </View>
  );
}

/** `canAccept` is true for the author of a thread that is not hidden. */
export function AnswerCard({ answer, canAccept }) {
  const { t } = useTranslation('community');
  const awaitWithToast = useToastedRequest();
  const setAccepted = useSetAccepted(answer);
  const [isEditing, setIsEditing] = useState(false);
  const { isAccepted, author } = answer;

  function toggleAcceptance() {
    awaitWithToast(
      setAccepted.mutateAsync(!isAccepted),
      t(isAccepted ? 'answer.unaccepted' : 'answer.accepted'),
    );
  }

  const unacceptAction = canAccept &&
    isAccepted && {
      icon: 'undo',
      label: t('answer.unaccept'),
      onPress: toggleAcceptance,
    };

  return (
    <View
      className={`gap-1 rounded-card border bg-surface px-4 pb-3 pt-1.5 ${isAccepted ? 'border-success' : 'border-border'}`}
    >
      <View className="-mr-3 flex-row items-center justify-between">
        <MemberByline member={author} />
        <PostMenu
          post={answer}
          label={t('answer.options', { name: author.displayName })}
          extraActions={[unacceptAction]}
          onEdit={() => setIsEditing(true)}
        />
      </View>
      <View className="gap-2.5">
        <HiddenPostNotice post={answer} />
        {isAccepted && <AcceptedLabel />}
        <PostBody text={answer.body} />
      </View>
      <View className="mt-1 flex-row flex-wrap items-center justify-end gap-2">
        <View className="grow">
          <PostAge post={answer} />
        </View>
        {canAccept && !isAccepted && !answer.hidden && (
          <Button
            variant="link"
            icon="check"
            label={t('answer.accept')}
            isBusy={setAccepted.isPending}
            onPress={toggleAcceptance}
          />
        )}
        <UpvoteButton post={answer} />
      </View>
      {isEditing && (
        <EditAnswerSheet answer={answer} onClose={() => setIsEditing(false)} />
      )}
    </View>
  );
}
