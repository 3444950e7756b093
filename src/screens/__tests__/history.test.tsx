import { screen } from '@testing-library/react-native';
import { phoneWithRuns } from '../../../test/builders/pastRuns';
import { button, fire, showApp, tap } from '../../../test/builders/testApp';

const rowNames = () =>
  screen.getAllByRole('button', { name: /Jan 2027,/ }).map((row) => row.props.accessibilityLabel);
const deleteByAction = (name) =>
  fire(button(name), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

let app;

beforeEach(async () => {
  app = await showApp(await phoneWithRuns([5, 3]));
  await tap('History');
});

test('the best is pinned on top, and keeps its place among the runs, newest first', () => {
  expect(rowNames()).toEqual([
    'Personal best: 1 Jan 2027, 12:00, 5 yards, 1.00 km, Garden',
    '2 Jan 2027, 12:00, 3 yards, 0.72 km, Garden',
    '1 Jan 2027, 12:00, 5 yards, 1.12 km, Garden',
  ]);
});

test("the pinned best shows its completed yards' distance", () => {
  expect(button(/^Personal best/)).toHaveTextContent(/1\.00 km/);
});

test('a row shows its start time', () => {
  expect(button(/^2 Jan/)).toHaveTextContent(/2 Jan 2027, 12:00/);
});

test('a screen reader can delete a run without swiping', async () => {
  await deleteByAction(/^2 Jan/);

  expect(await app.rows('races')).toMatchObject([{ yards_completed: 5 }]);
});

test('a deletion that is not confirmed deletes nothing', async () => {
  app.phone.state.confirms = false;

  await deleteByAction(/^2 Jan/);

  expect(await app.rows('races')).toHaveLength(2);
});

test('Home shows the change after a deletion', async () => {
  await deleteByAction(/^2 Jan/);

  await tap('Back');

  expect(rowNames()).toEqual(['1 Jan 2027, 12:00, 5 yards, 1.12 km, Garden']);
});
