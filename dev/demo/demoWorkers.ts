import type { Company, Worker } from '@/domain/documents';
import type { Dispatcher } from '../dispatcher/connection';
import { createWorker } from '../dispatcher/workers';

export const DEMO_PASSWORD = 'harbour-demo';

export type DemoWorkers = Record<'mara' | 'deniz' | 'emile' | 'priya' | 'tom' | 'lea', Worker>;

/** The e-mail domain follows the company code, so that several demo companies can coexist. */
export async function seedWorkers(dispatcher: Dispatcher, company: Company): Promise<DemoWorkers> {
  function seedWorker(username: string, name: string): Promise<Worker> {
    const email = `${username}@${company.code}.example`;
    return createWorker(dispatcher, company, { name, email, password: DEMO_PASSWORD });
  }

  return {
    mara: await seedWorker('mara', 'Mara Keller'),
    deniz: await seedWorker('deniz', 'Deniz Öztürk'),
    emile: await seedWorker('emile', 'Émile Arnaud'),
    priya: await seedWorker('priya', 'Priya Nair'),
    tom: await seedWorker('tom', 'Tom Berg'),
    lea: await seedWorker('lea', 'Lea Sommer'),
  };
}
