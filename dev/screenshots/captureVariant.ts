import { AppDriver } from '../chromium/AppDriver';
import type { Preview } from '../chromium/runWithChromium';
import { DEMO_PASSWORD } from '../demo/demoWorkers';
import { type DemoCompany, seedDemoCompany } from '../demo/seedDemoCompany';
import { connectDispatcher, type Dispatcher } from '../dispatcher/connection';
import { captureState } from './captureState';
import { captureAbsences, captureProfile } from './scenes/accountScenes';
import { captureCrew, captureNoShow } from './scenes/crewScenes';
import {
  captureCrash,
  captureLoadFailures,
  captureOffline,
  captureStalledOutbox,
} from './scenes/failureScenes';
import {
  captureDeniedPermissions,
  captureEmptyTabs,
  captureInvitations,
  captureJobs,
  capturePast,
} from './scenes/jobScenes';
import type { Scene } from './scenes/scene';
import { captureSignIn } from './scenes/signInScenes';
import { captureWorkday } from './scenes/workdayScenes';
import type { Variant } from './variants';

const LONG_TITLE_SUFFIX =
  ' zur Jahreshauptversammlung der Hafenwirtschaftsgesellschaft mit Abendprogramm';
const LONG_TITLE_LENGTH = 90;

// The scenes that change the demo data come last.
const SCENES: Scene[] = [
  captureSignIn,
  captureInvitations,
  captureJobs,
  capturePast,
  captureEmptyTabs,
  captureDeniedPermissions,
  captureAbsences,
  captureProfile,
  captureCrash,
  captureLoadFailures,
  captureStalledOutbox,
  captureOffline,
  captureWorkday,
  captureCrew,
  captureNoShow,
];

async function lengthenTexts({ firestore }: Dispatcher, demo: DemoCompany): Promise<void> {
  const batch = firestore.batch();
  batch.update(firestore.doc(`companies/${demo.company.id}`), {
    name: 'Hanseatische Veranstaltungs- und Personaldienste GmbH',
  });
  for (const { id, title } of Object.values(demo.jobs)) {
    batch.update(firestore.doc(`jobs/${id}`), {
      title: (title + LONG_TITLE_SUFFIX).slice(0, LONG_TITLE_LENGTH),
    });
  }
  for (const { id, name } of Object.values(demo.workers)) {
    batch.update(firestore.doc(`workers/${id}`), { name: `${name}-Schwarzenberger` });
  }
  await batch.commit();
}

/** Runs each scene on a fresh installation, and returns the accessibility findings. */
export async function captureVariant(
  { browser, url }: Preview,
  variant: Variant,
  scenes = SCENES,
): Promise<string[]> {
  const dispatcher = connectDispatcher();
  const demo = await seedDemoCompany(dispatcher, { code: variant.companyCode });
  if (variant.hasLongText) await lengthenTexts(dispatcher, demo);
  const findings: string[] = [];

  for (const runScene of scenes) {
    console.log(`${variant.contextOptions.locale}: ${runScene.name}`);
    const context = await browser.newContext(variant.contextOptions);
    // On a phone, images are part of the app and also load offline.
    await context.route('**/assets/**', async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    const app = new AppDriver(await context.newPage(), variant.texts);
    await app.page.goto(url);
    await runScene({
      app,
      texts: variant.texts,
      demo,
      dispatcher,
      async signIn(workerKey, deniedFeatures) {
        if (deniedFeatures) await app.page.goto(`${url}?deny=${deniedFeatures}`);
        await app.signIn(demo.company.code, demo.workers[workerKey].email, DEMO_PASSWORD);
      },
      async captureScreen(stateName, expectedText) {
        await app.waitForText(expectedText);
        for (const appearance of variant.appearances) {
          findings.push(...(await captureState(app.page, stateName, appearance)));
        }
      },
    });
    await context.unrouteAll({ behavior: 'ignoreErrors' });
    await context.close();
  }
  return findings;
}
