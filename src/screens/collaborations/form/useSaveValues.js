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
  pickChanges,
} from './formValues';
import { mergeMilestones } from './mergeMilestones';
import { useUnsavedWork } from './useUnsavedWork';

const MAX_TOPICS = LIMITS.CollaborationCreate.topics.maxItems;

/** Omits unchanged fields and merges milestones, so an edit cannot undo a teammate's change. */
async function buildUpdate(values, saved) {
  const update = { id: saved.id, ...pickChanges(values, saved.values) };
  if (update.milestones) {
    const collaboration = await fetchCollaboration(saved.id);
    update.milestones = mergeMilestones({
      base: saved.values.milestones,
      edited: values.milestones,
      latest: collaboration.milestones,
    });
  }
  return update;
}

/**
 * Returns `saved`, the `{id, clientId, values}` that the server holds (no `id` before the first
 * save), and `saveValues(values, {shouldPublish})`, which opens Detail on success.
 */
export function useSaveValues(collaboration, storedClientId) {
  const { t } = useTranslation('collaborations');
  const navigation = useNavigation();
  const showToast = useToast();
  const { interests } = useCurrentMember();
  const saveCollaboration = useSaveCollaboration();
  const { publish } = usePublish();
  const [saved, setSaved] = useState(() => ({
    id: collaboration?.id,
    clientId: storedClientId ?? createUuid(),
    values: convertToFormValues(
      collaboration ?? { topics: interests.slice(0, MAX_TOPICS) },
    ),
  }));
  const { saveDraft: storeWork } = useUnsavedWork(saved.id);

  async function sendValues(values) {
    const fields = saved.id
      ? await buildUpdate(values, saved)
      : { clientId: saved.clientId, ...values };
    try {
      return await saveCollaboration.mutateAsync(convertToRequestBody(fields));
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
    setSaved({ ...saved, id, values });
    if (!shouldPublish || status !== 'draft') {
      showToast(t(status === 'draft' ? 'form.draftSaved' : 'form.saved'));
    } else if (!(await publish(id))) {
      return;
    }
    // The member can close the form while the request is in flight.
    if (navigation.isFocused()) {
      navigation.popTo('CollaborationDetail', { collaborationId: id });
    }
  }

  return { saved, saveValues };
}
