import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Footnote, Sheet } from '@/component/common';
import { DocumentPhoto, type PhotoState } from '../drivers/DocumentPhoto';

export function DoorPhotoButton({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation();
  const [state, setState] = useState<PhotoState>();
  const title = t('agent.jobs.doorPhoto');
  return (
    <>
      <Button
        small
        variant="outline"
        icon="camera-outline"
        label={t('agent.jobs.showDoorPhoto')}
        onPress={() => setState('loading')}
      />
      {state && (
        <Sheet title={title} onClose={() => setState(undefined)}>
          <DocumentPhoto path={`/desk/jobs/${jobId}/door-photo`} label={title} state={state} onChange={setState} />
          {state === 'failed' && <Footnote icon="lock-closed" text={t('problems.no_cause_to_look')} />}
        </Sheet>
      )}
    </>
  );
}
