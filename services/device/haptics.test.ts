import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { createHaptics } from './haptics';

jest.mock('expo-haptics');

it('plays the success feedback', () => {
  jest.mocked(notificationAsync).mockResolvedValue();

  createHaptics().playConfirmation();

  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Success);
});

it('ignores a phone without haptics', () => {
  jest.mocked(notificationAsync).mockRejectedValue(new Error('Haptics unavailable'));

  expect(createHaptics().playConfirmation).not.toThrow();
});
