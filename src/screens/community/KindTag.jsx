import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/display/Tag';

export const KIND_STYLES = {
  question: { icon: 'help-circle', tone: 'primary' },
  advice: { icon: 'sign-direction', tone: 'success' },
  feedback: { icon: 'comment-quote', tone: 'error' },
  insight: { icon: 'chart-timeline-variant-shimmer', tone: 'warning' },
  validation: { icon: 'lightbulb', tone: 'accent' },
};

export function KindTag({ kind }) {
  const { t } = useTranslation('community');
  return <Tag label={t(`kinds.${kind}.name`)} {...KIND_STYLES[kind]} />;
}
