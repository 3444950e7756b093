import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';
import { setDisplay } from '../../../test/builders/display';
import { phoneWithRuns } from '../../../test/builders/pastRuns';
import { fire, openCorral, showApp, tap } from '../../../test/builders/testApp';

async function fromHome(...taps) {
  const race = await phoneWithRuns([3]);
  race.phone.state.permissions.location = 'denied';
  await showApp(race);
  for (const name of taps) await tap(name);
}

const inRaceAt = async (time) => (await openCorral()).waitUntil(time);

const SCREENS = [
  ['Home', () => fromHome()],
  ['Format setup', () => fromHome('New race', 'Classic')],
  ['Permissions', () => fromHome('New race', 'Classic', 'Start')],
  ['Corral', () => inRaceAt('-3:59')],
  ['Running', () => inRaceAt('0:00')],
  ['Race over', () => inRaceAt('6:00')],
  ['History', () => fromHome('History')],
  ['Run detail', () => fromHome(/3 yards/)],
  ['Settings', () => fromHome('Settings')],
];

/** Everything that takes a tap, whether or not it says so to a screen reader. */
const tappables = () => screen.root.findAll((node) => node.type === 'View' && node.props.onClick);
const styleOf = (element) => StyleSheet.flatten(element.props.style);
const wordsOf = (elements) => elements.map((element) => element.props.children);

describe.each(SCREENS)('%s', (_name, open) => {
  test('gives every control a role and a label', async () => {
    await open();

    const described = { role: expect.any(String), accessibilityLabel: expect.any(String) };
    expect(tappables()).not.toHaveLength(0);
    for (const control of tappables()) expect(control.props).toMatchObject(described);
  });

  test('gives every control a 48 pt target', async () => {
    await open();

    const sides = tappables()
      .map(styleOf)
      .flatMap(({ minWidth, minHeight }) => [minWidth, minHeight]);
    expect(Math.min(...sides)).toBe(48);
  });

  test('keeps every string inside a Text, as a phone demands', async () => {
    await open();

    const views = screen.root.findAll((node) => node.type === 'View');
    const children = views.flatMap((view) => view.children);
    expect(children.filter((child) => typeof child === 'string')).toEqual([]);
  });

  test('lets all its text scale, but for the wordmark', async () => {
    await open();

    const fixed = screen
      .getAllByText(/./)
      .filter(
        ({ props }) =>
          props.allowFontScaling === false || props.maxFontSizeMultiplier || props.numberOfLines,
      );
    expect(wordsOf(fixed).filter((words) => words !== 'Loneyard')).toEqual([]);
  });

  test('scrolls all but its title at 200% text', async () => {
    setDisplay({ width: 320, height: 568, fontScale: 2 });
    await open();

    const scrolling = within(screen.UNSAFE_getAllByType(ScrollView).at(-1)).getAllByText(/./);
    const pinned = screen.getAllByText(/./).filter((text) => !scrolling.includes(text));
    expect(wordsOf(pinned.filter(({ props }) => props.role !== 'heading'))).toEqual([]);
  });
});

test('at 200% text the countdown grows only as far as its width allows', async () => {
  setDisplay({ fontScale: 2 });
  await openCorral();

  await fire(screen.getByText('4:00'), 'layout', { nativeEvent: { layout: { width: 245 } } });

  expect(2 * styleOf(screen.getByText('4:00')).fontSize).toBeCloseTo(100);
});

test.each([
  ['-3:59', 'Next: yard 1'],
  ['0:00', 'Yard 1'],
  ['0:00', 'GPS weak'],
  ['6:00', 'Missed the cutoff in yard 1'],
])('at %s, the state "%s" has an icon beside its words', async (time, words) => {
  await inRaceAt(time);

  const label = screen.UNSAFE_getAllByProps({ text: words }).at(-1);
  expect(
    within(label).getByText(/\p{Private_Use}/u, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test.each([
  [false, 1],
  [true, 0],
])('with reduced motion %s, the countdown has %i moving rings', async (isReduced, rings) => {
  const setting = jest
    .spyOn(AccessibilityInfo, 'isReduceMotionEnabled')
    .mockResolvedValue(isReduced);

  await openCorral();
  setting.mockResolvedValue(false);

  expect(screen.queryAllByTestId('countdown-ring')).toHaveLength(rings);
});

test('a screen reader hears each change of phase, and no tick', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  const app = await openCorral();

  await app.waitUntil('0:00');
  await app.run({ metres: 201, finishingAt: '1:00' });
  for (const time of ['2:00', '5:00', '7:00', '10:00', '11:00']) await app.waitUntil(time);

  expect(announce.mock.calls.flat()).toEqual([
    'In the corral. Yard 1 is next.',
    'Yard 1 is running.',
    'In the corral. Yard 2 is next.',
    'Yard 2 is running.',
    'Checking your finish',
    'Race over. One yard completed',
  ]);
});
