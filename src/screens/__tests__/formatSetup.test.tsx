import { screen } from '@testing-library/react-native';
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

test("the slowest pace that works is shown, in the runner's own unit", async () => {
  await tap('Classic');

  expect(screen.getByLabelText('Slowest pace: 8:57 /km')).toBeOnTheScreen();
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
