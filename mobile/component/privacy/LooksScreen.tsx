import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, ListRow, QueryView, Screen } from '@/component/common';
import { formatDateTime } from '@/utils/format';
import { PrivacyNote } from './PrivacyNote';
import { useLooks } from './queries';

export default function LooksScreen(): ReactNode {
  const { t } = useTranslation();
  const looks = useLooks();
  return (
    <Screen title={t('privacy.looks.title')}>
      <QueryView query={looks}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState art="shield" title={t('privacy.looks.empty')} body={t('privacy.looks.rule')} />
          ) : (
            <>
              <PrivacyNote title={t('privacy.looks.onlyWithCause')} body={t('privacy.looks.rule')} />
              {items.map(({ id, at, what, why, job }) => (
                <Card key={id}>
                  <ListRow
                    icon={what === 'door' ? 'home-outline' : 'chatbubbles-outline'}
                    label={formatDateTime(at)}
                    title={t(`privacy.looks.what.${what}`)}
                    subtitle={`${t(`feedback.blocks.after.${job.kind}`, { code: job.code })} · ${t(`privacy.looks.why.${why}`)}`}
                  />
                </Card>
              ))}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
