import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { firestore, ISOLATED_PROJECT_ID, updateFields } from '../support/isolatedProject';
import { FIRESTORE_PORT, LOOPBACK_HOST } from '@/dev/emulatorSettings';

export type Client = ReturnType<RulesTestContext['firestore']>;

let environment: RulesTestEnvironment;

export async function loadRules(): Promise<void> {
  // The SDK logs each denied write.
  setLogLevel('silent');
  const rules = readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8');
  environment = await initializeTestEnvironment({
    projectId: ISOLATED_PROJECT_ID,
    firestore: { host: LOOPBACK_HOST, port: FIRESTORE_PORT, rules },
  });
}

export function closeClients(): Promise<void> {
  return environment.cleanup();
}

export function connectAs(workerId: string): Client {
  return environment.authenticatedContext(workerId).firestore();
}

/** Each case takes a worker's access away and returns the client that must now be denied. */
export const LOST_ACCESS_CASES: [string, (workerId: string) => Promise<Client>][] = [
  ['is signed out', () => Promise.resolve(environment.unauthenticatedContext().firestore())],
  [
    'has no worker document',
    async (id) => {
      await firestore.doc(`workers/${id}`).delete();
      return connectAs(id);
    },
  ],
  [
    'is deactivated',
    async (id) => {
      await updateFields('workers', { id }, { active: false });
      return connectAs(id);
    },
  ],
];

export const LOST_COMPANY_ACCESS_CASES: typeof LOST_ACCESS_CASES = [
  ...LOST_ACCESS_CASES,
  [
    'is in another company',
    async (id) => {
      await updateFields('workers', { id }, { companyId: 'another-company' });
      return connectAs(id);
    },
  ],
];
