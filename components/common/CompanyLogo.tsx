import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PublicCompany } from '@/domain/documents';

interface CompanyLogoProps {
  company: PublicCompany;
  size: number;
}

/** Renders nothing for a missing or broken logo, leaving the name that callers show beside it. */
export function CompanyLogo({
  company: { name, logoUrl },
  size,
}: CompanyLogoProps): ReactElement | null {
  const { t } = useTranslation();
  const [failedUrl, setFailedUrl] = useState<string>();
  if (!logoUrl || logoUrl === failedUrl) return null;

  return (
    <Image
      source={{ uri: logoUrl }}
      accessible
      accessibilityLabel={t('common.companyLogo', { company: name })}
      contentFit="contain"
      cachePolicy="memory-disk"
      onError={() => setFailedUrl(logoUrl)}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}
