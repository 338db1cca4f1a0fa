import { randomUUID } from 'node:crypto';
import { getOutcome, sendAbsence } from '../support/callables';
import { readFields, storeAbsence, storeWorker } from '../support/isolatedProject';
import type { Worker } from '@/domain/documents';

describe('requestAbsence', () => {
  let worker: Worker;

  beforeEach(async () => {
    worker = await storeWorker(randomUUID());
  });

  it('stores a pending absence under the request ID', async () => {
    const requestId = randomUUID();

    await sendAbsence(worker.id, { requestId, note: ' Family visit ', state: 'approved' });

    expect(await readFields('absences', { id: requestId })).toEqual({
      companyId: worker.companyId,
      workerId: worker.id,
      type: 'vacation',
      from: '2027-06-07',
      to: '2027-06-11',
      note: 'Family visit',
      state: 'pending',
    });
  });

  it('refuses a from date after the to date', async () => {
    const response = sendAbsence(worker.id, { from: '2027-06-12', to: '2027-06-11' });

    expect(await getOutcome(response)).toBe('invalidDateRange');
  });

  it.each(['pending', 'approved'] as const)('names the overlapping %s absence', async (state) => {
    const conflictingAbsence = { type: 'sick', from: '2027-06-07', to: '2027-06-11' } as const;
    await storeAbsence(worker, { ...conflictingAbsence, state });

    const response = sendAbsence(worker.id, { from: '2027-06-11', to: '2027-06-12' });

    await expect(response).rejects.toHaveProperty('details', {
      reason: 'absenceOverlap',
      conflictingAbsence,
    });
  });

  it('accepts an absence that starts the day after another ends', async () => {
    await storeAbsence(worker, { to: '2027-06-11', state: 'approved' });

    const response = sendAbsence(worker.id, { from: '2027-06-12', to: '2027-06-13' });

    expect(await getOutcome(response)).toBe('applied');
  });

  it.each(['rejected', 'cancelled'] as const)('ignores a %s absence', async (state) => {
    const { from, to } = await storeAbsence(worker, { state });

    expect(await getOutcome(sendAbsence(worker.id, { from, to }))).toBe('applied');
  });

  it("ignores a colleague's absence", async () => {
    const { from, to } = await storeAbsence(await storeWorker(worker.companyId));

    expect(await getOutcome(sendAbsence(worker.id, { from, to }))).toBe('applied');
  });

  it('accepts only one of two simultaneous overlapping requests', async () => {
    const responses = [sendAbsence(worker.id), sendAbsence(worker.id, { to: '2027-06-08' })];

    const outcomes = await Promise.all(responses.map(getOutcome));

    expect(outcomes.sort()).toEqual(['absenceOverlap', 'applied']);
  });
});
