import { useState } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { useThread, useUpdatePost } from '../../api/threads';
import { QueryState } from '../../components/feedback/QueryState';
import { useToast } from '../../components/feedback/ToastProvider';
import { LeaveGuard } from '../../components/forms/LeaveGuard';
import { ScreenHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { withFormErrors } from '../../utils/validation';
import { ThreadFields } from './ThreadFields';

function EditThreadForm({ thread }) {
  const { t } = useTranslation('community');
  const showToast = useToast();
  const closeScreen = useCloseScreen();
  const updateThread = useUpdatePost(thread);
  const { kind, title, body, tags } = thread;
  // A refetch of the thread must not reset the form.
  const [initialValues] = useState({ kind, title, body, tags });

  async function saveThread(values) {
    await updateThread.mutateAsync(values);
    showToast(t('thread.saved'));
    closeScreen();
  }

  return (
    <Form initialValues={initialValues} onSubmit={withFormErrors(saveThread)}>
      {() => (
        <>
          <LeaveGuard />
          <ThreadFields submitLabel={t('actions.save')} />
        </>
      )}
    </Form>
  );
}

export function EditThreadScreen({ route }) {
  const { t } = useTranslation('community');
  const query = useThread(route.params.threadId);
  return (
    <Screen>
      <ScreenHeader isModal title={t('thread.edit')} />
      <QueryState query={query}>
        {thread => <EditThreadForm thread={thread} />}
      </QueryState>
    </Screen>
  );
}
