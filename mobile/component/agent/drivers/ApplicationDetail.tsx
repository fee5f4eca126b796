import type { DeskApplication } from '@moto/contract/desk-drivers';
import { documentType } from '@moto/contract/driving';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { documentChip, documentIcons, documentLine, stateChip } from '@/component/application/documents';
import { ApplicationSteps } from '@/component/application/Progress';
import { Card, ListRow, SectionTitle, StatusChip } from '@/component/common';
import { DetailPane } from '../DetailPane';
import { useDeskDriver } from '../queries';
import { DriverPanel } from './DriverPanel';
import { NextSteps } from './NextSteps';
import { PortraitReviewSheet } from './PortraitReviewSheet';
import { ReviewSheet } from './ReviewSheet';

function Portrait({ file }: { file: DeskApplication }): ReactNode {
  const { t } = useTranslation();
  const { portraitVersion: version, portraitReview: review } = file;
  // The sheet closes if another portrait arrives, so no verdict falls on one that was not looked at.
  const [openVersion, setOpenVersion] = useState<string>();
  return (
    <>
      <ListRow
        icon="person-outline"
        title={t('application.requirement.portrait')}
        subtitle={review?.note}
        trailing={review && <StatusChip {...stateChip(review.status)} />}
        onPress={version ? () => setOpenVersion(version) : undefined}
      />
      {version === openVersion && (
        <PortraitReviewSheet file={file} version={version} onClose={() => setOpenVersion(undefined)} />
      )}
    </>
  );
}

function Documents({ file }: { file: DeskApplication }): ReactNode {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string>();
  const open = file.documents.find(({ id }) => id === openId);
  const inOrder = documentType.options.flatMap((type) => file.documents.filter((each) => each.type === type));
  return (
    <Card className="gap-2.5">
      <SectionTitle title={t('application.step.draft')} />
      {inOrder.map((document) => (
        <ListRow
          key={document.id}
          icon={documentIcons[document.type]}
          title={t(`application.requirement.${document.type}`)}
          subtitle={documentLine(document)}
          trailing={<StatusChip {...documentChip(document)} />}
          onPress={() => setOpenId(document.id)}
        />
      ))}
      <Portrait file={file} />
      {open && <ReviewSheet file={file} document={open} onClose={() => setOpenId(undefined)} />}
    </Card>
  );
}

export function ApplicationDetail({ id }: { id: string }): ReactNode {
  const query = useDeskDriver(id);
  return (
    <DetailPane query={query}>
      {(file) => (
        <>
          <DriverPanel driver={file} />
          <ApplicationSteps status={file.status} />
          <Documents file={file} />
          <NextSteps file={file} />
        </>
      )}
    </DetailPane>
  );
}
