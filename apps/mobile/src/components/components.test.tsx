import { renderWithProviders } from '@test/render';
import { createTestServices } from '@test/services';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { setImmediate } from 'node:timers/promises';
import type { ReactElement } from 'react';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Button } from './button';
import { BarChart } from './charts/bar-chart';
import { LineChart } from './charts/line-chart';
import { SwitchRow } from './list-row';
import { ProgressBar } from './progress-bar';
import { showToast, showUndoToast } from './toast';
import { TrendLabel } from './trend-label';

async function renderElement(element: ReactElement) {
  renderWithProviders(element, await createTestServices());
}

async function dragChartTo(x: number) {
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: 348 } } });
  // Gesture Handler applies new callbacks through the real setImmediate.
  await act(() => setImmediate());
  act(() => fireGestureHandler(getByGestureTestId('chart-drag'), [{ x }, { x }, { x }]));
}

test.each(['isBusy', 'isDisabled'])('a button with %s ignores a press', async (propName) => {
  const onPress = jest.fn();
  await renderElement(<Button label="Save" onPress={onPress} {...{ [propName]: true }} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a switch row reports the opposite value', async () => {
  const onChange = jest.fn();
  await renderElement(<SwitchRow title="Creator mode" value onChange={onChange} />);

  await userEvent.press(screen.getByRole('switch', { name: 'Creator mode', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

test('a progress bar stops at 100', async () => {
  await renderElement(<ProgressBar label="XP" progress={1.4} />);

  expect(screen.getByRole('progressbar', { name: 'XP' })).toHaveAccessibilityValue({ now: 100 });
});

test.each([
  [12.44, '+12.4%'],
  [-2.3, '-2.3%'],
  [null, 'No trend yet'],
])('a trend of %p reads "%s"', async (changePct, expectedText) => {
  await renderElement(<TrendLabel changePct={changePct} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('a line chart', () => {
  const points = [900, null, 880].map((value, index) => ({ time: index * 3_600_000, value }));

  test('says that it is collecting data without samples', async () => {
    await renderElement(<LineChart label="Players" points={[]} color="#4FDB95" />);

    expect(screen.getByText('Collecting data')).toBeOnTheScreen();
  });

  test.each([
    [0, '900'],
    [150, 'No data'],
    [340, '880'],
  ])('dragged to x=%i reads "%s"', async (x, expectedText) => {
    await renderElement(
      <LineChart label="Players" points={points} color="#4FDB95" formatAxisValue={() => 'tick'} />,
    );

    await dragChartTo(x);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

test('a bar chart names the bar under the finger', async () => {
  const bars = ['May', 'June'].map((label) => ({ label, axisLabel: label, value: 5 }));
  await renderElement(<BarChart label="Earned" bars={bars} color="#4FDB95" />);

  await dragChartTo(10);

  expect(screen.getByText('Earned · May')).toBeOnTheScreen();
});

test('a drag past the last bar selects the last bar', async () => {
  const bars = ['May', 'June'].map((label) => ({ label, axisLabel: label, value: 5 }));
  await renderElement(<BarChart label="Earned" bars={bars} color="#4FDB95" initialLabel="May" />);

  await dragChartTo(340);

  expect(screen.getByText('Earned · June')).toBeOnTheScreen();
});

describe('toasts', () => {
  test.each(['achievement', 'info'] as const)('an %s does not hide Undo', async (kind) => {
    await renderElement(<></>);

    act(() => showUndoToast('Session deleted', jest.fn()));
    act(() => showToast({ kind, title: 'News' }));

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('each queued achievement is shown and then hidden', async () => {
    await renderElement(<></>);
    act(() => showToast({ kind: 'achievement', title: 'First' }));
    act(() => showToast({ kind: 'achievement', title: 'Second' }));

    act(() => jest.advanceTimersByTime(4000));
    expect(screen.getByText('Second')).toBeOnTheScreen();

    act(() => jest.advanceTimersByTime(4000));
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});
