import { measuresOf } from './measures';
import { HABITS } from './simulatedStudy';
import { simulatedTrials } from './simulatedTrials';

const LEARNERS_PER_HABIT = 300;

console.table(
  Object.fromEntries(HABITS.map((habit) => [habit, measuresOf(simulatedTrials(habit, LEARNERS_PER_HABIT))])),
);
