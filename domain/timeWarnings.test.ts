import { listTimeWarnings } from './timeWarnings';
import { buildDate, buildTimes } from '@/tests/support/domainBuilders';

const EVENING = buildDate('18:00');
const USUAL_TIMES = buildTimes('08:00', '16:30', ['12:00', '12:30']);

it('has no warning for a usual shift entered shortly before its end', () => {
  expect(listTimeWarnings(USUAL_TIMES, buildDate('16:00'))).toEqual([]);
});

it('warns about a long shift without a break', () => {
  expect(listTimeWarnings(buildTimes('08:00', '16:30'), EVENING)).toEqual(['shortBreak']);
});

it('warns about a break of over two hours', () => {
  expect(listTimeWarnings(buildTimes('08:00', '16:30', ['12:00', '14:01']), EVENING)).toEqual([
    'longBreak',
  ]);
});

it('warns about an end that is over 30 minutes ahead', () => {
  expect(listTimeWarnings(USUAL_TIMES, buildDate('15:59'))).toEqual(['futureEnd']);
});

it('has no warning for invalid times, which show an error', () => {
  expect(listTimeWarnings(buildTimes('01:00', '23:00'), EVENING)).toEqual([]);
});
