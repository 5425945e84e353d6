import { useEffect, useState } from 'react';
import { Form, useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { useCreateThread } from '../../api/threads';
import { Button } from '../../components/controls/Button';
import { useToast } from '../../components/feedback/ToastProvider';
import { useConfirmDiscard } from '../../components/forms/LeaveGuard';
import { ScreenHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ENUMS } from '../../constants/api';
import { useDraft } from '../../hooks/useDraft';
import { withFormErrors } from '../../utils/validation';
import { ThreadFields } from './ThreadFields';

const EMPTY_THREAD = { kind: 'question', title: '', body: '', tags: [] };

function DraftSaver({ saveDraft }) {
  const { values } = useFormState({ subscription: { values: true } });
  useEffect(() => {
    const hasContent = values.title || values.body || values.tags.length > 0;
    saveDraft(hasContent ? values : undefined);
  }, [values, saveDraft]);
  return null;
}

function NewThreadForm({ navigation, openingValues, saveDraft }) {
  const { t } = useTranslation('community');
  const showToast = useToast();
  const createThread = useCreateThread();
  // Later drafts come from the form, and must not reset it.
  const [initialValues] = useState(openingValues);

  async function postThread(values) {
    const thread = await createThread.mutateAsync(values);
    await saveDraft(undefined);
    showToast(t('form.posted'));
    if (navigation.isFocused()) {
      navigation.replace('Thread', { threadId: thread.id });
    }
  }

  return (
    <Form
      initialValues={initialValues}
      onSubmit={withFormErrors(postThread)}
      subscription={{}}
    >
      {() => (
        <>
          <DraftSaver saveDraft={saveDraft} />
          <ThreadFields submitLabel={t('form.post')} />
        </>
      )}
    </Form>
  );
}

export function NewThreadScreen({ navigation, route }) {
  const { t } = useTranslation('community');
  const confirmDiscard = useConfirmDiscard();
  const { isLoaded, draft, saveDraft } = useDraft('thread');
  const kind =
    ENUMS.ThreadKind.find(option => option === route.params?.kind) ??
    EMPTY_THREAD.kind;

  async function discardDraft() {
    if (await confirmDiscard()) {
      await saveDraft(undefined);
      navigation.goBack();
    }
  }

  return (
    <Screen>
      <ScreenHeader
        isModal
        title={t('newThread')}
        subtitle={draft && t('form.draftSaved')}
      >
        {draft && (
          <Button
            variant="link"
            label={t('actions.discard')}
            onPress={discardDraft}
          />
        )}
      </ScreenHeader>
      {isLoaded && (
        <NewThreadForm
          navigation={navigation}
          openingValues={draft ?? { ...EMPTY_THREAD, kind }}
          saveDraft={saveDraft}
        />
      )}
    </Screen>
  );
}
