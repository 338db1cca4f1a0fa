import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

type Name = string | RegExp;

export async function expectText(text: Name) {
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
}

export function expectNoText(text: Name) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** Presses the last enabled button named `name`; sheets and footers come last in the tree. */
export async function pressButton(name: Name) {
  const buttons = await screen.findAllByRole('button', { name, disabled: false });
  fireEvent.press(buttons.at(-1)!);
}

export async function typeText(label: Name, text: string) {
  const input = await screen.findByLabelText(label);
  fireEvent.changeText(input, text);
}

export async function openTab(name: string) {
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${name}(, \\d+ .+)?$`)));
  await screen.findByRole('heading', { name });
}

export async function openJob(tab: string, title: string) {
  await openTab(tab);
  await pressButton(title);
  await screen.findByRole('heading', { name: title });
}

/** `value` is `HH:mm` or `YYYY-MM-DD`. */
async function pickValue(fieldName: string, value: string) {
  await pressButton(new RegExp(`^${fieldName}: `));
  await typeText(/^(HH:MM|YYYY-MM-DD)$/, value);
  await pressButton('Done');
}

export async function pickTimes(start: string, end: string) {
  await pickValue('Start time', start);
  await pickValue('End time', end);
}

export async function addBreak(breakNumber: number, start: string, end: string) {
  await pressButton('Add break');
  await pickValue(`Break ${breakNumber} start`, start);
  await pickValue(`Break ${breakNumber} end`, end);
}

export async function fillAbsenceForm(from: string, to: string) {
  await openTab('Absences');
  await pressButton('Add');
  await pickValue('From', from);
  await pickValue('To', to);
}

export async function requestAbsence(from: string, to: string) {
  await fillAbsenceForm(from, to);
  await pressButton(/^Send request/);
  await screen.findByRole('heading', { name: 'Absences' });
}

/** A single point is a tap. */
export async function drawOnPad(
  points = [
    { x: 10, y: 60 },
    { x: 60, y: 20 },
    { x: 120, y: 70 },
  ],
) {
  await screen.findByLabelText('Signature pad');
  const [firstPoint] = points;
  await act(async () => {
    fireGestureHandler(getByGestureTestId('signature-pad'), [
      { state: State.BEGAN, ...firstPoint },
      ...points.map((point) => ({ state: State.ACTIVE, ...point })),
      { state: State.END, ...points.at(-1) },
    ]);
  });
}

export async function collectSignature(signerName = 'J. Hartmann') {
  await pressButton('Collect signature');
  await typeText('Signer’s name', signerName);
  await drawOnPad();
  await pressButton('Confirm');
  await expectText(`Signed by ${signerName}`);
}

export async function enterCompanyCode(code: string) {
  await typeText('Company code', code);
  await pressButton('Continue');
}

export async function enterCredentials({ email, password }: { email: string; password: string }) {
  await typeText('E-mail', email);
  await typeText('Password', password);
  await pressButton('Sign in');
}

export async function signOut() {
  await openTab('Profile');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByLabelText('E-mail');
}

export async function waitUntilJobsLoaded() {
  await screen.findByLabelText(/^Profile?$/);
  await waitFor(() => expect(screen.queryAllByRole('progressbar').length).toBe(0));
}

/** Dismisses the top screen as the native header's back button does. */
export function goBack() {
  const stackScreens = screen.root.findAll(
    (node) => typeof node.type === 'string' && node.props.onDismissed,
  );
  fireEvent(stackScreens.at(-1)!, 'dismissed', { nativeEvent: { dismissCount: 1 } });
}

export async function openCrew(jobTitle: string) {
  await openJob('Upcoming', jobTitle);
  await pressButton('Crew');
  await expectText(/time entr(y|ies) in$/);
}

export async function reportNoShow(memberName: string, comment: string) {
  await pressButton(memberName);
  await pressButton('Report no-show');
  await typeText('Comment (required)', comment);
  await pressButton('Send report');
}
