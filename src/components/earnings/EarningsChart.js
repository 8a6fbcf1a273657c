import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles/tokens';
import { formatShortCurrency } from '../../utils/amounts';
import { formatCurrency, formatDate, formatDay, formatTime } from '../../utils/formatters';
import { formatTripCount } from '../../utils/periodText';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 4;
const LABEL_WIDTH = 76;
const LABEL_HEIGHT = 20;
const GOLD_COLORS = [colors.primaryLight, colors.primary];
const MUTED_COLORS = [colors.chartBar, colors.chartBar];
const LAYOUTS = {
  day: { gap: 4, radius: 3, labelStep: 6, firstLabelIndex: 3, labelTemplate: 'h a' },
  week: { gap: 10, radius: 8, labelStep: 1, firstLabelIndex: 0, labelTemplate: 'ddd' },
  month: { gap: 3, radius: 3, labelStep: 7, firstLabelIndex: 0, labelTemplate: 'D' },
};

function roundToDollars(cents) {
  return Math.round(cents / 100) * 100;
}

/** Centred on its bar, and wider than a narrow one. */
function BarLabel({ children, ...textProps }) {
  return (
    <Text
      variant="caption"
      isCentered
      numberOfLines={1}
      maxFontSizeMultiplier={1.15}
      style={styles.label}
      {...textProps}
    >
      {children}
    </Text>
  );
}

function Bar({ bucket, kind, index, maxCents, isHighlighted, onPress }) {
  const { t } = useTranslation();
  const { radius, labelStep, firstLabelIndex, labelTemplate } = LAYOUTS[kind];
  const { startsAt, totalCents, tripCount, isCurrent } = bucket;
  const height = Math.max(MIN_BAR_HEIGHT, (totalCents / maxCents) * MAX_BAR_HEIGHT);
  const hasLabel = index % labelStep === firstLabelIndex;
  const Container = onPress ? Touchable : View;

  return (
    <Container
      testID="chart-bar"
      role={onPress ? 'button' : 'img'}
      accessible={Boolean(onPress) || totalCents !== 0}
      aria-label={t('earnings.chart.bar', {
        name: kind === 'day' ? formatTime(startsAt) : formatDay(startsAt),
        amount: formatCurrency(totalCents),
        trips: formatTripCount(tripCount),
      })}
      accessibilityHint={onPress && t('earnings.chart.openDayHint')}
      onPress={onPress}
      hitSlop={onPress && { left: spacing.xs, right: spacing.xs }}
      style={styles.column}
    >
      {isHighlighted ? (
        <BarLabel weight="semibold" color="primaryLight">
          {formatShortCurrency(roundToDollars(totalCents))}
        </BarLabel>
      ) : null}
      <LinearGradient
        colors={isHighlighted ? GOLD_COLORS : MUTED_COLORS}
        style={[styles.bar, { height, borderRadius: radius }]}
      />
      <BarLabel color={isCurrent ? 'primaryLight' : 'textSecondary'}>
        {hasLabel ? formatDate(startsAt, labelTemplate) : null}
      </BarLabel>
    </Container>
  );
}

/** One bar for each of `buckets`. A week's bars are wide enough to press, and select their day. */
export function EarningsChart({ kind, buckets, onSelect }) {
  const maxCents = Math.max(1, ...buckets.map((bucket) => bucket.totalCents));
  const peakIndex = buckets.findIndex((bucket) => bucket.totalCents === maxCents);
  const currentIndex = buckets.findIndex((bucket) => bucket.isCurrent);
  const highlightIndex = buckets[currentIndex]?.totalCents > 0 ? currentIndex : peakIndex;
  const isSelectable = (index) => kind === 'week' && (currentIndex < 0 || index <= currentIndex);
  const selectDay = ({ startsAt }) =>
    onSelect({ period: 'day', date: formatDate(startsAt, 'YYYY-MM-DD') });

  return (
    <View style={[styles.chart, { gap: LAYOUTS[kind].gap }]}>
      {buckets.map((bucket, index) => (
        <Bar
          key={index}
          bucket={bucket}
          kind={kind}
          index={index}
          maxCents={maxCents}
          isHighlighted={index === highlightIndex}
          onPress={isSelectable(index) ? () => selectDay(bucket) : undefined}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', height: MAX_BAR_HEIGHT + 2 * LABEL_HEIGHT + spacing.md },
  column: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  bar: { alignSelf: 'stretch' },
  label: { minWidth: LABEL_WIDTH, height: LABEL_HEIGHT, fontSize: 12, pointerEvents: 'none' },
});
