/** modules/health-workout, after WorkoutWriter.swift. */
export function createHealthWorkout(system) {
  const workouts = [];
  let answer = null;
  let draft = null;

  const calls = {
    requestAccess() {
      answer ??= system.ask('health');
      return answer === 'allow';
    },
    begin(outlineJson) {
      if (answer !== 'allow') throw new Error('Not authorized');
      draft = { ...JSON.parse(outlineJson), yards: [] };
    },
    addYard: (yardJson) => void draft.yards.push(JSON.parse(yardJson)),
    finish() {
      workouts.push(draft);
      draft = null;
    },
    discard: () => void (draft = null),
  };

  return {
    workouts,
    load: (app) => ({ isAvailable: () => true, ...app.nativeCalls('health', calls) }),
  };
}
