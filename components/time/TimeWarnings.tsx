import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { TriangleAlertIcon } from '@/components/common/icons';
import type { WorkedTimes } from '@/domain/primitives';
import { listTimeWarnings } from '@/domain/timeWarnings';
import { useNow } from '@/hooks/useNow';

export function TimeWarnings({ times }: { times: WorkedTimes }): ReactElement[] {
  const { t } = useTranslation();
  return listTimeWarnings(times, useNow()).map((warning) => (
    <Banner
      key={warning}
      tone="amber"
      icon={TriangleAlertIcon}
      message={t(`time.warnings.${warning}`)}
      isAlert
    />
  ));
}
