import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BarChart } from 'components/charts/BarChart';
import { AppText } from 'components/ui/AppText';
import { Card } from 'components/ui/Card';
import { IconButton } from 'components/ui/IconButton';
import { parseMonth } from 'domain/statistics/localTime';
import { findBusiestMonth, type YearTotals } from 'domain/statistics/totals';
import { formatDuration } from 'domain/units/duration';
import { joinFacts, useDriveText } from 'hooks/drives/useDriveText';
import { spacing } from 'theme';

function formatMonthName(month: string): string {
  return parseMonth(month).format('MMMM');
}

/** @param years At least one, newest first. */
export function MonthlyCard({ years }: { years: YearTotals[] }): ReactElement {
  const { t } = useTranslation();
  const { formatTotals } = useDriveText();
  const [selectedMonth, setSelectedMonth] = useState<string | null>(null);

  // The selected year disappears when its last drive is deleted.
  const yearIndex = Math.max(
    0,
    years.findIndex(({ months }) =>
      months.some(({ month }) => month === selectedMonth),
    ),
  );
  const { year, months } = years[yearIndex];
  const totals =
    months.find(({ month }) => month === selectedMonth) ??
    findBusiestMonth(years[yearIndex]);
  const summary = joinFacts(
    formatMonthName(totals.month),
    totals.driveCount > 0
      ? joinFacts(formatTotals(totals), formatDuration(totals.movingS).text)
      : t('stats.noDrives'),
  );

  const selectYear = (index: number): void =>
    setSelectedMonth(findBusiestMonth(years[index]).month);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role='heading' variant='title'>
          {t('stats.byMonth')}
        </AppText>
        <View style={styles.yearSwitch}>
          <IconButton
            icon='chevron-back'
            label={t('stats.previousYear')}
            isDisabled={yearIndex === years.length - 1}
            onPress={() => selectYear(yearIndex + 1)}
          />
          <AppText variant='bodyStrong'>{year}</AppText>
          <IconButton
            icon='chevron-forward'
            label={t('stats.nextYear')}
            isDisabled={yearIndex === 0}
            onPress={() => selectYear(yearIndex - 1)}
          />
        </View>
      </View>
      <BarChart
        label={t('stats.monthChart', { year })}
        selectionText={summary}
        bars={months.map(({ month, distanceM }) => ({
          label: formatMonthName(month)[0],
          value: distanceM,
        }))}
        selectedIndex={months.indexOf(totals)}
        onSelect={(index) => setSelectedMonth(months[index].month)}
      />
      <AppText variant='label'>{summary}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  yearSwitch: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
  },
});
