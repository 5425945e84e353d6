import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { formatDate } from '../../../utils/dates';
import { getShortName } from '../../../utils/text';
import { isRoleFull } from '../../applications/seats';
import { listMissingFields } from '../form/formValidation';
import { isVisitor } from '../permissions';

const NOTICE_STYLES = {
  hidden: { tone: 'warning', icon: 'eye-off-outline' },
  incomplete: { tone: 'warning', icon: 'pencil-outline' },
  draft: { tone: 'neutral', icon: 'lock-outline' },
  completed: { tone: 'accent', icon: 'flag-checkered' },
  cancelled: { tone: 'error', icon: 'cancel' },
  invited: { tone: 'accent', icon: 'email-outline' },
  underway: { tone: 'neutral', icon: 'progress-clock' },
};

function getNoticeKind(collaboration) {
  const { status, hidden, roles } = collaboration;
  if (hidden) {
    return 'hidden';
  }
  if (status === 'draft') {
    return listMissingFields(collaboration).length > 0 ? 'incomplete' : 'draft';
  }
  if (status === 'completed' || status === 'cancelled') {
    return status;
  }
  const openRoles = roles.filter(role => !isRoleFull(role));
  if (!isVisitor(collaboration) || openRoles.length === 0) {
    return null;
  }
  if (openRoles.some(role => role.isInvited)) {
    return 'invited';
  }
  return status === 'in_progress' ? 'underway' : null;
}

/** Explains what the collaboration's state means for the viewer. */
export function StatusNotice({ collaboration }) {
  const { t } = useTranslation('collaborations');
  const kind = getNoticeKind(collaboration);
  if (!kind) {
    return null;
  }
  const { owner, endedAt } = collaboration;
  const textValues = {
    name: getShortName(owner),
    date: endedAt && formatDate(endedAt),
    fields: listMissingFields(collaboration)
      .map(name => t(`detail.missingFields.${name}`))
      .join(', '),
  };
  return (
    <Notice
      {...NOTICE_STYLES[kind]}
      title={t(`detail.notices.${kind}.title`, textValues)}
      message={t(`detail.notices.${kind}.message`, textValues)}
    />
  );
}
