import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { useAccount } from '@/contexts/SessionContext';
import { saveWorkerLocale } from '@/services/firebase/directWrites';

/** Tells the server which language to write pushes in. */
export function useLocaleUpload(): void {
  const services = useServices();
  const { worker } = useAccount();
  const { language } = useTranslation().i18n;

  // The stored locale is no dependency: two phones in different languages would overwrite each
  // other without end.
  useEffect(() => {
    const { languageTags } = services.localization.getSettings();
    const locale = languageTags.find((tag) => tag.startsWith(language)) ?? language;
    saveWorkerLocale(worker.id, locale, services);
  }, [worker.id, language, services]);
}
