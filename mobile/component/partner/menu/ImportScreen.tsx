import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '@/component/common';
import { MenuImport } from '@/component/restaurants/importing/MenuImport';
import { goToWorkspace } from '@/services/navigation';
import { showError } from '@/services/toast';
import { EditorScreen } from '../EditorScreen';
import { downloadMenu, sendMenuFile } from '../queries';

export default function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <MenuImport
      Frame={EditorScreen}
      title={t('partner.importing.title')}
      send={sendMenuFile}
      onImported={() => goToWorkspace('PartnerMenu')}
      template={
        <LinkButton label={t('partner.importing.template')} onPress={() => downloadMenu('xlsx').catch(showError)} />
      }
    />
  );
}
