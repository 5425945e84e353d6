import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Timeline from 'react-native-timeline-flatlist';
import { IconButton } from '../../../components/controls/IconButton';
import { Icon } from '../../../components/display/Icon';
import { Text } from '../../../components/display/Text';
import { GAP, MIN_TOUCH_TARGET } from '../../../constants/tokens';
import { useTheme } from '../../../theme/ThemeProvider';
import { formatDate } from '../../../utils/dates';
import { countDaysUntil, formatTimeUntil } from '../dueDates';
import { tabStyles } from '../TabLayout';
import { useWorkspace } from '../WorkspaceContext';

const DATE_WIDTH = 50;
const LINE_WIDTH = 2;
const LINE_MARGIN = 17;
const MAX_DATE_SCALE = 1.4;

const MARKER_STYLES = {
  done: { name: 'check-circle', color: 'success' },
  next: { name: 'radiobox-marked', color: 'primary' },
  later: { name: 'circle-outline', color: 'muted' },
};

function useDateWidth() {
  const { fontScale } = useWindowDimensions();
  return DATE_WIDTH * Math.min(fontScale, MAX_DATE_SCALE);
}

function MilestoneDate({ milestone }) {
  return (
    <View className="pt-[13px]" style={{ width: useDateWidth() }}>
      <Text
        variant="caption"
        color="muted"
        maxFontSizeMultiplier={MAX_DATE_SCALE}
      >
        {formatDate(milestone.dueDate)}
      </Text>
    </View>
  );
}

function MilestoneMarker({ milestone, stage, leadingLineColor, onToggle }) {
  const { t } = useTranslation('workspace');
  const left =
    useDateWidth() + LINE_MARGIN + (LINE_WIDTH - MIN_TOUCH_TARGET) / 2;
  const { name, color } = MARKER_STYLES[stage];
  return (
    <View
      className="absolute h-11 w-11 items-center justify-center"
      style={{ left }}
    >
      {/* The library's line runs beside the whole row. Above the marker, it belongs to the previous row. */}
      <View className="absolute top-0 h-8 w-1 items-center bg-background">
        <View
          className="h-3 w-0.5"
          style={{ backgroundColor: leadingLineColor }}
        />
      </View>
      {onToggle ? (
        <IconButton
          icon={name}
          color={color}
          label={t(milestone.done ? 'milestones.reopen' : 'milestones.finish', {
            title: milestone.title,
          })}
          onPress={() => onToggle(milestone)}
        />
      ) : (
        <Icon name={name} size={24} color={color} />
      )}
    </View>
  );
}

function MilestoneCard({ milestone, stage, onToggle }) {
  const { t } = useTranslation('workspace');
  const { isReadOnly } = useWorkspace();
  const { title, dueDate, done } = milestone;
  const isOpen = !done && !isReadOnly;
  const closedText = t(done ? 'milestones.done' : 'milestones.missed');
  return (
    <View
      role={onToggle ? 'button' : undefined}
      className={`rounded-card border bg-surface px-4 py-[11px] ${
        stage === 'next' ? 'border-primary' : 'border-border'
      }`}
    >
      <Text variant="bodyStrong">{title}</Text>
      <Text
        variant="caption"
        color={isOpen && countDaysUntil(dueDate) < 0 ? 'error' : 'muted'}
      >
        {isOpen ? formatTimeUntil(dueDate) : closedText}
      </Text>
    </View>
  );
}

/** `onEdit` and `onToggle` receive a milestone. `listProps` go to the FlatList. */
export function MilestoneTimeline({ milestones, onEdit, onToggle, listProps }) {
  const { colors } = useTheme();
  const { isOwner, isReadOnly } = useWorkspace();
  const isEditable = isOwner && !isReadOnly;
  const nextMilestone = !isReadOnly && milestones.find(({ done }) => !done);
  const getLineColor = ({ done }) => (done ? colors.success : colors.border);
  const getOpenStage = milestone =>
    milestone === nextMilestone ? 'next' : 'later';

  // Timeline keeps the render functions of its first render, so each row carries what they need.
  const rows = milestones.map((milestone, index) => ({
    milestone,
    stage: milestone.done ? 'done' : getOpenStage(milestone),
    lineColor: getLineColor(milestone),
    leadingLineColor:
      index > 0 ? getLineColor(milestones[index - 1]) : 'transparent',
    onToggle: isEditable ? onToggle : undefined,
  }));

  return (
    <Timeline
      data={rows}
      renderTime={row => <MilestoneDate {...row} />}
      renderCircle={row => <MilestoneMarker {...row} />}
      renderDetail={row => <MilestoneCard {...row} />}
      onEventPress={isEditable ? row => onEdit(row.milestone) : undefined}
      lineWidth={LINE_WIDTH}
      eventContainerStyle={styles.event}
      eventDetailStyle={styles.detail}
      listViewContainerStyle={tabStyles.content}
      options={{ keyExtractor: row => row.milestone.id, ...listProps }}
    />
  );
}

const styles = StyleSheet.create({
  event: { marginLeft: LINE_MARGIN, paddingLeft: 21 },
  detail: { paddingTop: 0, paddingBottom: GAP },
});
