import { screen } from '@testing-library/react-native';
import type { Services } from '@/services/types';
import { launchPhone, TestPhone } from '@/tests/support/app/testPhone';
import { expectText, openJob, pressButton } from '@/tests/support/app/userActions';
import { ACCEPTED, createJobScenario } from '@/tests/support/scenarios';

async function openRoute(phone: TestPhone, overrides: Partial<Services> = {}) {
  const { worker, job } = await createJobScenario(ACCEPTED);
  await phone.launchSignedIn(worker, overrides);
  await openJob('Upcoming', job.title);
  await pressButton('Route');
  return job;
}

it('shows the site and the position with their distance', async () => {
  await openRoute(new TestPhone());

  expect(await screen.findByLabelText('Your position')).toBeOnTheScreen();
  await expectText('1.4 km in a straight line');
});

it('shows only the pin and "Location off" when location is denied', async () => {
  const phone = new TestPhone();
  phone.fakes.location.setPermission('denied');

  const job = await openRoute(phone);

  await expectText('Location off');
  expect(screen.getByLabelText(job.title)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your position')).toBeNull();
});

it('hands the trip to the navigation app, also in a build without a map', async () => {
  const phone = new TestPhone();
  const job = await openRoute(phone, { SiteMap: null });

  await pressButton('Start navigation');

  expect(phone.linkRequests).toEqual([
    { target: 'Navigation app', content: `${job.lat},${job.lng}` },
  ]);
});

it('calls the site contact', async () => {
  const { worker, job } = await createJobScenario(ACCEPTED, { contactPhone: '+49 40 555 0100' });
  const phone = await launchPhone(worker);
  await openJob('Upcoming', job.title);

  await pressButton('Call your contact on site');

  expect(phone.linkRequests).toEqual([{ target: 'Phone app', content: '+49 40 555 0100' }]);
});

it('reports a render error and recovers on Retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const error = new Error('The map failed to render');
  const phone = new TestPhone();
  await openRoute(phone, {
    SiteMap: () => {
      throw error;
    },
  });

  await expectText('Something went wrong');
  await pressButton('Retry');

  await expectText('No invitations yet');
  expect(phone.fakes.crashReporter.reports).toEqual([{ error }]);
  consoleError.mockRestore();
});
