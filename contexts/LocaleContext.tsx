import isDeepEqual from 'fast-deep-equal';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { useServices } from './ServicesContext';
import { selectLanguage } from '@/domain/languages';
import { createI18n } from '@/locales';
import { Formatter } from '@/locales/formatter';

const FormatterContext = createContext<Formatter | null>(null);

/** Follows the phone's language, clock format and time zone, which can change in the background. */
export function LocaleProvider({ children }: { children: ReactNode }): ReactElement {
  const { localization, appLifecycle } = useServices();
  const [settings, setSettings] = useState(localization.getSettings);

  useEffect(
    () =>
      appLifecycle.onForeground(() => {
        const latest = localization.getSettings();
        setSettings((current) => (isDeepEqual(current, latest) ? current : latest));
      }),
    [appLifecycle, localization],
  );

  const i18n = useMemo(() => createI18n(selectLanguage(settings.languageTags)), [settings]);
  const formatter = useMemo(() => new Formatter(settings, i18n.t), [settings, i18n]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}

export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter) throw new Error('useFormatter was called outside LocaleProvider');
  return formatter;
}
