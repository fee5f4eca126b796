import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApplication } from '@/component/application/queries';
import { BrandCard, Button, Text } from '@/component/common';

export function DriveWithUs({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const status = useApplication().data?.status ?? 'draft';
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
