import { useTranslation } from 'react-i18next';
import { useDraft } from '../../../hooks/useDraft';
import { UnsentCard } from './UnsentCard';

/** `kind` is 'message' or 'task'. */
export function getDraftName(kind, collaborationId) {
  return `${kind}:${collaborationId}`;
}

/** Shows the text that a Composer held when the workspace closed to the member. */
export function UnsentDraft({ draftName }) {
  const { t } = useTranslation('workspace');
  const { draft, saveDraft } = useDraft(draftName);
  if (!draft?.trim()) {
    return null;
  }
  return (
    <UnsentCard
      text={draft}
      reason={t('queue.unsentDraft')}
      hasFailed
      numberOfLines={2}
      onDiscard={() => saveDraft(undefined)}
    />
  );
}
