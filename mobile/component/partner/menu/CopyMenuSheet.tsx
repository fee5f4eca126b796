import type { Membership } from '@moto/contract/partner';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, Sheet, Spinner, Text } from '@/component/common';
import { showToast } from '@/services/toast';
import { BranchRow } from '../BranchRow';
import { useBranch, useCopyMenu, useOtherOwnedBranches } from '../queries';

export function CopyMenuSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const here = useBranch();
  const others = useOtherOwnedBranches();
  const copy = useCopyMenu({
    onSuccess: (counts) => {
      showToast({ title: t('members.copy.done'), body: t('members.copy.counts', counts), tone: 'success' });
      onClose();
    },
  });
  async function askToCopy({ id, name }: Membership): Promise<void> {
    const question = { title: t('members.copy.ask', { from: name, to: here?.name }), body: t('members.copy.effect') };
    if (await confirm({ ...question, confirmLabel: t('members.copy.confirm') }))
      copy.mutate({ body: { fromRestaurantId: id } });
  }
  return (
    <Sheet title={t('members.copy.title')} onClose={onClose}>
      <Text color="body">{t('members.copy.body')}</Text>
      {copy.isPending ? (
        <Spinner />
      ) : (
        others.map((branch) => <BranchRow key={branch.id} branch={branch} onPress={() => void askToCopy(branch)} />)
      )}
    </Sheet>
  );
}
