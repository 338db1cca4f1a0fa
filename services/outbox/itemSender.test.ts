import { getAuth } from 'firebase/auth';
import { getFirestore, setDoc, updateDoc } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { createItemSender } from './itemSender';
import type { SendResult } from './types';
import type { OutboxAction } from '@/domain/outboxItems';
import {
  buildAbsenceAction,
  buildAnswerAction,
  buildCancellationAction,
  buildNoShowAction,
  buildSignatureAction,
  buildStatusAction,
  buildTimeEntryAction,
} from '@/tests/support/outbox/actionBuilders';

const mockCallFunction = jest.fn();
const mockGetDocFromServer = jest.fn();
const mockGetCurrentUser = jest.fn();
const mockAuthStateReady = jest.fn();

jest.mock('firebase/auth', () => ({
  getAuth: () => ({
    authStateReady: mockAuthStateReady,
    get currentUser() {
      return mockGetCurrentUser();
    },
  }),
}));
jest.mock('firebase/firestore', () => ({
  getFirestore: jest.fn(),
  doc: (_: unknown, collection: string, id: string) => `${collection}/${id}`,
  getDocFromServer: (path: string) => mockGetDocFromServer(path),
  setDoc: jest.fn(),
  updateDoc: jest.fn(),
}));
jest.mock('firebase/functions', () => ({
  getFunctions: jest.fn(),
  httpsCallable: (_: unknown, name: string) => (request: unknown) =>
    mockCallFunction(name, request),
}));

const OWNER = { uid: 'member', getIdToken: jest.fn() };
const OTHER_USER = { uid: 'member2' };

function createActionSender(): (action: OutboxAction) => Promise<SendResult> {
  const firebase = { auth: getAuth(), firestore: getFirestore(), functions: getFunctions() };
  const sendItem = createItemSender(firebase, OWNER.uid);
  return (action) =>
    sendItem({ ...action, id: 'item1', attempts: 0, createdAt: '2027-06-10T06:00:00.000Z' });
}

function sendAction(action: OutboxAction): Promise<SendResult> {
  return createActionSender()(action);
}

function buildError(code: string, details?: unknown): Error {
  return Object.assign(new Error(code), { code, details });
}

beforeEach(() => {
  jest.resetAllMocks();
  mockGetCurrentUser.mockReturnValue(OWNER);
});

describe('requests', () => {
  it.each([
    ['answerInvitation', buildAnswerAction()],
    ['submitTimeEntry', buildTimeEntryAction()],
    ['requestAbsence', buildAbsenceAction()],
    ['reportNoShow', buildNoShowAction()],
    ['saveSignature', buildSignatureAction()],
  ])('calls %s with the item ID as requestId', async (name, action) => {
    expect(await sendAction(action)).toEqual({ outcome: 'sent' });
    expect(mockCallFunction).toHaveBeenCalledWith(name, { requestId: 'item1', ...action.payload });
  });

  it('writes a status event under the item ID', async () => {
    const action = buildStatusAction({ kind: 'problem', note: 'Gate locked' });

    await sendAction(action);

    expect(setDoc).toHaveBeenCalledWith('statusEvents/item1', action.payload);
  });

  it('omits an undefined note from a status event', async () => {
    await sendAction(buildStatusAction({ note: undefined }));

    expect(jest.mocked(setDoc).mock.lastCall?.[1]).toStrictEqual(buildStatusAction().payload);
  });

  it('cancels an absence by updating its state', async () => {
    await sendAction(buildCancellationAction('absence1'));

    expect(updateDoc).toHaveBeenCalledWith('absences/absence1', { state: 'cancelled' });
  });
});

describe('sign-in state', () => {
  it('waits until Auth has restored the user', async () => {
    mockGetCurrentUser.mockReturnValue(null);
    mockAuthStateReady.mockImplementation(() =>
      Promise.resolve().then(() => mockGetCurrentUser.mockReturnValue(OWNER)),
    );

    expect(await sendAction(buildStatusAction())).toEqual({ outcome: 'sent' });
  });

  it.each([null, OTHER_USER])('sends nothing while the current user is %j', async (user) => {
    mockGetCurrentUser.mockReturnValue(user);

    expect(await sendAction(buildAbsenceAction())).toEqual({ outcome: 'signedOut' });
    expect(mockCallFunction).not.toHaveBeenCalled();
  });

  it('does not treat a denial after a sign-out as a refusal', async () => {
    mockCallFunction.mockImplementation(() => {
      mockGetCurrentUser.mockReturnValue(null);
      throw buildError('functions/permission-denied', { reason: 'permissionDenied' });
    });

    expect(await sendAction(buildTimeEntryAction())).toEqual({ outcome: 'signedOut' });
  });
});

