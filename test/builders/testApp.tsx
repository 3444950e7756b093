import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { settle } from '../fakes/nodeClock';
import { aFormat } from './records';
import { launchPhone } from './testRace';

const STEPS = ['start', 'setForeground', 'quit', 'waitUntil', 'standUntil', 'run'];

/** The real screens on a test phone. Its steps are the test race's, and wait for the redraw. */
export async function showApp(race) {
  async function draw() {
    render(<App services={race.services} />);
    await act(settle);
  }

  const app = Object.create(race);
  for (const step of STEPS) app[step] = (...args) => act(() => race[step](...args));
  app.kill = () => {
    screen.unmount();
    race.kill();
  };
  app.launch = async (options) => {
    await race.launch(options);
    await draw();
  };
  await draw();
  return app;
}

export async function openApp(options) {
  return showApp(await launchPhone(options));
}

/** The app in a race's first corral: 200 m every 5 minutes, unless told otherwise. */
export async function openCorral(formatChanges, options) {
  const race = await launchPhone(options);
  await race.start(aFormat(formatChanges));
  return showApp(race);
}

export const button = (name) => screen.getByRole('button', { name });

export async function fire(element, event, ...args) {
  await act(async () => {
    fireEvent(element, event, ...args);
    await settle();
  });
}

let touchedAtMs = 0;

/** A tap at a place on the screen, some time after the one before. */
export function press(element, { afterMs = 1000, pageX = 0, pageY = 0 } = {}) {
  touchedAtMs += afterMs;
  return fire(element, 'press', { timeStamp: touchedAtMs, nativeEvent: { pageX, pageY } });
}

export const tap = (name, role = 'button') => press(screen.getByRole(role, { name }));
export const type = (label, text) => fire(screen.getByLabelText(label), 'changeText', text);
