import type { Point } from '@moto/contract/common';
import type { Place, SearchResult } from '@moto/contract/geo';
import { metresBetween } from '@moto/contract/geometry';
import { limits } from '@moto/contract/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListRow, QueryView, SearchField, Sheet, Skeleton, Text } from '@/component/common';
import { deviceLocation } from '@/services/location';
import { formatDistance } from '@/utils/format';
import { useDebounced } from '@/utils/useDebounced';
import { PinPicker } from './PinPicker';
import { usePlaceSearch, useSavedAddresses } from './queries';
import { addressIcon, placeOf } from './wording';

interface SheetProps {
  title: string;
  /** Results are sorted from here, and the pin starts here. Without it, from the device. */
  near?: Point | null;
  onClose: () => void;
}

interface SearchProps extends SheetProps {
  onFound: (result: SearchResult) => void;
  /** "Choose on the map" was tapped. A screen that has a map of its own only needs the sheet closed. */
  onMap?: () => void;
  /** Shown until something is typed. */
  children?: ReactNode;
}

function Results({ q, from, onFound }: { q: string; from: Point | null; onFound: SearchProps['onFound'] }): ReactNode {
  const { t } = useTranslation();
  const found = usePlaceSearch(q, from);
  return (
    <QueryView query={found} skeleton={<Skeleton rows={4} height={44} />}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState art="search" title={t('addresses.nothingFound')} body={t('addresses.nothingFoundBody')} />
        ) : (
          items.map((place) => (
            <ListRow
              key={place.placeId}
              icon="location-outline"
              title={place.title}
              subtitle={place.area}
              trailing={from && <Text variant="caption">{formatDistance(metresBetween(from, place))}</Text>}
              onPress={() => onFound(place)}
            />
          ))
        )
      }
    </QueryView>
  );
}

/** A sheet with the address search. The caller closes it after `onFound`. */
export function PlaceSearch({ title, near, onFound, onClose, onMap = onClose, children }: SearchProps): ReactNode {
  const { t } = useTranslation();
  const [from] = useState(() => near ?? deviceLocation.get().fix);
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchField
        autoFocus
        label={t('addresses.searchField')}
        maxLength={limits.searchLength}
        value={typed}
        onChangeText={setTyped}
      />
      <ListRow icon="map" iconTone="brand" title={t('addresses.onMap')} onPress={onMap} />
      {q ? <Results q={q} from={from} onFound={onFound} /> : children}
    </Sheet>
  );
}

/** A sheet for finding a place: by search, among saved addresses, or on the map. The caller closes it after `onPick`. */
export function PlacePicker({
  title,
  near,
  onPick,
  onClose,
}: SheetProps & { onPick: (place: Place) => void }): ReactNode {
  const { t } = useTranslation();
  const [onMap, setOnMap] = useState(false);
  const saved = useSavedAddresses().data?.items ?? [];
  if (onMap) {
    return (
      <PinPicker
        title={title}
        confirmLabel={t('addresses.usePlace')}
        initial={near}
        onPick={onPick}
        onClose={() => setOnMap(false)}
      />
    );
  }
  return (
    <PlaceSearch title={title} near={near} onFound={onPick} onMap={() => setOnMap(true)} onClose={onClose}>
      {saved.map((address) => (
        <ListRow
          key={address.id}
          icon={addressIcon(address)}
          iconTone="soft"
          title={address.label}
          subtitle={address.text}
          onPress={() => onPick(placeOf(address))}
        />
      ))}
    </PlaceSearch>
  );
}
