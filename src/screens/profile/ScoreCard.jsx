import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/display/Icon';
import { Tag } from '../../components/display/Tag';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { formatDate } from '../../utils/dates';
import { formatPoints } from './formatting';
import { TrustGraph } from './TrustGraph';

/** The change over the whole history, or on the day at `selectedIndex`. */
function ChangeTag({ history, selectedIndex }) {
  const { t } = useTranslation('profile');
  const isDay = selectedIndex !== null;
  const [from, to] = isDay
    ? [Math.max(0, selectedIndex - 1), selectedIndex]
    : [0, history.length - 1];
  const change = history[to].score - history[from].score;
  if (change === 0) {
    return null;
  }
  return (
    <Tag
      tone={change > 0 ? 'success' : 'error'}
      icon={change > 0 ? 'trending-up' : 'trending-down'}
      label={t(isDay ? 'score.dayChange' : 'score.change', {
        change: formatPoints(change),
        dayCount: history.length,
      })}
    />
  );
}

export function ScoreCard({ trust, onOpenPoints }) {
  const { t } = useTranslation('profile');
  const [selectedIndex, setSelectedIndex] = useState(null);
  const { history, maxScore } = trust;
  const day = selectedIndex === null ? null : history[selectedIndex];
  const score = day ? day.score : trust.trustScore;

  return (
    <Card className="gap-1 pb-0">
      <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label" color="muted">
          {day ? formatDate(day.date) : t('score.title')}
        </Text>
        <ChangeTag history={history} selectedIndex={selectedIndex} />
      </View>
      <View
        accessible
        role="img"
        aria-label={t('score.label', { score, maxScore })}
        className="-mt-1 flex-row items-baseline gap-1.5"
      >
        <Text variant="display" role="none" style={styles.score}>
          {t('number', { value: score })}
        </Text>
        <Text color="muted">{t('score.outOf', { maxScore })}</Text>
      </View>
      <TrustGraph
        history={history}
        maxScore={maxScore}
        selectedIndex={selectedIndex}
        onSelectIndex={setSelectedIndex}
      />
      <Pressable
        role="button"
        onPress={onOpenPoints}
        className="mt-2 min-h-12 flex-row items-center gap-3 border-t border-border active:opacity-60"
      >
        <Text variant="label" className="flex-1">
          {t('points.title')}
        </Text>
        <Icon name="chevron-right" color="muted" />
      </Pressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  score: { fontSize: 40, lineHeight: 50 },
});
