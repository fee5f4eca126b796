import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorLine, Sheet, Text } from '@/component/common';
import { downloadMenu } from '../queries';

export function ExportSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const saving = useMutation({ mutationFn: downloadMenu, onSuccess: onClose });
  return (
    <Sheet title={t('partner.exporting.title')} onClose={onClose}>
      <Text color="body">{t('partner.exporting.body')}</Text>
      {(['xlsx', 'csv'] as const).map((format) => (
        <Button
          key={format}
          variant={format === 'xlsx' ? 'primary' : 'secondary'}
          label={t(`partner.exporting.${format}`)}
          busy={saving.isPending && saving.variables === format}
          onPress={() => saving.mutate(format)}
        />
      ))}
      <ErrorLine error={saving.error} />
    </Sheet>
  );
}
