import { readFirebaseOptions } from './firebaseOptions';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
};

beforeEach(() => {
  Object.assign(process.env, VARIABLES);
});

it('reads the options from the environment', () => {
  expect(readFirebaseOptions()).toEqual({
    apiKey: 'api-key',
    projectId: 'project-id',
    appId: 'app-id',
  });
});

it.each(Object.keys(VARIABLES))('names %s when it is empty', (name) => {
  Object.assign(process.env, { [name]: '' });

  expect(readFirebaseOptions).toThrow(name);
});
