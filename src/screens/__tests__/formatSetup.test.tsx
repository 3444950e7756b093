import { act, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { AccessibilityInfo } from 'react-native';
import { button, openApp, tap, type } from '../../../test/builders/testApp';

let app;

beforeEach(async () => {
  app = await openApp();
  await tap('New race');
});

test('an untouched form shows no error', () => {
  expect(screen.queryByRole('alert')).toBeNull();
});

test('Classic shows 4.167 in miles', async () => {
  await tap('Classic');

  expect(screen.getByLabelText('Yard distance')).toHaveDisplayValue('4.167');
  expect(screen.getByRole('radio', { name: 'Miles' })).toBeChecked();
});

test.each([
  ['Miles', '14:23 /mi'],
  ['Kilometres', '8:56 /km'],
])('in %s, the slowest pace that finishes Classic is %s', async (unit, pace) => {
  await tap('Classic');

  await tap(unit, 'radio');

  expect(screen.getByLabelText(`Slowest pace: ${pace}`)).toBeOnTheScreen();
});

test('100 km in 5 minutes is said to be beyond anybody', async () => {
  await type('Yard distance', '100');
  await type('Interval', '5');

  expect(screen.getByText('Nobody can finish this yard')).toBeOnTheScreen();
});

test('the form advises a course longer than the yard', () => {
  expect(screen.getByText(/about 2% longer/)).toBeOnTheScreen();
});

test('each of two cleared fields has its error', async () => {
  await tap('Classic');

  await type('Yard distance', '');
  await type('Interval', '');

  expect(screen.getAllByText(/^(Yard distance|Interval) must be/)).toHaveLength(2);
});

test('1 km, saved with Units on miles, reopens as 1 km', async () => {
  await act(async () => app.services.settings.change({ unit: 'mi' }));
  await tap('Classic');
  await tap('Kilometres', 'radio');
  await type('Yard distance', '1');
  await tap('Save');

  app.kill();
  await app.launch();
  await tap('New race');

  expect(screen.getByLabelText('Yard distance')).toHaveDisplayValue('1');
});

test("the first bell's time is shown", async () => {
  await tap('Classic');

  const time = dayjs(app.at('0:00')).format('HH:mm');
  expect(screen.getByLabelText(`First bell: ${time}`)).toBeOnTheScreen();
});

test('a distance out of range is told its range in the chosen unit', async () => {
  await tap('Miles', 'radio');

  await type('Yard distance', '70');

  expect(screen.getByText('Yard distance must be 0.062–62.137 mi.')).toBeOnTheScreen();
});

test('a distance with two marks is told why', async () => {
  await type('Yard distance', '1,000.5');

  expect(screen.getByText(/at most one comma or dot/)).toBeOnTheScreen();
});

test("a screen reader hears a field's error", async () => {
  await type('Interval', '3');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Interval must be 5–240 minutes.',
  );
});

test('a missing name is pointed out once nothing else is wrong', async () => {
  await type('Yard distance', '0,2');
  await type('Interval', '5');

  expect(screen.getByText('Name must be 1–40 characters.')).toBeOnTheScreen();
});

test('the saved format fills the form at the next launch', async () => {
  await tap('Classic');
  await type('Name', 'Orchard');
  await tap('Save');

  app.kill();
  await app.launch();
  await tap('New race');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Orchard');
});

test('Start saves the format too', async () => {
  await tap('Classic');

  await tap('Start');

  expect(await app.rows('formats')).toMatchObject([{ name: 'Classic' }]);
});

test('Start goes straight to the corral, with no question, when all is granted', async () => {
  await tap('Classic');

  await tap('Start');

  expect(screen.getByLabelText('To the bell: 4:00')).toBeOnTheScreen();
  expect(app.phone.log.questions).toEqual([]);
});

test('typed text is kept when the runner decides not to leave', async () => {
  app.phone.state.confirms = false;
  await type('Name', 'Orchard');

  await tap('Back');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Orchard');
});

test('Back leaves once the runner agrees to discard', async () => {
  await type('Name', 'Orchard');

  await tap('Back');

  expect(button('New race')).toBeOnTheScreen();
});

test('tapping the course that is already chosen leaves nothing to discard', async () => {
  await tap('Loop', 'radio');

  await tap('Back');

  expect(app.phone.log.questions).toEqual([]);
});

test('a saved form leaves nothing to discard', async () => {
  await tap('Classic');
  await type('Yard distance', '0,2');
  await tap('Save');

  await tap('Back');

  expect(app.phone.log.questions).toEqual([]);
});
