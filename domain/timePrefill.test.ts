import { type Draft, endBreak, recordSubmission, setDraftTimes, startBreak } from './drafts';
import type { WorkedTimes } from './primitives';
import { getPrefill, getWorkedMinutes } from './timePrefill';
import { getNetMinutes, validateWorkedTimes } from './workedTimes';
import {
  buildBooking,
  buildDate,
  buildInstant,
  buildSpan,
  buildStatusEvent,
  buildTimes,
} from '@/tests/support/domainBuilders';

const PLANNED_TIMES = buildTimes('08:00', '16:30');
const INPUTS = { plannedSpan: buildSpan('08:00', '16:30'), now: buildDate('18:00') };
const ON_BREAK = startBreak(undefined, buildInstant('12:00'));

function buildTaps(started: string, finished: string): { startedAt: string; finishedAt: string } {
  return { startedAt: buildInstant(started), finishedAt: buildInstant(finished) };
}

function saveForm(times: WorkedTimes, savedAt: string, draft?: Draft): Draft {
  return setDraftTimes(draft, { times, savedAt: buildInstant(savedAt) });
}

describe('getPrefill without a saved form', () => {
  it.each([
    ['planned', {}, PLANNED_TIMES],
    ['startedOnly', { startedAt: buildInstant('08:10') }, buildTimes('08:10', '16:30')],
    ['finishedOnly', { finishedAt: buildInstant('17:00') }, buildTimes('08:00', '17:00')],
    ['statuses', buildTaps('09:00:48', '11:00:05'), buildTimes('09:00', '11:00')],
  ])('fills from the source %s and invents no break', (source, taps, times) => {
    expect(getPrefill({ ...INPUTS, ...taps })).toEqual({ source, times });
  });

  it('fills 360 minutes from Started at 22:00 and Finished at 04:00', () => {
    const { times } = getPrefill({ ...INPUTS, ...buildTaps('22:00', '2027-06-11T04:00') });

    expect(getNetMinutes(times)).toBe(360);
  });

  it('leaves an error on the end field after a forgotten Finished', () => {
    const { times } = getPrefill({ ...INPUTS, ...buildTaps('06:00', '2027-06-11T06:05') });

    expect(validateWorkedTimes(times)).toEqual([{ field: 'end', code: 'spanTooLong' }]);
  });

  it.each([
    ['16:40:10', '16:40:12'],
    ['16:40:59', '16:41:01'],
  ])('uses the plan after Started at %s and Finished at %s', (started, finished) => {
    expect(getPrefill({ ...INPUTS, ...buildTaps(started, finished) })).toEqual({
      source: 'planned',
      times: PLANNED_TIMES,
    });
  });

  it('ends a running break at Finished', () => {
    const { times } = getPrefill({ ...INPUTS, ...buildTaps('08:00', '12:20'), draft: ON_BREAK });

    expect(times.breaks).toEqual([buildSpan('12:00', '12:20')]);
  });

  it('omits a break that starts and ends in the same minute', () => {
    const draft = endBreak(ON_BREAK, buildInstant('12:00:40'));

    expect(getPrefill({ ...INPUTS, draft }).times.breaks).toEqual([]);
  });

  it('prefers the submitted entry to the statuses', () => {
    const times = buildTimes('07:00', '15:00');
    const entry = { ...times, updatedAt: buildInstant('17:05') };

    expect(getPrefill({ ...INPUTS, ...buildTaps('08:00', '17:00'), entry })).toEqual({
      source: 'entry',
      times,
    });
  });

  it('replaces the planned end of an entry by a Finished that was tapped after submitting', () => {
    const entry = { ...PLANNED_TIMES, updatedAt: buildInstant('16:00') };

    expect(getPrefill({ ...INPUTS, ...buildTaps('08:00', '17:00'), entry })).toEqual({
      source: 'entryAndStatuses',
      times: buildTimes('08:00', '17:00'),
    });
  });
});

describe('getPrefill for hours that were submitted offline at 11:00 and arrived at 17:30', () => {
  const draft = recordSubmission(undefined, {
    times: PLANNED_TIMES,
    savedAt: buildInstant('11:00'),
  });
  const entry = { ...PLANNED_TIMES, updatedAt: buildInstant('17:30') };

  it('applies a Finished that was tapped in between', () => {
    expect(getPrefill({ ...INPUTS, ...buildTaps('08:00', '17:00'), draft, entry })).toEqual({
      source: 'entryAndStatuses',
      times: buildTimes('08:00', '17:00'),
    });
  });

  it('adds a break that was timed in between', () => {
    const timedBreaks = [buildSpan('12:00', '12:30')];

    const { times } = getPrefill({ ...INPUTS, draft: { ...draft, timedBreaks }, entry });

    expect(times.breaks).toEqual(timedBreaks);
  });

  it('prefers an entry that has replaced them since', () => {
    const times = buildTimes('07:30', '16:30');
    const inputs = { ...INPUTS, ...buildTaps('08:00', '17:00'), draft };

    expect(getPrefill({ ...inputs, entry: { ...entry, ...times } })).toEqual({
      source: 'entry',
      times,
    });
  });
});

