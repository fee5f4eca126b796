import type { Address } from '@moto/contract/addresses';
import { deliversTo, type DeliveryArea } from '@moto/contract/delivery-area';
import { describesDoor, lineBeside, withNumberInBuilding } from '@moto/contract/door-rules';
import type { SearchResult } from '@moto/contract/geo';
import { useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ChoiceRow, ErrorLine, IconButton, LinkButton, MapScreen } from '@/component/common';
import { useDiscardGuard, useSchemaForm } from '@/component/common/forms';
import { LocationBanner } from '@/component/home/LocationBanner';
import { goBack } from '@/services/navigation';
import { DoorFields, LabelField, typedFields } from './DoorFields';
import { PinMap } from './PinMap';
import { PinSummary } from './PinSummary';
import { PlaceSearch } from './PlacePicker';
import { useSavedAddresses } from './queries';
import { usePin } from './usePin';
import { doorParts, doorSummary, placeOf, suggestedLabel, type DoorPart } from './wording';

export type EditedDoor = Omit<Address, 'id'>;

interface Props {
  title: string;
  submitLabel: string;
  initial?: Omit<Address, 'id' | 'label'> & { label?: string | null };
  /** Saving is a tick box, and the label is asked for only when it is ticked. */
  savingOptional?: boolean;
  startWithSearch?: boolean;
  reach?: DeliveryArea;
  error: unknown;
  /** The screen closes when it resolves. */
  onSubmit: (door: EditedDoor, save: boolean) => Promise<unknown>;
}

/** A pin on the map with the door's details under it. */
export function DoorEditor({
  title,
  submitLabel,
  initial,
  savingOptional,
  startWithSearch = false,
  reach,
  error,
  onSubmit,
}: Props): ReactNode {
  const { t } = useTranslation();
  const start = initial && withNumberInBuilding(initial);
  const pin = usePin(start && placeOf(start));
  const [searching, setSearching] = useState(startWithSearch);
  /** The last search, and the fields where it differed from what was already typed. */
  const [conflict, setConflict] = useState<{ found: SearchResult; parts: DoorPart[] }>();
  const saved = useSavedAddresses().data?.items ?? [];
  const [save, setSave] = useState(!savingOptional);
  const form = useSchemaForm(typedFields, {
    label: start?.label ?? (savingOptional ? t('addresses.labels.home') : ''),
    building: start?.building ?? '',
    floor: start?.floor ?? '',
    flat: start?.flat ?? '',
    note: start?.note ?? '',
  });
  const { control, handleSubmit, setValue, formState } = form;
  const typed = useWatch({ control });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const { point } = pin;
  const place = pin.place && placeOf({ ...pin.place, text: lineBeside(typed.building ?? '', pin.place.text) });
  const tooFar = reach && point && !deliversTo(reach, point);
  const needsDoor = (pin.poor || pin.onAreaCentre) && !describesDoor(typed);
  const submit = handleSubmit(async (fields) => {
    if (!place || needsDoor) return;
    const { text, placeId, lat, lng } = place;
    // A refusal shows through `error`, with everything still typed in.
    const done = await onSubmit({ ...fields, text, placeId, lat, lng }, save).then(
      () => true,
      () => false,
    );
    if (!done) return;
    allowLeaving();
    goBack();
  });
  const fill = (found: SearchResult, parts: DoorPart[]): void => {
    for (const part of parts) setValue(part, found[part], { shouldDirty: true });
  };
  const takeResult = (found: SearchResult): void => {
    const changed = doorParts.filter((part) => found[part] && found[part] !== typed[part]?.trim());
    const taken = changed.filter((part) => typed[part]?.trim());
    fill(
      found,
      changed.filter((part) => !taken.includes(part)),
    );
    setConflict(taken.length > 0 ? { found, parts: taken } : undefined);
    pin.jumpTo(found);
    setSearching(false);
  };
  const preferSearch = (): void => {
    if (conflict) fill(conflict.found, conflict.parts);
    setConflict(undefined);
  };
  const toggleSaving = (): void => {
    // Unticked, the hidden label must be one that passes the check.
    setValue('label', save ? t('addresses.labels.home') : suggestedLabel(saved, place?.title ?? ''));
    setSave(!save);
  };

  return (
    <MapScreen
      title={title}
      right={<IconButton icon="search" tone="white" label={t('addresses.search')} onPress={() => setSearching(true)} />}
      map={<PinMap pin={pin} hint={t('addresses.dragToDoor')} />}
      footer={
        <>
          <ErrorLine
            error={error}
            message={needsDoor && formState.isSubmitted ? t('addresses.needsDoor') : undefined}
          />
          <Button
            label={submitLabel}
            busy={formState.isSubmitting}
            disabled={!place || Boolean(tooFar)}
            onPress={submit}
          />
        </>
      }
    >
      {!point && <LocationBanner onSearch={() => setSearching(true)} />}
      <PinSummary pin={{ ...pin, place }} problem={tooFar ? t('problems.outside_radius') : undefined} />
      {conflict && (
        <Banner
          icon="search"
          title={t('addresses.searchSaid', { door: doorSummary(conflict.found, conflict.parts) })}
          trailing={<LinkButton label={t('addresses.useSearch')} onPress={preferSearch} />}
        />
      )}
      <FormProvider {...form}>
        {!savingOptional && <LabelField />}
        <DoorFields addressLine={place?.text ?? ''} />
        {savingOptional && (
          <ChoiceRow kind="checkbox" label={t('addresses.saveThis')} checked={save} onPress={toggleSaving} />
        )}
        {savingOptional && save && <LabelField />}
      </FormProvider>
      {searching && (
        <PlaceSearch
          title={t('addresses.search')}
          near={point}
          onClose={() => setSearching(false)}
          onFound={takeResult}
        />
      )}
    </MapScreen>
  );
}
