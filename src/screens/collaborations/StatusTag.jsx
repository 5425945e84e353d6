import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/display/Tag';
import { STATUS_TONES } from '../../constants/collaborations';

export function StatusTag({ status }) {
  const { t } = useTranslation();
  return <Tag label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
