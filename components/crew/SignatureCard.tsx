import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { SplitRow } from '@/components/common/SplitRow';
import { getQueuedBadge } from '@/components/outbox/queuedBadge';
import { useFormatter } from '@/contexts/LocaleContext';
import type { Signature } from '@/domain/documents';
import type { Overlaid } from '@/domain/overlay';
import { sumNetMinutes } from '@/domain/workedTimes';
import { joinDetails } from '@/locales/formatter';
import { radii } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

interface SignatureCardProps {
  signature: Overlaid<Signature>;
  timeZone: string;
}

export function SignatureCard({ signature, timeZone }: SignatureCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const { signerName, signedAt, signedEntries, strokesSvg } = signature;

  return (
    <Card>
      <View accessible>
        <SplitRow>
          <AppText variant="row">{t('signature.signedBy', { name: signerName })}</AppText>
          {signature.isQueued && <Badge {...getQueuedBadge(t)} />}
        </SplitRow>
        <AppText variant="detail" color="secondary">
          {joinDetails([
            formatter.formatDay(signedAt, timeZone),
            formatter.formatTime(signedAt, timeZone),
            formatter.formatDuration(sumNetMinutes(signedEntries)),
          ])}
        </AppText>
      </View>
      <View accessible role="img" aria-label={t('signature.title')} style={styles.drawing}>
        <SvgXml xml={strokesSvg} width="100%" height="100%" />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  drawing: {
    height: 120,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.border,
    backgroundColor: colors.signatureBackground,
    overflow: 'hidden',
  },
}));
