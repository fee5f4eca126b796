import type { OwnDish } from '@moto/contract/menu-editing';
import type { OwnMenu } from '@moto/contract/partner';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, View } from 'react-native';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  FloatingPlus,
  IconButton,
  SearchField,
  SectionTitle,
} from '@/component/common';
import { goTo } from '@/services/navigation';
import { dishesMatching } from '@/utils/dishSearch';
import { useArrangeMenu, useIsOwner, useOtherOwnedBranches } from '../queries';
import { sectionWords } from '../wording';
import { CopyMenuSheet } from './CopyMenuSheet';
import { DishRow, MoveButtons, SoldOutButton } from './DishRow';
import { ExportSheet } from './ExportSheet';
import { RenameSheet } from './RenameSheet';
import { RepriceSheet } from './RepriceSheet';
import { sectionsOf } from './sections';

type OpenSheet = 'export' | 'copy' | 'reprice' | { rename: string };

export function MenuList({ menu }: { menu: OwnMenu }): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [arranging, setArranging] = useState(false);
  const [sheet, setSheet] = useState<OpenSheet>();
  const isOwner = useIsOwner();
  const canCopy = useOtherOwnedBranches().length > 0;
  const reorder = useArrangeMenu();
  const dishes = useMemo(() => dishesMatching(menu.items, arranging ? '' : search), [menu.items, search, arranging]);
  const sections = useMemo(() => sectionsOf(dishes), [dishes]);
  const close = (): void => setSheet(undefined);

  function heading(section: string): ReactNode {
    const at = sections.indexOf(section);
    const name = sectionWords(section);
    const control = arranging ? (
      <MoveButtons
        name={name}
        own={section}
        above={sections[at - 1]}
        below={sections[at + 1]}
        onMove={(order) => reorder.mutate({ body: { sections: order } })}
      />
    ) : (
      <IconButton
        icon="pencil"
        label={t('partner.menu.rename', { name })}
        onPress={() => setSheet({ rename: section })}
      />
    );
    return (
      <View className="pt-3">
        <SectionTitle title={name} trailing={isOwner && control} />
      </View>
    );
  }

  function row({ item: dish, index }: { item: OwnDish; index: number }): ReactElement {
    const [above, below] = [dishes[index - 1], dishes[index + 1]].map((other) =>
      other?.section === dish.section ? other.id : undefined,
    );
    return (
      <>
        {!above && heading(dish.section)}
        <DishRow dish={dish} editable={isOwner}>
          {arranging ? (
            <MoveButtons
              name={dish.name}
              own={dish.id}
              above={above}
              below={below}
              onMove={(itemIds) => reorder.mutate({ body: { itemIds } })}
            />
          ) : (
            <SoldOutButton dish={dish} />
          )}
        </DishRow>
      </>
    );
  }

  const tools = (
    <ChipRow>
      <Chip icon="document-text-outline" label={t('partner.menu.import')} onPress={() => goTo('PartnerImport')} />
      <Chip icon="trending-up" label={t('partner.reprice.chip')} onPress={() => setSheet('reprice')} />
      <Chip icon="swap-vertical" label={t('partner.menu.arrange')} onPress={() => setArranging(true)} />
      <Chip icon="download-outline" label={t('partner.menu.export')} onPress={() => setSheet('export')} />
      {canCopy && <Chip icon="copy-outline" label={t('members.copy.title')} onPress={() => setSheet('copy')} />}
    </ChipRow>
  );

  return (
    <>
      <View className="px-5 py-1">
        {arranging ? (
          <Button small icon="checkmark-sharp" label={t('common.done')} onPress={() => setArranging(false)} />
        ) : (
          <SearchField label={t('partner.menu.search')} value={search} onChangeText={setSearch} />
        )}
      </View>
      <FlatList
        data={dishes}
        keyExtractor={({ id }) => id}
        renderItem={row}
        className="flex-1"
        contentContainerClassName="grow px-5 pb-24"
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => Keyboard.dismiss()}
        ListHeaderComponent={arranging || !isOwner ? null : tools}
        ListEmptyComponent={<EmptyState art="search" title={t('partner.menu.noMatch')} />}
      />
      {isOwner && !arranging && <FloatingPlus label={t('partner.menu.add')} onPress={() => goTo('PartnerNewDish')} />}
      {sheet === 'copy' && <CopyMenuSheet onClose={close} />}
      {sheet === 'export' && <ExportSheet onClose={close} />}
      {sheet === 'reprice' && <RepriceSheet menu={menu} onClose={close} />}
      {typeof sheet === 'object' && <RenameSheet section={sheet.rename} onClose={close} />}
    </>
  );
}
