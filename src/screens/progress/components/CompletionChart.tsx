import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';
import {ChartFrame, PLOT_INSET} from '../../../components/charts/ChartFrame';
import {PLOT_OPTIONS} from '../../../components/charts/plotOptions';
import {
  getCompletionPercent,
  sumTaskCounts,
  type WeekCompletion,
} from '../../../domain/progress/completion';
import {useFormatters} from '../../../hooks/useFormatters';
import {useTheme} from '../../../themes/useTheme';

const PERCENT_AXIS = {min: 0, max: 100};
const BAR_SHARE = 0.66;
const DATE_LABEL_COUNT = 4;
/** Two hexadecimal digits that follow a `#RRGGBB` colour. */
const UNSELECTED_ALPHA = '66';

/** One bar per week. The current week, or the touched one, is highlighted. */
export function CompletionChart({weeks}: {weeks: readonly WeekCompletion[]}): ReactElement {
  const {t} = useTranslation('progress');
  const {formatDate} = useFormatters();
  const {colors} = useTheme();
  const labels = weeks.map(({date}, index) => ({
    fraction: (index + 0.5) / weeks.length,
    text: formatDate(date, 'short'),
  }));
  const labelStep = Math.floor((weeks.length - 1) / (DATE_LABEL_COUNT - 1));
  const currentWeek = weeks.at(-1);

  function formatWeek(index: number): string {
    const {doneCount = 0, dueCount = 0} = weeks[index] ?? {};
    const values = {
      doneCount,
      dueCount,
      percent: getCompletionPercent({doneCount, dueCount}),
      date: labels[index]?.text,
    };
    return t(dueCount > 0 ? 'completion.week' : 'completion.emptyWeek', values);
  }

  function renderBars(plotWidth: number, selectedIndex = weeks.length - 1): ReactElement {
    const barWidth = (plotWidth / weeks.length) * BAR_SHARE;
    const spacing = plotWidth / weeks.length - barWidth;
    const cornerRadius = Math.min(5, barWidth / 2);
    return (
      // `initialSpacing` is applied as padding twice, so a margin positions the first bar.
      <View style={{marginLeft: PLOT_INSET + spacing / 2}}>
        <BarChart
          {...PLOT_OPTIONS}
          disablePress
          data={weeks.map((week, index) => ({
            value: getCompletionPercent(week),
            frontColor: colors.chartPrimary + (index === selectedIndex ? '' : UNSELECTED_ALPHA),
          }))}
          maxValue={100}
          width={plotWidth}
          yAxisExtraHeight={PLOT_INSET}
          initialSpacing={0}
          barWidth={barWidth}
          spacing={spacing}
          barBorderTopLeftRadius={cornerRadius}
          barBorderTopRightRadius={cornerRadius}
        />
      </View>
    );
  }

  return (
    <ChartFrame
      key={weeks.length}
      summary={t('completion.summary', {
        ...sumTaskCounts(weeks),
        weekCount: weeks.length,
        currentDoneCount: currentWeek?.doneCount,
        currentDueCount: currentWeek?.dueCount,
      })}
      axis={PERCENT_AXIS}
      dateLabels={labels.filter((_, index) => (weeks.length - 1 - index) % labelStep === 0)}
      valueFractions={labels.map(({fraction}) => fraction)}
      formatSelection={formatWeek}
      renderPlot={renderBars}
    />
  );
}
