import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Stop,
  Text as SvgText,
} from 'react-native-svg';
import { Text } from '../../components/display/Text';
import { FONTS } from '../../constants/tokens';
import { useTheme } from '../../theme/ThemeProvider';
import { formatDayOfMonth } from './formatting';
import { computeTicks, createScale } from './graphGeometry';

const HEIGHT = 104;
const AXIS_WIDTH = 32;
// Room for the marker and the tick labels at the edges.
const INSET = 8;
const DRAG_THRESHOLD = 10;

function Gridlines({ ticks, scale, plot }) {
  const { colors } = useTheme();
  return ticks.map(tick => (
    <G key={tick} transform={`translate(0 ${scale.getY(tick)})`}>
      <Line x1={plot.left} x2={plot.right} stroke={colors.border} />
      <SvgText
        y={4}
        fontSize={11}
        fontFamily={FONTS.regular}
        fill={colors.muted}
      >
        {tick}
      </SvgText>
    </G>
  ));
}

function ScoreLine({ scores, scale, plot }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const line = `M${scores.map((score, index) => `${scale.getX(index)},${scale.getY(score)}`).join('L')}`;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.success} stopOpacity={0.28} />
          <Stop offset={1} stopColor={colors.success} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path
        d={`${line}V${plot.bottom}H${plot.left}Z`}
        fill={`url(#${gradientId})`}
      />
      <Path
        d={line}
        fill="none"
        stroke={colors.success}
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </>
  );
}

function Marker({ x, y, plot, hasGuide }) {
  const { colors } = useTheme();
  return (
    <>
      {hasGuide && (
        <Line
          x1={x}
          x2={x}
          y1={plot.top}
          y2={plot.bottom}
          stroke={colors.muted}
          strokeDasharray="3 3"
        />
      )}
      <Circle
        cx={x}
        cy={y}
        r={5.5}
        fill={colors.success}
        stroke={colors.surface}
        strokeWidth={2}
      />
    </>
  );
}

function DateAxis({ history }) {
  const { t } = useTranslation('profile');
  const labels = [
    formatDayOfMonth(history[0].date),
    formatDayOfMonth(history[Math.floor(history.length / 2)].date),
    t('graph.today'),
  ];
  return (
    <View className="flex-row justify-between pl-8">
      {labels.map(label => (
        <Text
          key={label}
          variant="tag"
          color="muted"
          maxFontSizeMultiplier={1.4}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

/** Touching the graph calls `onSelectIndex` with a day's index, and releasing it with null. */
export function TrustGraph({
  history,
  maxScore,
  selectedIndex,
  onSelectIndex,
}) {
  const { t } = useTranslation('profile');
  const [width, setWidth] = useState(0);
  const scores = history.map(day => day.score);
  const ticks = computeTicks(scores, maxScore);
  const plot = {
    left: AXIS_WIDTH,
    right: width - INSET,
    top: INSET,
    bottom: HEIGHT - INSET,
  };
  const scale = createScale({ dayCount: scores.length, ticks, plot });
  const lastIndex = scores.length - 1;
  const markedIndex = selectedIndex ?? lastIndex;

  const selectDay = event => onSelectIndex(scale.getNearestIndex(event.x));
  // Only a horizontal drag activates the gesture, so the screen still scrolls.
  const scrubGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(selectDay)
    .onUpdate(selectDay)
    .onFinalize(() => onSelectIndex(null));

  return (
    <GestureDetector gesture={scrubGesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={t('graph.summary', {
          dayCount: scores.length,
          date: formatDayOfMonth(history[0].date),
          first: scores[0],
          last: scores[lastIndex],
          lowest: Math.min(...scores),
          highest: Math.max(...scores),
        })}
        collapsable={false}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <Svg width="100%" height={HEIGHT} aria-hidden>
          {width > 0 && (
            <>
              <Gridlines ticks={ticks} scale={scale} plot={plot} />
              <ScoreLine scores={scores} scale={scale} plot={plot} />
              <Marker
                x={scale.getX(markedIndex)}
                y={scale.getY(scores[markedIndex])}
                plot={plot}
                hasGuide={selectedIndex !== null}
              />
            </>
          )}
        </Svg>
        <DateAxis history={history} />
      </View>
    </GestureDetector>
  );
}
