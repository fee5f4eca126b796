import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorLine } from '@/component/common';
import { DeletionSheet } from './DeletionSheet';
import { downloadMyData } from './queries';

export function DataButtons(): ReactNode {
  const { t } = useTranslation();
  const exporting = useMutation({ mutationFn: () => downloadMyData(t('privacy.exportFile')) });
  const [asking, setAsking] = useState(false);
  return (
    <View className="gap-2.5">
      <ErrorLine error={exporting.error} />
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('privacy.export')}
        busy={exporting.isPending}
        onPress={() => exporting.mutate()}
      />
      <Button variant="danger" icon="trash-outline" label={t('privacy.erase.action')} onPress={() => setAsking(true)} />
      {asking && <DeletionSheet onClose={() => setAsking(false)} />}
    </View>
  );
}
