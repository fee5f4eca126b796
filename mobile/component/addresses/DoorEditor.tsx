import { addressInput, deliversTo, type Address, type DeliveryArea } from '@moto/contract/addresses';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Chip, ChoiceRow, ErrorLine, IconButton, MapScreen } from '@/component/common';
import { FormField, useDiscardGuard, useSchemaForm } from '@/component/common/forms';
import { LocationBanner } from '@/component/home/LocationBanner';
import { ContactWarning } from '@/component/privacy/ContactWarning';
import { goBack } from '@/services/navigation';
import { PinMap, PinSummary } from './PinParts';
import { PlacePicker } from './PlacePicker';
import { usePin } from './usePin';
import { placeOf } from './wording';

/** What the customer types. The pin gives the rest, so no search result can overwrite these. */
const typedFields = addressInput.pick({ label: true, building: true, floor: true, flat: true, note: true });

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
  const [save, setSave] = useState(!savingOptional);
  const { control, handleSubmit, setValue, formState } = useSchemaForm(typedFields, {
    label: initial?.label ?? (savingOptional ? t('addresses.labels.home') : ''),
    building: initial?.building ?? '',
    floor: initial?.floor ?? '',
    flat: initial?.flat ?? '',
    note: initial?.note ?? '',
  });
  const { label, building, floor, flat, note } = useWatch({ control });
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
  const labelChips = (['home', 'work'] as const).map((kind) => {
    const name = t(`addresses.labels.${kind}`);
    return (
      <Chip
        key={kind}
        label={name}
        selected={label === name}
        onPress={() => setValue('label', name, { shouldValidate: true })}
      />
    );
  });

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
      {!savingOptional && (
        <View className="flex-row items-start gap-2">
          <FormField control={control} name="label" label={t('addresses.label')} className="flex-1" />
          <View className="mt-7 flex-row gap-2">{labelChips}</View>
        </View>
      )}
      <View className="flex-row gap-2.5">
        {(['building', 'floor', 'flat'] as const).map((name) => (
          <FormField key={name} control={control} name={name} label={t(`addresses.${name}`)} className="flex-1" />
        ))}
      </View>
      <FormField
        control={control}
        name="note"
        label={t('addresses.directions')}
        placeholder={t('addresses.directionsExample')}
      />
      <ContactWarning text={[building, floor, flat, note].join(' ')} />
      {savingOptional && (
        <View className="flex-row flex-wrap items-center gap-x-2">
          <ChoiceRow
            kind="checkbox"
            label={t('addresses.saveThis')}
            checked={save}
            onPress={() => setSave(!save)}
            className="grow"
          />
          {save && labelChips}
        </View>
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
