import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorLine, QueryView, Screen, Skeleton } from '@/component/common';
import { goToWorkspace } from '@/services/navigation';
import { useMe } from '@/store/store';
import { Checklist } from './Checklist';
import { missingLine } from './documents';
import { ApplicationSteps } from './Progress';
import { useApplication, useSubmitApplication } from './queries';
import { Standing } from './Standing';

export default function ApplicationScreen(): ReactNode {
  const { t } = useTranslation();
  const { role } = useMe();
  const application = useApplication();
  const submit = useSubmitApplication({ inlineError: true });
  const { status, missing = [] } = application.data ?? {};
  const incomplete = submit.error?.code === 'application_incomplete';

  const submitting = (status === 'draft' || status === 'rejected') && (
    <>
      {!incomplete && <ErrorLine error={submit.error} />}
      {incomplete && missing.length > 0 && <ErrorLine message={missingLine(missing)} className="self-center" />}
      <Button
        label={t(status === 'draft' ? 'application.submit' : 'application.submitAgain')}
        busy={submit.isPending}
        onPress={() => submit.mutate({})}
      />
    </>
  );
  const approved = role === 'driver';
  const driving = approved && <Button label={t('application.startDriving')} onPress={goToWorkspace} />;

  return (
    <Screen title={t(approved ? 'application.myDocuments' : 'application.title')} footer={submitting || driving}>
      <QueryView query={application} skeleton={<Skeleton rows={6} height={72} />}>
        {(data) => (
          <>
            <Standing application={data} />
            {!approved && <ApplicationSteps status={data.status} />}
            <Checklist application={data} insist={incomplete} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
