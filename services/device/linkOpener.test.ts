import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';
import { createLinkOpener } from './linkOpener';

jest.mock('expo-linking');

const linking = jest.mocked(Linking);
const linkOpener = createLinkOpener();

beforeEach(() => jest.resetAllMocks());

it("hands the destination to the platform's navigation app", async () => {
  await linkOpener.openNavigation({ lat: 51.4779, lng: -0.0015 });

  const expectedUrl = Platform.select({
    ios: 'https://maps.apple.com/?daddr=51.477900,-0.001500',
    android: 'geo:51.477900,-0.001500?q=51.477900,-0.001500',
  });
  expect(linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

it.each([
  ['+49 40 555-0100', 'tel:+49405550100'],
  ['+49 (0)40 5550100', 'tel:+49405550100'],
  ['(040) 555/0100', 'tel:0405550100'],
])('dials %s as %s', async (phoneNumber, expectedUrl) => {
  await linkOpener.openDialer(phoneNumber);

  expect(linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

it('rejects when no app handles the URL', async () => {
  linking.openURL.mockRejectedValue(new Error('No activity found'));

  await expect(linkOpener.openNavigation({ lat: 0, lng: 0 })).rejects.toThrow('No activity found');
  await expect(linkOpener.openDialer('5550100')).rejects.toThrow('No activity found');
});

it("opens the app's system settings", async () => {
  await linkOpener.openSettings();

  expect(linking.openSettings).toHaveBeenCalledTimes(1);
});

it('passes text to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await linkOpener.shareText('April: 96 h 30 min');

  expect(share).toHaveBeenCalledWith({ message: 'April: 96 h 30 min' });
});
