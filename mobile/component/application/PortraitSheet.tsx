import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '@/component/common';
import { errorMessage } from '@/services/errors';
import { useApiMutation } from '@/services/queries';
import { PhotoSheet } from './PhotoSheet';

export function PortraitSheet({ path, onClose }: { path: string | undefined; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const upload = useApiMutation('POST /application/portrait', {
    invalidates: ['GET /application'],
    inlineError: true,
    onSuccess: onClose,
  });
  return (
    <PhotoSheet
      of="portrait"
      icon="person-outline"
      savedPath={path}
      busy={upload.isPending}
      error={upload.error && errorMessage(upload.error)}
      onSave={(file) => upload.mutate({ file })}
      onClose={onClose}
    >
      <Footnote icon="eye-outline" text={t('application.customersSee')} />
    </PhotoSheet>
  );
}
