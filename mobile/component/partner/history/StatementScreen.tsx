import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatementView } from '@/component/books/StatementView';
import { QueryView } from '@/component/common';
import { goTo } from '@/services/navigation';
import { EditorScreen } from '../EditorScreen';
import { useOwnRestaurant } from '../queries';

export default function StatementScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <EditorScreen title={t('books.title')} scroll={false}>
      <QueryView query={useOwnRestaurant()}>
        {({ id: restaurantId }) => (
          <StatementView holder={{ restaurantId }} kind="restaurant" openJob={(id) => goTo('PartnerOrder', { id })} />
        )}
      </QueryView>
    </EditorScreen>
  );
}
