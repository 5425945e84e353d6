import { useTranslation } from 'react-i18next';
import { Tag } from './Tag';

export function TrustBadge({ score }) {
  const { t } = useTranslation();
  return (
    <Tag
      tone="success"
      icon="shield-check"
      label={score}
      accessible
      role="img"
      aria-label={t('trustScore', { score })}
    />
  );
}
