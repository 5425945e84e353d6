import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveCollaboration } from '../../../api/collaborations';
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
import { useUnsavedWork } from './useUnsavedWork';

const MAX_TOPICS = LIMITS.CollaborationCreate.topics.maxItems;

/** An update omits unchanged fields, so it cannot undo a concurrent change to them. */
function buildRequest(values, saved) {
  if (!saved.id) {
    return { clientId: saved.clientId, ...convertToRequestBody(values) };
  }
  const { changes, base } = describeEdit(values, saved);
  return { id: saved.id, ...convertToRequestBody(changes, base) };
}

/**
 * `saved` is the `{id, clientId, values}` that the server holds (no `id` before the first save),
 * with the `restoredBase` of `unsavedWork` until that work is saved or discarded.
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
    values: convertToFormValues(
      collaboration ?? { topics: interests.slice(0, MAX_TOPICS) },
    ),
  }));
  const { saveDraft: storeWork } = useUnsavedWork(saved.id);

  async function sendValues(values) {
    try {
      return await saveCollaboration.mutateAsync(buildRequest(values, saved));
    } catch (error) {
      if (error.code === 'already_published') {
        // The member has been told, so another attempt means another collaboration.
        setSaved({ ...saved, clientId: createUuid() });
      }
      throw error;
    }
  }

  async function saveValues(values, { shouldPublish }) {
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

  function discardRestoredBase() {
    setSaved({ ...saved, restoredBase: undefined });
  }

  return { saved, saveValues, discardRestoredBase };
}
