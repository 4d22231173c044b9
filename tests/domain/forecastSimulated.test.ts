import { measuresOf } from '../../scripts/forecast/measures';
import { HABITS } from '../../scripts/forecast/simulatedStudy';
import { simulatedTrials } from '../../scripts/forecast/simulatedTrials';

it.each(HABITS)('is calibrated on simulated learners with the habit "%s"', (habit) => {
  const { brier, brierAccuracy, calibrationError, rangeCoverage } = measuresOf(simulatedTrials(habit, 40));
  expect(calibrationError).toBeLessThanOrEqual(0.05);
  expect(brier).toBeLessThan(brierAccuracy);
  expect(rangeCoverage).toBeGreaterThan(0.76);
});
