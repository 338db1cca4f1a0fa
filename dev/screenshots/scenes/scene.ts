import type { Translations } from '@/locales/en';
import type { AppDriver } from '../../chromium/AppDriver';
import type { DemoCompany } from '../../demo/seedDemoCompany';
import type { Dispatcher } from '../../dispatcher/connection';

export interface SceneContext {
  app: AppDriver;
  texts: Translations;
  demo: DemoCompany;
  dispatcher: Dispatcher;
  /** `deniedFeatures` is the value of the dev entry's `deny` URL parameter. */
  signIn: (workerKey: keyof DemoCompany['workers'], deniedFeatures?: string) => Promise<void>;
  /** Waits for `expectedText`, then saves the screen as `stateName`. */
  captureScreen: (stateName: string, expectedText: string | RegExp) => Promise<void>;
}

export type Scene = (context: SceneContext) => Promise<void>;

/** Returns the longest part of a translation that contains no placeholder. */
export function getFixedText(translation: string): string {
  const parts = translation.split(/{{.*?}}/);
  return parts.reduce((longest, part) => (part.length > longest.length ? part : longest)).trim();
}
