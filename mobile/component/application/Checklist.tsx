import type { Application, Requirement } from '@moto/contract/applications';
import { documentType } from '@moto/contract/driving';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, Footnote, ListRow, NumberPlate, StatusChip, Text } from '@/component/common';
import { DocumentSheet } from './DocumentSheet';
import { documentChip, documentIcons, documentLine, documentsOfType } from './documents';
import { PlateSheet } from './PlateSheet';
import { PortraitSheet } from './PortraitSheet';

interface Props {
  application: Application;
  /** Outlines what is missing in red, once that has stopped a submission. */
  insist: boolean;
}

/** What became of a replacement, under the document or portrait that it would replace. */
function ReplacementLine({ status, note }: { status: string; note: string }): ReactNode {
  const { t } = useTranslation();
  const rejected = status === 'rejected';
  return (
    <Text variant="small" color={rejected ? 'danger' : 'body'} className="mt-1.5">
      {rejected ? t('application.replacementRejected', { note }) : t('application.replacementPending')}
    </Text>
  );
}

type Row = Partial<ComponentProps<typeof ListRow>> & { replacement?: ComponentProps<typeof ReplacementLine> };

/** The five documents, the plate and the portrait. Each opens the sheet that adds or replaces it. */
export function Checklist({ application, insist }: Props): ReactNode {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<Requirement>();
  const { status, missing, plate, portraitVersion, portraitReview } = application;
  const locked = status !== 'draft' && status !== 'rejected';
  const portraitPath = portraitVersion ? `/application/portrait?v=${portraitVersion}` : undefined;
  const editedType = documentType.options.find((type) => type === editing);
  const edited = editedType && documentsOfType(application, editedType);
  const close = (): void => setEditing(undefined);

  function row(item: Requirement, { replacement, ...looks }: Row, fixed = false): ReactNode {
    const trouble = missing.includes(item) && (insist || locked);
    return (
      <Card key={item} tone={trouble ? 'trouble' : 'quiet'} onPress={fixed ? undefined : () => setEditing(item)}>
        <ListRow
          title={t(`application.requirement.${item}`)}
          subtitle={t('application.missing')}
          iconTone={trouble ? 'danger' : 'mist'}
          trailing={<StatusChip label={t('application.add')} icon="add" tone="dark" />}
          {...looks}
        />
        {replacement && <ReplacementLine {...replacement} />}
      </Card>
    );
  }

  return (
    <>
      {documentType.options.map((type) => {
        const { current: document, renewal } = documentsOfType(application, type);
        const state = document && {
          subtitle: documentLine(document),
          trailing: <StatusChip {...documentChip(document)} />,
        };
        return row(type, { icon: documentIcons[type], replacement: renewal, ...state });
      })}
      {row(
        'plate',
        { icon: 'pricetag-outline', ...(plate && { subtitle: '', trailing: <NumberPlate plate={plate} /> }) },
        locked,
      )}
      {row('portrait', {
        icon: 'person-outline',
        replacement: portraitReview,
        ...(portraitPath && { subtitle: '', trailing: <Avatar photoUrl={portraitPath} size={44} /> }),
      })}
      {locked && <Footnote text={t('application.locked')} />}
      {editedType && <DocumentSheet type={editedType} current={edited?.renewal ?? edited?.current} onClose={close} />}
      {editing === 'plate' && <PlateSheet plate={plate} onClose={close} />}
      {editing === 'portrait' && <PortraitSheet path={portraitPath} onClose={close} />}
    </>
  );
}
