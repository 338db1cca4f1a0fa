import type { SceneContext } from './scene';

export async function captureSignIn({
  app,
  texts,
  demo,
  captureScreen,
}: SceneContext): Promise<void> {
  const { signIn } = texts;
  await captureScreen('sign-in-code', signIn.codeHint);
  await app.enterCompanyCode('HARBOR');
  await captureScreen('sign-in-unknown-code', signIn.companyNotFound);

  await app.enterCompanyCode(demo.company.code);
  await captureScreen('sign-in-credentials', signIn.forgotPassword);
  await app.pressButton(signIn.submit);
  await captureScreen('sign-in-field-errors', signIn.passwordRequired);
  await app.enterCredentials(demo.workers.mara.email, 'wrong-password');
  await captureScreen('sign-in-refused', signIn.failures.invalidCredentials.title);
  await app.pressButton(signIn.forgotPassword);
  await captureScreen('sign-in-password-reset', signIn.resetSentTitle);

  await app.page.context().setOffline(true);
  await app.pressButton(signIn.submit);
  await captureScreen('sign-in-offline', signIn.failures.noConnection.title);
}
