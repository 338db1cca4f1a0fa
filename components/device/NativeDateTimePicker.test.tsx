// Runs the library's JavaScript, and replaces its Android modules and its iOS view.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { ServicesContext } from '@/contexts/ServicesContext';
import { createFakeCrashReporter } from '@/dev/fakes/fakeCrashReporter';
import { createI18n } from '@/locales';
import type { DateTimePickerProps } from '@/services/device/types';
import type { Services } from '@/services/types';
import { buildLocalization } from '@/tests/support/deviceBuilders';

interface NativeOptions {
  value: number;
  timeZoneName: string;
  minimumDate?: number;
  maximumDate?: number;
}

interface IosViewProps extends Omit<NativeOptions, 'value'> {
  date: number;
}

type DialogResult = { action: 'dateSetAction'; timestamp: number } | { action: 'dismissedAction' };

let androidDialog: { options: NativeOptions; resolve: (result: DialogResult) => void } | undefined;

function mockAndroidModule() {
  return {
    open: (options: NativeOptions) =>
      new Promise<DialogResult>((resolve) => {
        androidDialog = { options, resolve };
      }),
    async dismiss() {
      androidDialog = undefined;
    },
  };
}

function mockIosView(_props: IosViewProps): null {
  return null;
}

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () =>
  mockAndroidModule(),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () =>
  mockAndroidModule(),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/DateTimePickerNativeComponent',
  () => mockIosView,
);

const SERVICES: Partial<Services> = {
  localization: buildLocalization('en-GB'),
  crashReporter: createFakeCrashReporter(),
};
const I18N = createI18n('en');
const onConfirm = jest.fn();
const onDismiss = jest.fn();

function Providers({ children }: PropsWithChildren): ReactElement {
  return (
    <ServicesContext value={SERVICES as Services}>
      <I18nextProvider i18n={I18N}>
        <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
          {children}
        </SafeAreaInsetsContext>
      </I18nextProvider>
    </ServicesContext>
  );
}

function renderPicker(props: Omit<DateTimePickerProps, 'title' | 'onConfirm' | 'onDismiss'>): void {
  render(
    <NativeDateTimePicker {...props} title="Start" onConfirm={onConfirm} onDismiss={onDismiss} />,
    { wrapper: Providers },
  );
}

/** Returns undefined when no picker is open. */
function getNativeOptions(): NativeOptions | undefined {
  if (Platform.OS === 'android') return androidDialog?.options;
  const props = screen.UNSAFE_queryByType(mockIosView)?.props as IosViewProps | undefined;
  return props && { ...props, value: props.date };
}

async function pickValue(dateTime: string): Promise<void> {
  const timestamp = Date.parse(dateTime);
  if (Platform.OS === 'android') {
    await act(async () => androidDialog?.resolve({ action: 'dateSetAction', timestamp }));
  } else {
    fireEvent(screen.UNSAFE_getByType(mockIosView), 'change', { nativeEvent: { timestamp } });
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

async function cancelPicker(): Promise<void> {
  if (Platform.OS === 'android') {
    await act(async () => androidDialog?.resolve({ action: 'dismissedAction' }));
  } else {
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  }
}

function toUtcDate(timestamp = NaN): string {
  return new Date(timestamp).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

beforeEach(() => jest.clearAllMocks());

describe('NativeDateTimePicker', () => {
  it('opens at the given time in UTC', () => {
    renderPicker({ mode: 'time', value: '23:45' });

    expect(getNativeOptions()).toMatchObject({
      value: Date.parse('2000-01-01T23:45Z'),
      timeZoneName: 'UTC',
    });
  });

  it('opens at the given date and bounds in UTC', () => {
    renderPicker({
      mode: 'date',
      value: '2027-08-12',
      minimumDate: '2027-08-11',
      maximumDate: '2027-08-13',
    });

    const options = getNativeOptions();

    expect(options?.timeZoneName).toBe('UTC');
    expect(toUtcDate(options?.value)).toBe('2027-08-12');
    expect(toUtcDate(options?.minimumDate)).toBe('2027-08-11');
    expect(toUtcDate(options?.maximumDate)).toBe('2027-08-13');
  });

  it.each(['00:00', '12:00', '23:59'])(
    'confirms 12 August at %s UTC as 2027-08-12',
    async (time) => {
      renderPicker({ mode: 'date', value: '2027-08-01' });

      await pickValue(`2027-08-12T${time}Z`);

      expect(onConfirm.mock.calls).toEqual([['2027-08-12']]);
    },
  );

  it.each(['00:10', '12:10', '23:59'])('confirms the time %s', async (time) => {
    renderPicker({ mode: 'time', value: '08:00' });

    await pickValue(`2000-01-01T${time}Z`);

    expect(onConfirm.mock.calls).toEqual([[time]]);
  });

  it('confirms nothing when it is cancelled', async () => {
    renderPicker({ mode: 'time', value: '08:00' });

    await cancelPicker();

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });

  it('closes on unmount', () => {
    renderPicker({ mode: 'time', value: '08:00' });

    screen.rerender(<View />);

    expect(getNativeOptions()).toBeUndefined();
  });
});
