import behindPace from '../../assets/sounds/behind_pace.wav';
import cowbell from '../../assets/sounds/cowbell.wav';
import finish from '../../assets/sounds/finish.wav';
import gpsBack from '../../assets/sounds/gps_back.wav';
import missed from '../../assets/sounds/missed.wav';
import noGps from '../../assets/sounds/no_gps.wav';
import oneWhistle from '../../assets/sounds/one_whistle.wav';
import pips from '../../assets/sounds/pips.wav';
import stoppedShort from '../../assets/sounds/stopped_short.wav';
import threeWhistles from '../../assets/sounds/three_whistles.wav';
import turnaround from '../../assets/sounds/turnaround.wav';
import twoWhistles from '../../assets/sounds/two_whistles.wav';
import type { PlayedCueKind } from '../types/cues';

/** Metro bundles only paths that are written out, so these cannot be built from CUE_SOUNDS. */
export const SOUND_FILES: Record<PlayedCueKind, number> = {
  threeMinutes: threeWhistles,
  twoMinutes: twoWhistles,
  oneMinute: oneWhistle,
  countdown: pips,
  bell: cowbell,
  turnaround,
  finish,
  notStarted: cowbell,
  noGps,
  gpsBack,
  behindPace,
  stoppedShort,
  missed,
};
