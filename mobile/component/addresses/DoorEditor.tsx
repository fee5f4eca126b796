import type { Address } from '@moto/contract/addresses';
import { deliversTo, type DeliveryArea } from '@moto/contract/delivery-area';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceRow, ErrorLine, IconButton, MapScreen } from '@/component/common';
import { useDiscardGuard, useSchemaForm } from '@/component/common/forms';
import { LocationBanner } from '@/component/home/LocationBanner';
import { goBack } from '@/services/navigation';
import { DoorFields, LabelField, typedFields } from './DoorFields';
import { PinMap } from './PinMap';
import { PinSummary } from './PinSummary';
import { PlacePicker } from './PlacePicker';
import { useSavedAddresses } from './queries';
import { usePin } from './usePin';
import { placeOf, suggestedLabel } from './wording';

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
  const pin = usePin(initial && placeOf(initial));
  const [searching, setSearching] = useState(startWithSearch);
  const saved = useSavedAddresses().data?.items ?? [];
  const [save, setSave] = useState(!savingOptional);
  const { control, handleSubmit, setValue, formState } = useSchemaForm(typedFields, {
    label: initial?.label ?? (savingOptional ? t('addresses.labels.home') : ''),
    building: initial?.building ?? '',
    floor: initial?.floor ?? '',
    flat: initial?.flat ?? '',
    note: initial?.note ?? '',
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const { place, point } = pin;
  const tooFar = reach && point && !deliversTo(reach, point);
  const submit = handleSubmit(async (typed) => {
    if (!place) return;
    const { text, placeId, lat, lng } = place;
    // A refusal shows through `error`, with everything still typed in.
    const done = await onSubmit({ ...typed, text, placeId, lat, lng }, save).then(
      () => true,
      () => false,
    );
    if (!done) return;
    allowLeaving();
    goBack();
  });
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
          <ErrorLine error={error} />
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
      <PinSummary pin={pin} problem={tooFar ? t('problems.outside_radius') : undefined} />
      {!savingOptional && <LabelField control={control} />}
      <DoorFields control={control} text={place?.text ?? ''} />
      {savingOptional && (
        <>
          <ChoiceRow kind="checkbox" label={t('addresses.saveThis')} checked={save} onPress={toggleSaving} />
          {save && <LabelField control={control} />}
        </>
      )}
      {searching && (
        <PlacePicker
          searchOnly
          title={t('addresses.search')}
          near={point}
          onClose={() => setSearching(false)}
          onPick={(found) => {
            pin.jumpTo(found);
            setSearching(false);
          }}
        />
      )}
    </MapScreen>
  );
}
