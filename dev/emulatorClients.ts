import { createFirebaseClients } from '@/services/firebase/firebaseClients';
import type { FirebaseClients } from '@/services/types';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { AUTH_PORT, FIRESTORE_PORT, FUNCTIONS_PORT, PROJECT_ID } from './emulatorSettings';

export function createEmulatorClients(host: string, persistence: Persistence): FirebaseClients {
  const options = { projectId: PROJECT_ID, apiKey: 'demo-api-key' };
  const clients = createFirebaseClients(options, persistence);
  connectAuthEmulator(clients.auth, `http://${host}:${AUTH_PORT}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, FIRESTORE_PORT);
  connectFunctionsEmulator(clients.functions, host, FUNCTIONS_PORT);
  return clients;
}
