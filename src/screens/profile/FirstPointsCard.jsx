import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/controls/ListRow';
import { Tag } from '../../components/display/Tag';
import { RowGroup } from '../../components/layout/Card';
import { SectionHeader } from '../../components/layout/Headers';
import { formatPoints } from './formatting';
import { KIND_STYLES } from './kindStyles';

const FIRST_STEPS = [
  { kind: 'answer_accepted', tab: 'Community' },
  { kind: 'task_done', tab: 'Discover' },
  { kind: 'collab_completed', tab: 'MyCollaborations' },
];

export function FirstPointsCard({ pointsByKind }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const getPoints = kind =>
    pointsByKind.find(rule => rule.kind === kind).pointsPerEvent;
  return (
    <>
      <SectionHeader title={t('firstPoints.title')} />
      <RowGroup>
        {FIRST_STEPS.map(({ kind, tab }) => (
          <ListRow
            key={kind}
            icon={KIND_STYLES[kind].icon}
            label={t(`firstPoints.${kind}.label`)}
            description={t(`firstPoints.${kind}.description`)}
            trailing={
              <Tag tone="success" label={formatPoints(getPoints(kind))} />
            }
            onPress={() => navigation.popTo('Tabs', { screen: tab })}
          />
        ))}
      </RowGroup>
    </>
  );
}
