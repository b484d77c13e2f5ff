import {fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Path} from 'react-native-svg';
import {StoreContext} from '../../contexts/StoreContext';
import {createI18n} from '../../i18n/createI18n';
import {getPalette} from '../../themes/palettes';
import {ThemeContext} from '../../themes/useTheme';
import {TrendChart} from './TrendChart';

// The frame is 250 wide, so the plot is 200 wide and each of the range's 20 days is 10.
const RANGE = {startDate: '2027-01-01', endDate: '2027-01-21'};
const POINTS = [
  {date: '2027-01-03', value: 80},
  {date: '2027-01-04', value: 82},
  {date: '2027-01-19', value: 81},
];
const store = {subscribe: () => () => {}, getSnapshot: () => ({profile: null})};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderChart(points) {
  render(
    <I18nextProvider i18n={createI18n()}>
      <StoreContext value={store}>
        <ThemeContext value={getPalette('ocean', 'light')}>
          <TrendChart
            title="Weight"
            points={points}
            range={RANGE}
            formatValue={value => `${value} kg`}
          />
        </ThemeContext>
      </StoreContext>
    </I18nextProvider>,
  );
  const chart = screen.getByRole('img');
  fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 250}}});
  return chart;
}

test('spaces the points by their dates and closes the area under the last one', () => {
  renderChart(POINTS);

  const pathXs = screen
    .UNSAFE_getAllByType(Path)
    .map(({props}) => [...props.d.matchAll(/[ML]([\d.]+)/g)].map(match => Math.round(match[1])));

  expect(pathXs).toEqual([
    [30, 30, 40, 190, 190, 30],
    [30, 40, 190],
  ]);
});

test('shows the value nearest to a touch', () => {
  const chart = renderChart(POINTS);

  fireEvent(chart, 'responderGrant', {nativeEvent: {locationX: 90}});

  expect(screen.getByText('82 kg · 4 Jan 2027')).toBeOnTheScreen();
});

test('steps back from the latest value with an accessibility action', () => {
  const chart = renderChart(POINTS);

  fireEvent(chart, 'accessibilityAction', {nativeEvent: {actionName: 'previous'}});
  fireEvent(chart, 'accessibilityAction', {nativeEvent: {actionName: 'previous'}});

  expect(screen.getByText('82 kg · 4 Jan 2027')).toBeOnTheScreen();
});

test('has a spoken summary', () => {
  expect(renderChart(POINTS)).toHaveAccessibleName(
    'Weight chart. From 80 kg on 3 Jan 2027 to 81 kg on 19 Jan 2027. Lowest 80 kg, highest 82 kg.',
  );
});

test('says what comes next when there is one point', () => {
  renderChart(POINTS.slice(0, 1));

  expect(screen.getByText("One more day and you'll see a trend.")).toBeOnTheScreen();
});
