import type { Membership } from '@moto/contract/partner';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DishPicture, Icon, ListRow } from '@/component/common';

export function BranchRow({
  branch,
  current,
  onPress,
}: {
  branch: Membership;
  current?: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<DishPicture picture={branch} size={44} />}
      title={branch.name}
      subtitle={`${t(`members.roles.${branch.role}`)} · ${branch.area}`}
      trailing={current ? <Icon name="checkmark-circle" /> : undefined}
      onPress={onPress}
    />
  );
}
