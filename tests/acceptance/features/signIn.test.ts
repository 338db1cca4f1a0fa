import { fireEvent, screen } from '@testing-library/react-native';
import { deactivateWorker } from '@/dev/dispatcher/workers';
import { AUTH_PORT, LOOPBACK_HOST, PROJECT_ID } from '@/dev/emulatorSettings';
import { openCredentialsStep } from '@/tests/support/app/appStates';
import { launchPhone, TestPhone } from '@/tests/support/app/testPhone';
import {
  enterCompanyCode,
  enterCredentials,
  expectText,
  pressButton,
  typeText,
} from '@/tests/support/app/userActions';
import { createTestCompany, dispatcher } from '@/tests/support/fixtures';
import { createWorkerScenario } from '@/tests/support/scenarios';

const NOT_ENABLED = 'Your account is not enabled for this company.';

it('signs in with a code and an e-mail typed with spaces and in another case', async () => {
  const { company, worker } = await createWorkerScenario();
  await new TestPhone().launchApp();

  await enterCompanyCode(` ${company.code.toLowerCase()} `);
  await enterCredentials({ ...worker, email: ` ${worker.email.toUpperCase()} ` });

  await expectText('No invitations yet');
});

it('shows the logo after the company code', async () => {
  await openCredentialsStep(await createTestCompany({ logoUrl: 'data:image/png;base64,AAAA' }));

  expect(screen.getByLabelText('Test Staffing logo')).toBeOnTheScreen();
});

it('shows the company name as text when there is no logo', async () => {
  await openCredentialsStep(await createTestCompany());

  expect(screen.getByRole('heading', { name: 'Test Staffing' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Test Staffing logo')).toBeNull();
});

it('leaves only the company name when the logo fails to load', async () => {
  await openCredentialsStep(await createTestCompany({ logoUrl: 'data:image/png;base64,AAAA' }));

  fireEvent(screen.getByLabelText('Test Staffing logo'), 'error', {
    nativeEvent: { error: 'Invalid image' },
  });

  expect(screen.queryByLabelText('Test Staffing logo')).toBeNull();
});

it('names an unknown company code', async () => {
  await new TestPhone().launchApp();

  await enterCompanyCode('NO-SUCH-CODE');

  await expectText(/No company has this code/);
});

it('denies a deactivated worker', async () => {
  const { company, worker } = await createWorkerScenario();
  await deactivateWorker(dispatcher, worker.id);
  await openCredentialsStep(company);

  await enterCredentials(worker);

  await expectText(NOT_ENABLED);
});

it('denies a worker of another company', async () => {
  const { worker } = await createWorkerScenario();
  await openCredentialsStep(await createTestCompany());

  await enterCredentials(worker);

  await expectText(NOT_ENABLED);
});

it('asks to check both fields after an unknown e-mail', async () => {
  await openCredentialsStep(await createTestCompany());

  await enterCredentials({ email: 'nobody@test.example', password: 'test-password' });

  await expectText(NOT_ENABLED);
  await expectText(/Check your e-mail and password/);
});

it('asks to try again without a connection', async () => {
  const { company, worker } = await createWorkerScenario();
  const phone = await openCredentialsStep(company);
  await phone.setOnline(false);

  await enterCredentials(worker);

  await expectText('No connection');
});

it('remembers the company code across a restart', async () => {
  const company = await createTestCompany();
  const phone = await openCredentialsStep(company);

  await phone.launchApp();

  await expectText(`Company code ${company.code}`);
});

it('requests a password reset e-mail', async () => {
  const { company, worker } = await createWorkerScenario();
  await openCredentialsStep(company);

  await typeText('E-mail', worker.email);
  await pressButton('Forgot password?');

  await expectText('Check your inbox');
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${AUTH_PORT}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email: worker.email, requestType: 'PASSWORD_RESET' }),
  );
});

it('signs out a worker who is deactivated while the app is open', async () => {
  const { worker } = await createWorkerScenario();
  await launchPhone(worker);

  await deactivateWorker(dispatcher, worker.id);

  await expectText(NOT_ENABLED);
});

it('signs out a worker whose document is deleted while the app is open', async () => {
  const { worker } = await createWorkerScenario();
  await launchPhone(worker);

  await dispatcher.firestore.doc(`workers/${worker.id}`).delete();

  await expectText(NOT_ENABLED);
});

it('ignores a session that the keychain kept across a reinstall', async () => {
  const { worker } = await createWorkerScenario();
  const phone = await launchPhone(worker);
  const { storage } = phone.fakes;

  await storage.multiRemove([...(await storage.getAllKeys())]);
  await phone.launchApp();

  await expectText(/Enter the company code/);
});
