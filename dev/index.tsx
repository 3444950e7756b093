import { registerRootComponent } from 'expo';
import { Suspense } from 'react';
import type { FormatValues } from '../src/race/formatDraft';
import DevRoot from './panel/DevRoot';
import { controls } from './world/controls';
import { createWorld, type World } from './world/createWorld';

/** Short, so that a newcomer sees a yard finished 40 s after the first bell. */
const FIRST_FORMAT: FormatValues = {
  name: 'Garden lap',
  yardDistanceM: 200,
  intervalSec: 300,
  courseType: 'loop',
};

async function openWorld(): Promise<World> {
  await controls.persist.rehydrate();
  const world = createWorld();
  const { launch, stores, formats } = world.launch();
  await launch.restore();
  if (!stores.format.getState().defaultFormat) await formats.saveAsDefault(FIRST_FORMAT);
  return world;
}

const opening = openWorld();

registerRootComponent(() => (
  <Suspense>
    <DevRoot opening={opening} />
  </Suspense>
));
