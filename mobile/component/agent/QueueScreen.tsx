import { useNavigation, useRoute } from '@react-navigation/native';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, LinkButton, PagedList, Text, type EmptyProps } from '@/component/common';
import { goBack, type ScreenProps } from '@/services/navigation';
import type { PagedQuery } from '@/services/queries';
import { useWide } from '@/utils/useWide';
import { DeskScreen } from './DeskScreen';

type QueueProps = ScreenProps<'City' | 'Escalations' | 'StuckJobs' | 'Applications' | 'DeskRestaurants'>;

export interface QueueCardProps<Item> {
  item: Item;
  selected: boolean;
  onPress: () => void;
}

interface Props<Item> {
  query: PagedQuery<Item>;
  filters?: ReactElement;
  /** On a desktop, what stands beside the list while no item is open. */
  overview?: ReactElement;
  empty: EmptyProps;
  /** The title over one item, on a phone. */
  itemTitle: string;
  ItemCard: ComponentType<QueueCardProps<Item>>;
  Detail: ComponentType<{ id: string }>;
}

/** A list and the item that is open: side by side on a desktop, one after the other on a phone. */
export function QueueScreen<Item extends { id: string }>(props: Props<Item>): ReactNode {
  const { query, filters, overview, empty, itemTitle, ItemCard, Detail } = props;
  const { t } = useTranslation();
  const wide = useWide();
  const navigation = useNavigation<QueueProps['navigation']>();
  const { name, params } = useRoute<QueueProps['route']>();
  const title = t(`agent.section.${name}`);
  const open = (id: string): void => (wide ? navigation.setParams({ id }) : navigation.push(name, { id }));
  // An item that a link or a notice opened has only Home under it, so its list takes its place.
  const back = (): void =>
    params?.id && navigation.getState().routes.at(-2)?.name === 'AgentHome'
      ? navigation.setParams({ id: undefined })
      : goBack();

  const id = params?.id;
  // One tree for both layouts, so that turning a tablet closes no sheet and drops nothing typed.
  return (
    <DeskScreen
      wide={wide}
      header={wide ? false : undefined}
      title={id ? itemTitle : title}
      onBack={back}
      scroll={false}
    >
      <View className="flex-1 flex-row">
        {(wide || !id) && (
          <View className={wide ? 'w-[350px] border-r border-hairline' : 'flex-1'}>
            {wide && (
              <Text role="heading" variant="title" className="px-5 pb-2 pt-5">
                {title}
              </Text>
            )}
            <PagedList
              query={query}
              header={filters}
              empty={empty}
              renderItem={(item) => <ItemCard item={item} selected={item.id === id} onPress={() => open(item.id)} />}
            />
          </View>
        )}
        {id ? (
          <View className="flex-1">
            {wide && overview && (
              <View className="items-start px-5 pt-2">
                <LinkButton label={t('agent.city.backToMap')} onPress={() => navigation.setParams({ id: undefined })} />
              </View>
            )}
            <Detail key={id} id={id} />
          </View>
        ) : (
          wide &&
          (overview ?? (Boolean(query.data?.length) && <EmptyState art="clipboard" title={t('agent.pickOne')} />))
        )}
      </View>
    </DeskScreen>
  );
}
