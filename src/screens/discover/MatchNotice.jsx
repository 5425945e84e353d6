import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { describeMatch } from './matchText';

/** Says why a collaboration matches. It renders nothing without a shared skill or interest. */
export function MatchNotice({ reasons }) {
  const { t } = useTranslation('discover');
  const message = reasons && describeMatch(reasons);
  if (!message) {
    return null;
  }
  return (
    <Notice
      icon="creation"
      title={t(`match.noticeTitle.${reasons.strength ?? 'partial'}`)}
      message={message}
    />
  );
}
