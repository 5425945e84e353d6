import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../../components/display/Tag';
import { useIsOnline } from '../../../hooks/useIsOnline';

// On a good connection the acknowledgement arrives within this time, and the tag would flicker.
const ONLINE_DELAY_MS = 700;

export function PendingTag() {
  const { t } = useTranslation('workspace');
  const isOnline = useIsOnline();
  const [isVisible, setIsVisible] = useState(!isOnline);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), ONLINE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    isVisible && (
      <Tag tone="warning" icon="clock-outline" label={t('queue.pending')} />
    )
  );
}