describe('callable errors', () => {
  const conflictingAbsence = { type: 'sick', from: '2027-05-03', to: '2027-05-05' };

  it.each([
    [{ reason: 'jobFilled' }, { reason: 'jobFilled' }],
    [{ reason: 'jobFilled', conflictingAbsence: null }, { reason: 'jobFilled' }],
    [
      { reason: 'absenceOverlap', conflictingAbsence },
      { reason: 'absenceOverlap', conflictingAbsence },
    ],
  ])('treats the details %j as a refusal', async (details, refusal) => {
    mockCallFunction.mockRejectedValue(buildError('functions/failed-precondition', details));

    expect(await sendAction(buildAnswerAction())).toEqual({ outcome: 'refused', refusal });
  });

  it('separates accountDisabled from the other reasons', async () => {
    mockCallFunction.mockRejectedValue(
      buildError('functions/permission-denied', { reason: 'accountDisabled' }),
    );

    expect(await sendAction(buildAnswerAction())).toEqual({ outcome: 'accountDisabled' });
  });

  it.each([
    'functions/internal',
    'functions/not-found',
    'functions/permission-denied',
    'functions/unauthenticated',
  ])('treats %s without a reason as a failure', async (errorCode) => {
    mockCallFunction.mockRejectedValue(buildError(errorCode));

    expect(await sendAction(buildAnswerAction())).toEqual({ outcome: 'failed', errorCode });
  });

  it('treats an error without a code as a failure', async () => {
    mockCallFunction.mockRejectedValue(new TypeError('Network request failed'));

    expect(await sendAction(buildAnswerAction())).toEqual({
      outcome: 'failed',
      errorCode: 'unknown',
    });
  });
});

describe('after an unauthenticated error', () => {
  async function failFirstAttempt(): Promise<() => Promise<SendResult>> {
    const sendWithSameSender = createActionSender();
    mockCallFunction.mockRejectedValueOnce(buildError('functions/unauthenticated'));
    await sendWithSameSender(buildAnswerAction());
    return () => sendWithSameSender(buildAnswerAction());
  }

  it('forces one token refresh', async () => {
    const repeatAttempt = await failFirstAttempt();

    await repeatAttempt();
    await repeatAttempt();

    expect(OWNER.getIdToken.mock.calls).toEqual([[true]]);
  });

  it('repeats a token refresh that failed', async () => {
    const repeatAttempt = await failFirstAttempt();
    OWNER.getIdToken.mockRejectedValueOnce(buildError('auth/network-request-failed'));

    expect(await repeatAttempt()).toMatchObject({ outcome: 'failed' });
    expect(await repeatAttempt()).toEqual({ outcome: 'sent' });
    expect(OWNER.getIdToken).toHaveBeenCalledTimes(2);
  });

  it('returns accountDisabled when Auth has disabled the user', async () => {
    const repeatAttempt = await failFirstAttempt();
    OWNER.getIdToken.mockRejectedValue(buildError('auth/user-disabled'));

    expect(await repeatAttempt()).toEqual({ outcome: 'accountDisabled' });
  });

  it('sends nothing when the user changes during the token refresh', async () => {
    const repeatAttempt = await failFirstAttempt();
    OWNER.getIdToken.mockImplementation(() => mockGetCurrentUser.mockReturnValue(OTHER_USER));

    expect(await repeatAttempt()).toEqual({ outcome: 'signedOut' });
    expect(mockCallFunction).toHaveBeenCalledTimes(1);
  });
});

describe('after a rules denial', () => {
  beforeEach(() => {
    jest.mocked(setDoc).mockRejectedValue(buildError('permission-denied'));
  });

  it.each([
    { active: true, expected: { outcome: 'refused', refusal: { reason: 'rulesDenied' } } },
    { active: false, expected: { outcome: 'accountDisabled' } },
  ])('returns $expected.outcome when active is $active', async ({ active, expected }) => {
    mockGetDocFromServer.mockResolvedValue(new Map([['active', active]]));

    expect(await sendAction(buildStatusAction())).toEqual(expected);
    expect(mockGetDocFromServer).toHaveBeenCalledWith('workers/member');
  });

  it.each([
    { code: 'permission-denied', expected: { outcome: 'accountDisabled' } },
    { code: 'unavailable', expected: { outcome: 'failed', errorCode: 'unavailable' } },
  ])(
    'returns $expected.outcome when the worker read fails with $code',
    async ({ code, expected }) => {
      mockGetDocFromServer.mockRejectedValue(buildError(code));

      expect(await sendAction(buildStatusAction())).toEqual(expected);
    },
  );
});
