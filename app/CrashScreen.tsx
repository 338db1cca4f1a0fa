import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { TriangleAlertIcon } from '@/components/common/icons';
import { ScrollScreen } from '@/components/common/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <EmptyState
        icon={TriangleAlertIcon}
        tone="red"
        title={t('crash.title')}
        message={t('crash.message')}
        action={<Button label={t('common.retry')} onPress={resetErrorBoundary} />}
      />
    </ScrollScreen>
  );
}
