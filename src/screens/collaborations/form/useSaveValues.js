import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  fetchCollaboration,
  useSaveCollaboration,
} from '../../../api/collaborations';
import { useCurrentMember } from '../../../api/currentMember';
import { useToast } from '../../../components/feedback/ToastProvider';
import { LIMITS } from '../../../constants/api';
import { createUuid } from '../../../utils/uuid';
import { usePublish } from '../usePublish';
import {
  convertToFormValues,
  convertToRequestBody,
  describeEdit,
} from './formValues';
import { buildUnsavedWork, useUnsavedWork } from './useUnsavedWork';

const MAX_TOPICS = LIMITS.CollaborationCreate.topics.maxItems;
const REPEATED_CREATE_CODES = ['already_published', 'already_edited'];

/** Returns `saved` without its `unconfirmedSave`, and with that save's changes if the server applied them. */
async function resolveUnconfirmedSave({ unconfirmedSave, ...saved }) {
  if (!unconfirmedSave) {
    return saved;
  }
  const { saveId, changes } = unconfirmedSave;
  const { saveIds } = await fetchCollaboration(saved.id);
  if (!saveIds.includes(saveId)) {
    return saved;
  }
  return {
    ...saved,
    values: { ...saved.values, ...changes },
    restoredBase: saved.restoredBase && { ...saved.restoredBase, ...changes },
  };
}

/**
 * `saved` is the `{id, clientId, values}` that the server holds (no `id` before the first save),
 * with the `restoredBase` of `unsavedWork` until that work is saved or discarded.
 * Its `unconfirmedSave` is the `{saveId, changes}` of an update whose outcome is unknown.
 * `saveValues(values, {shouldPublish})` opens Detail on success.
 */
export function useSaveValues(collaboration, unsavedWork) {
  const { t } = useTranslation('collaborations');
  const navigation = useNavigation();
  const showToast = useToast();
  const { interests } = useCurrentMember();
  const saveCollaboration = useSaveCollaboration();
  const { publishDraft } = usePublish();
  const [saved, setSaved] = useState(() => ({
    id: collaboration?.id,
    clientId: unsavedWork?.clientId ?? createUuid(),
    restoredBase: unsavedWork?.base,
    unconfirmedSave: unsavedWork?.unconfirmedSave,
    values: convertToFormValues(
      collaboration ?? { topics: interests.slice(0, MAX_TOPICS) },
    ),
  }));
  const { saveDraft: storeWork } = useUnsavedWork(saved.id);

  async function sendCreate(values) {
    try {
      return await saveCollaboration.mutateAsync({
        clientId: saved.clientId,
        ...convertToRequestBody(values),
      });
    } catch (error) {
      if (REPEATED_CREATE_CODES.includes(error.code)) {
        // The member has been told, so another attempt means another collaboration.
        setSaved({ ...saved, clientId: createUuid() });
      }
      throw error;
    }
  }

  /** Omits unchanged fields, so it cannot undo a concurrent change to them. */
  async function sendUpdate(values) {
    const confirmed = await resolveUnconfirmedSave(saved);
    const { changes, base } = describeEdit(values, confirmed);
    const saveId = createUuid();
    const pending = { ...confirmed, unconfirmedSave: { saveId, changes } };
    setSaved(pending);
    // The form may have closed during the await, and then no longer stores its work.
    storeWork(buildUnsavedWork(values, pending));
    try {
      return await saveCollaboration.mutateAsync({
        id: saved.id,
        saveId,
        ...convertToRequestBody(changes, base),
      });
    } catch (error) {
      if (!error.isRetryable) {
        setSaved(confirmed);
      }
      throw error;
    }
  }

  async function saveValues(values, { shouldPublish }) {
    const sendValues = saved.id ? sendUpdate : sendCreate;
    const { id, status } = await sendValues(values);
    storeWork(undefined);
    setSaved({ id, clientId: saved.clientId, values });
    if (!shouldPublish || status !== 'draft') {
      showToast(t(status === 'draft' ? 'form.draftSaved' : 'form.saved'));
    } else if (!(await publishDraft(id))) {
      return;
    }
    // The member can close the form while the request is in flight.
    if (navigation.isFocused()) {
      navigation.popTo('CollaborationDetail', { collaborationId: id });
    }
  }

  /** The restored `clientId` may belong to a stored draft, which the next save must not replace. */
  function discardRestoredWork() {
    setSaved({ id: saved.id, clientId: createUuid(), values: saved.values });
  }

  return { saved, saveValues, discardRestoredWork };
}
