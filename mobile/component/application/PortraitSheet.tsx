import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '@/component/common';
import { PhotoSheet } from './PhotoSheet';
import { useSendPortrait } from './queries';
import { useUpload } from './useUpload';

export function PortraitSheet({ path, onClose }: { path: string | undefined; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const upload = useUpload(useSendPortrait({ inlineError: true, onSuccess: onClose }));
  return (
    <PhotoSheet
      of="portrait"
      icon="person-outline"
      savedPath={path}
      busy={upload.busy}
      error={upload.error}
      onSave={(file) => upload.send({ file })}
      onClose={onClose}
    >
      <Footnote icon="eye-outline" text={t('application.customersSee')} />
    </PhotoSheet>
  );
}
