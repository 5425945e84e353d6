import { useTranslation } from 'react-i18next';
import { MemberByline } from '../../components/display/MemberRow';
import { Text } from '../../components/display/Text';
import { SplitRow } from '../../components/layout/SplitRow';

export function CardFooter({ owner, openSeats }) {
  const { t } = useTranslation('discover');
  return (
    <SplitRow className="-mb-3 gap-x-2 border-t border-border pt-0.5">
      <MemberByline member={owner} />
      <Text variant="caption" color="muted" className="shrink-0">
        {t('card.openSeats', { count: openSeats })}
      </Text>
    </SplitRow>
  );
}
