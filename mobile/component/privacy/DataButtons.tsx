import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, confirm, ErrorLine } from '@/component/common';
import { endSession } from '@/services/session';
import { showToast } from '@/services/toast';
import { downloadMyData, useDeleteAccount } from './queries';

export function DataButtons(): ReactNode {
  const { t } = useTranslation();
  const exporting = useMutation({ mutationFn: () => downloadMyData(t('privacy.exportFile')) });
  const erasing = useDeleteAccount({
    inlineError: true,
    onSuccess: async () => {
      await endSession();
      showToast({ title: t('privacy.erase.done'), tone: 'success' });
    },
  });
  const erase = async (): Promise<void> => {
    const question = { title: t('privacy.erase.title'), body: t('privacy.erase.body'), art: 'warning' } as const;
    if (await confirm({ ...question, confirmLabel: t('privacy.erase.confirm'), danger: true })) erasing.mutate({});
  };
  return (
    <View className="gap-2.5">
      <ErrorLine error={erasing.error ?? exporting.error} />
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('privacy.export')}
        busy={exporting.isPending}
        onPress={() => exporting.mutate()}
      />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('privacy.erase.action')}
        busy={erasing.isPending}
        onPress={erase}
      />
    </View>
  );
}
