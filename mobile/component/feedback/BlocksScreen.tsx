import type { Block } from '@moto/contract/feedback';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, Card, confirm, EmptyState, ListRow, QueryView, Screen } from '@/component/common';
import { PrivacyNote } from '@/component/privacy/PrivacyNote';
import { formatDate } from '@/utils/format';
import { useBlocks, useLiftBlock } from './queries';

function BlockCard({ block: { id, kind, code, firstName, createdAt } }: { block: Block }): ReactNode {
  const { t } = useTranslation();
  const name = firstName ?? t('feedback.blocks.formerDriver');
  const lifting = useLiftBlock();
  const lift = async (): Promise<void> => {
    const question = { title: t('feedback.blocks.liftTitle', { name }), body: t('feedback.blocks.liftBody') };
    if (await confirm({ ...question, confirmLabel: t('feedback.blocks.lift') })) lifting.mutate({ params: { id } });
  };
  return (
    <Card>
      <ListRow
        leading={<Avatar name={name} size={48} />}
        title={name}
        subtitle={`${t(`feedback.blocks.after.${kind}`, { code })}\n${formatDate(createdAt)}`}
        trailing={
          <Button
            small
            variant="outline"
            label={t('feedback.blocks.lift')}
            name={t('feedback.blocks.liftNamed', { name })}
            busy={lifting.isPending}
            onPress={lift}
          />
        }
      />
    </Card>
  );
}

export default function BlocksScreen(): ReactNode {
  const { t } = useTranslation();
  const blocks = useBlocks();
  return (
    <Screen title={t('feedback.blocks.title')}>
      <QueryView query={blocks}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState art="shield" title={t('feedback.blocks.empty')} body={t('feedback.blocks.emptyBody')} />
          ) : (
            <>
              <PrivacyNote title={t('feedback.blocks.untold')} body={t('feedback.blocks.untoldBody')} />
              {items.map((block) => (
                <BlockCard key={block.id} block={block} />
              ))}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
