import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandCard, Button, Text } from '@/component/common';
import { useApiQuery } from '@/services/queries';

export function DriveWithUs({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const status = useApiQuery('GET /application', {}).data?.status ?? 'draft';
  const label = t(status === 'draft' ? 'home.apply' : 'home.myApplication');
  return (
    <BrandCard art="scooter">
      <Text variant="strong">{t('home.drive')}</Text>
      <Text variant="caption" color="ink">
        {t('home.driveBody')}
      </Text>
      <Button small variant="dark" className="mt-1.5" label={label} onPress={onPress} />
    </BrandCard>
  );
}