describe('getPrefill with a saved form', () => {
  it('prefers the draft to the submitted entry', () => {
    const times = buildTimes('07:00', '15:00');

    expect(
      getPrefill({
        ...INPUTS,
        draft: saveForm(times, '17:00'),
        entry: { ...PLANNED_TIMES, updatedAt: buildInstant('16:30') },
      }),
    ).toEqual({ source: 'draft', times });
  });

  it('applies later statuses only to a bound that was left as planned', () => {
    const draft = saveForm(buildTimes('07:30', '16:30'), '07:45');

    expect(getPrefill({ ...INPUTS, ...buildTaps('08:05', '17:00'), draft })).toEqual({
      source: 'draftAndStatuses',
      times: buildTimes('07:30', '17:00'),
    });
  });

  it.each([
    ['before the form was saved', buildTaps('08:10', '16:50')],
    ['within seconds of each other', buildTaps('17:30:10', '17:30:12')],
    ['more than 16 hours after the start', buildTaps('08:00', '2027-06-11T09:00')],
  ])('ignores statuses tapped %s', (_, taps) => {
    const draft = saveForm(PLANNED_TIMES, '17:00');

    expect(getPrefill({ ...INPUTS, ...taps, draft })).toEqual({
      source: 'draft',
      times: PLANNED_TIMES,
    });
  });

  it('adds a break that was timed later', () => {
    const draft = {
      ...saveForm(PLANNED_TIMES, '09:00'),
      timedBreaks: [buildSpan('12:00', '12:30')],
    };

    expect(getPrefill({ ...INPUTS, draft }).times.breaks).toEqual([buildSpan('12:00', '12:30')]);
  });

  it('extends a break that was running when the form was saved', () => {
    const savedDraft = saveForm(
      buildTimes('07:30', '16:30', ['12:00', '12:10']),
      '12:10',
      ON_BREAK,
    );
    const draft = endBreak(savedDraft, buildInstant('12:30'));

    expect(getPrefill({ ...INPUTS, draft }).times.breaks).toEqual([buildSpan('12:00', '12:30')]);
  });

  it.each(['12:10', '15:00'])('keeps the end picked at %s for a running break', (savedAt) => {
    const draft = saveForm(buildTimes('08:00', '16:30', ['12:00', '12:30']), savedAt, ON_BREAK);

    const { times } = getPrefill({ ...INPUTS, ...buildTaps('08:00', '16:30'), draft });

    expect(times.breaks).toEqual([buildSpan('12:00', '12:30')]);
  });

  it.each([
    ['a running', ON_BREAK],
    ['an ended', endBreak(ON_BREAK, buildInstant('12:30'))],
  ])('does not restore %s break that was removed', (_, timedDraft) => {
    const draft = saveForm(PLANNED_TIMES, '15:00', timedDraft);

    expect(getPrefill({ ...INPUTS, draft }).times.breaks).toEqual([]);
  });
});

describe('getWorkedMinutes', () => {
  const started = buildStatusEvent('started', '08:00');
  const startedBooking = buildBooking({ statusEvents: [started] });

  it('is null before Started', () => {
    expect(getWorkedMinutes(buildBooking(), undefined, buildDate('09:00'))).toBeNull();
  });

  it('does not advance during a break', () => {
    expect(getWorkedMinutes(startedBooking, ON_BREAK, buildDate('12:20'))).toBe(240);
  });

  it('stops at Finished', () => {
    const booking = buildBooking({
      statusEvents: [started, buildStatusEvent('finished', '10:00')],
    });

    expect(getWorkedMinutes(booking, undefined, buildDate('18:00'))).toBe(120);
  });

  it('is zero when the clock is set back before Started', () => {
    expect(getWorkedMinutes(startedBooking, undefined, buildDate('07:50'))).toBe(0);
  });

  it.each(['started', 'finished'] as const)(
    "uses the entry's minutes after its end in the state %s",
    (state) => {
      const booking = buildBooking({
        assignment: { state },
        statusEvents: [started],
        timeEntry: { end: buildInstant('16:00'), netMinutes: 450 },
      });

      expect(getWorkedMinutes(booking, undefined, buildDate('20:00'))).toBe(450);
    },
  );

  it('is null more than 16 hours after Started without Finished', () => {
    expect(getWorkedMinutes(startedBooking, undefined, buildDate('2027-06-11T00:01'))).toBeNull();
  });
});
