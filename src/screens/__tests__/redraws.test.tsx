import { act, screen } from '@testing-library/react-native';
import { openCorral } from '../../../test/builders/testApp';
import AppText from '../../components/common/AppText';

// Every word and number on a screen is drawn by AppText, so its calls count the redraws.
jest.mock('../../components/common/AppText', () =>
  jest.fn(jest.requireActual('../../components/common/AppText').default),
);

async function redrawnBy(step) {
  AppText.mockClear();
  await step();
  return AppText.mock.calls.map(([{ children }]) => [children].flat()[0]);
}

async function runningAt5MetresASecond() {
  const app = await openCorral({ yardDistanceM: 6706, intervalSec: 3600 });
  await app.run({ metres: 300, finishingAt: '1:00' });
  return app;
}

test('a tick in the corral redraws only the two clocks', async () => {
  const app = await openCorral();
  await app.run({ metres: 201, finishingAt: '1:00' });

  expect(await redrawnBy(() => app.waitUntil('1:01'))).toEqual([
    'To the bell',
    '3:59',
    'Elapsed',
    '1:01',
  ]);
});

test('a tick in a yard redraws only the time left', async () => {
  const app = await runningAt5MetresASecond();

  expect(await redrawnBy(() => app.waitUntil('1:01'))).toEqual(['Time left', '58:59']);
});

test('a fix redraws only the figure that it changes', async () => {
  const app = await runningAt5MetresASecond();
  const fix = app.runner.fixesUntil(app.at('1:01.1'), 5.5).at(-1);
  await app.waitUntil('1:01.1');

  const redrawn = await redrawnBy(() => act(() => app.phone.deliver([fix])));

  expect(redrawn).toEqual(['Covered', '0.31', ' km']);
});

test('nothing redraws in the background, through a finish, a bell and a miss', async () => {
  const app = await openCorral();
  await app.setForeground(false);

  const redrawn = await redrawnBy(async () => {
    await app.run({ metres: 201, finishingAt: '1:00' });
    await app.standUntil('10:00');
  });

  expect(redrawn).toEqual([]);
});

test('the screen is current as soon as the app is back in front', async () => {
  const app = await openCorral();
  await app.setForeground(false);
  await app.standUntil('2:00');

  await app.setForeground(true);

  expect(screen.getByLabelText('Time left: 3:00')).toBeOnTheScreen();
});
