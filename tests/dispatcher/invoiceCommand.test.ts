import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  getOutcome,
  sendHours,
  sendNoShow,
  sendOwnHours,
  sendSignature,
} from '../support/callables';
import {
  firestore,
  readFields,
  storeCrew,
  storeMember,
  updateFields,
} from '../support/isolatedProject';
import { STROKES_SVG } from '../support/sampleData';
import { runCommand } from './runCommand';
import type { Assignment, Job } from '@/domain/documents';

let outputDirectory: string;
let job: Job;
let teamLead: Assignment;
let member: Assignment;

beforeEach(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'invoices-'));
  ({ job, teamLead, member } = await storeCrew());
  await sendOwnHours([teamLead, member]);
});

afterEach(() => rm(outputDirectory, { recursive: true }));

function runCreateInvoice(...args: string[]): Promise<string> {
  return runCommand('create-invoice', job.id, `--output-directory=${outputDirectory}`, ...args);
}

async function readOutputFiles(extension: string): Promise<string[]> {
  const names = await readdir(outputDirectory, { recursive: true });
  const paths = names
    .filter((name) => name.endsWith(extension))
    .map((name) => path.join(outputDirectory, name));
  return Promise.all(paths.map((filePath) => readFile(filePath, 'utf8')));
}

/** The rows of all invoices that start with `prefix`. */
async function readCsvRows(prefix = ''): Promise<string[]> {
  const files = await readOutputFiles('.csv');
  return files.flatMap((text) => text.trim().split('\n')).filter((row) => row.startsWith(prefix));
}

describe('create-invoice', () => {
  it('lists the hours, whether they are signed, and the total', async () => {
    await sendSignature(teamLead, [teamLead]);

    await runCreateInvoice();

    expect(await readCsvRows()).toEqual([
      'Worker,Start,End,Time zone,Break minutes,Net minutes,Net hours,Signed',
      'Ada Lindner,2027-05-12 08:00,2027-05-12 16:30,Europe/Berlin,30,480,8.00,no',
      'Mara Keller,2027-05-12 08:00,2027-05-12 16:30,Europe/Berlin,30,480,8.00,yes',
      'Total,,,,,960,16.00,',
    ]);
  });

  it('writes the signature as an SVG file', async () => {
    await sendSignature(teamLead, [teamLead, member]);

    await runCreateInvoice();

    expect(await readOutputFiles('.svg')).toEqual([STROKES_SVG]);
  });

  it('computes amounts from minutes and rounds half a cent up', async () => {
    await sendHours(member, member, { end: '2027-05-12T14:31:00.000Z' });

    await runCreateInvoice('--hourly-rate=20,10');

    // 481 minutes at 20.10 are 161.135.
    expect(await readCsvRows('Ada')).toEqual([
      expect.stringMatching(/,481,8\.02,no,20\.10,161\.14$/),
    ]);
    expect(await readCsvRows('Total')).toEqual(['Total,,,,,961,16.02,,,321.94']);
  });

  it('locks the entries and completes the job', async () => {
    await runCreateInvoice();

    expect(await readFields('timeEntries', member)).toMatchObject({
      state: 'locked',
      invoicedAt: expect.any(String),
    });
    expect(await readFields('jobs', job)).toMatchObject({ state: 'completed' });
  });

  it('leaves a cancelled job cancelled', async () => {
    await updateFields('jobs', job, { state: 'cancelled' });

    expect(await runCreateInvoice()).toContain('Billed 16 h 0 min');
    expect(await readFields('jobs', job)).toMatchObject({ state: 'cancelled' });
  });

  it('keeps a name that starts with = as text', async () => {
    await updateFields('workers', { id: member.workerId }, { name: '=1+1' });

    await runCreateInvoice();

    expect(await readCsvRows("'=1+1,")).toHaveLength(1);
  });

  it('bills nothing and keeps the first invoice when run again', async () => {
    await runCreateInvoice();
    const expectedFiles = await readOutputFiles('.csv');

    expect(await runCreateInvoice()).toContain('no unbilled hours');
    expect(await readOutputFiles('.csv')).toEqual(expectedFiles);
  });

  it('bills each entry once when run twice at the same time', async () => {
    await Promise.all([runCreateInvoice(), runCreateInvoice()]);

    expect(await readCsvRows('Ada')).toHaveLength(1);
  });

  it("bills the locked values when it races a member's edit", async () => {
    await Promise.all([runCreateInvoice(), getOutcome(sendHours(member, member, { breaks: [] }))]);

    const entry = await readFields('timeEntries', member);
    expect(await readCsvRows('Ada')).toEqual([expect.stringContaining(`,${entry?.netMinutes},`)]);
  });

  it("omits a no-show's entry and says so", async () => {
    await sendNoShow(teamLead, member);

    expect(await runCreateInvoice()).toContain('Not billed: Ada Lindner (no-show)');
    expect(await readCsvRows('Ada')).toEqual([]);
  });

  it('bills hours that arrive later in a second invoice', async () => {
    const lateMember = await storeMember(job, { workerName: 'Tom Berg' });
    expect(await runCreateInvoice()).toContain('Not billed: Tom Berg (hours missing)');
    await sendOwnHours([lateMember]);

    await runCreateInvoice();

    expect((await readCsvRows('Total')).sort()).toEqual([
      'Total,,,,,480,8.00,',
      'Total,,,,,960,16.00,',
    ]);
  });

  it('bills the hours of a deleted assignment', async () => {
    await firestore.doc(`assignments/${member.id}`).delete();

    await runCreateInvoice();

    expect(await readCsvRows('Ada')).toHaveLength(1);
  });

  it('bills nothing when the files cannot be written', async () => {
    const filePath = path.join(outputDirectory, 'file');
    await writeFile(filePath, '');

    await expect(runCreateInvoice(`--output-directory=${filePath}`)).rejects.toMatchObject({
      path: filePath,
    });
    expect(await readFields('timeEntries', member)).not.toHaveProperty('invoicedAt');
    expect(await readFields('jobs', job)).toMatchObject({ state: 'open' });
  });
});
