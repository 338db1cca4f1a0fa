import {
  type DraftForm,
  endBreak,
  getRunningBreakStart,
  setDraftTimes,
  startBreak,
} from './drafts';
import { buildInstant, buildSpan, buildTimes } from '@/tests/support/domainBuilders';

const ON_BREAK = startBreak(undefined, buildInstant('12:00'));

function buildForm(savedAt: string, ...breaks: [string, string][]): DraftForm {
  return { times: buildTimes('08:00', '16:30', ...breaks), savedAt: buildInstant(savedAt) };
}

describe('the break timer', () => {
  it('keeps the first start when it is started twice', () => {
    expect(startBreak(ON_BREAK, buildInstant('12:01')).timedBreaks).toEqual([
      { start: buildInstant('12:00'), end: null },
    ]);
  });

  it('has no running break after it is ended', () => {
    expect(getRunningBreakStart(endBreak(ON_BREAK, buildInstant('12:30')))).toBeUndefined();
  });

  it('keeps an earlier break when a second one is recorded', () => {
    const draft = startBreak(endBreak(ON_BREAK, buildInstant('12:30')), buildInstant('15:00'));

    expect(endBreak(draft, buildInstant('15:10')).timedBreaks).toEqual([
      buildSpan('12:00', '12:30'),
      buildSpan('15:00', '15:10'),
    ]);
  });

  it('keeps the form', () => {
    const form = buildForm('09:00');
    const draft = startBreak(setDraftTimes(undefined, form), buildInstant('12:00'));

    expect(endBreak(draft, buildInstant('12:30')).form).toEqual(form);
  });
});

describe('setDraftTimes', () => {
  it('keeps ended breaks', () => {
    const timedBreaks = [buildSpan('12:00', '12:30')];

    expect(setDraftTimes({ timedBreaks }, buildForm('15:00')).timedBreaks).toEqual(timedBreaks);
  });

  it.each([
    ['holds the break until now', buildForm('12:10:30', ['12:00', '12:10'])],
    ['holds the break until the previous minute', buildForm('12:11:02', ['12:00', '12:10'])],
    ['is saved in the first minute of the break', buildForm('12:00:40')],
    ['is older than the break', buildForm('11:00')],
  ])('keeps the timer running when the form %s', (_, form) => {
    expect(setDraftTimes(ON_BREAK, form).timedBreaks).toEqual(ON_BREAK.timedBreaks);
  });

  it('keeps the timer running when the break is saved again unchanged', () => {
    const draft = setDraftTimes(ON_BREAK, buildForm('12:10', ['12:00', '12:10']));

    expect(setDraftTimes(draft, buildForm('12:20', ['12:00', '12:10'])).timedBreaks).toEqual(
      ON_BREAK.timedBreaks,
    );
  });

  it('moves the running break to a picked start', () => {
    const draft = setDraftTimes(ON_BREAK, buildForm('12:10', ['11:50', '12:10']));

    expect(getRunningBreakStart(draft)).toBe(buildInstant('11:50'));
  });

  it('ends the running break at a picked end', () => {
    const draft = setDraftTimes(ON_BREAK, buildForm('15:00', ['12:00', '12:30']));

    expect(draft.timedBreaks).toEqual([buildSpan('12:00', '12:30')]);
  });

  it('removes the running break when it is removed from the form', () => {
    expect(setDraftTimes(ON_BREAK, buildForm('15:00')).timedBreaks).toEqual([]);
  });
});
