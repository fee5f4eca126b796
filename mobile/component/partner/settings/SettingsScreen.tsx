import type { LegalDetails, OwnRestaurant } from '@moto/contract/partner';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  Banner,
  Button,
  Card,
  Cover,
  Divider,
  LinkButton,
  ListRow,
  QueryView,
  SwitchRow,
  Text,
} from '@/component/common';
import { Average } from '@/component/restaurants/Average';
import { goTo } from '@/services/navigation';
import { pickPhoto } from '@/services/photos';
import { formatDistance } from '@/utils/format';
import { PartnerFrame } from '../PartnerFrame';
import { PreparationChips } from '../PreparationChips';
import { useIsOwner, useOwnRestaurant, useRemoveCoverPhoto, useSaveCoverPhoto, useUpdateRestaurant } from '../queries';
import { hoursSummary } from './hours';
import { LeaveButton } from './LeaveButton';
import { LineSheet } from './LineSheet';
import { RadiusSheet } from './RadiusSheet';

function CoverPhoto({ restaurant }: { restaurant: OwnRestaurant }): ReactNode {
  const { t } = useTranslation();
  const upload = useSaveCoverPhoto();
  const remove = useRemoveCoverPhoto();
  const choose = async (): Promise<void> => {
    const file = await pickPhoto('library');
    if (file) upload.mutate({ file });
  };
  return (
    <Card bare>
      <Cover picture={restaurant} around={restaurant.coverArt} height={130} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 p-3">
        <Button
          small
          variant="outline"
          icon="camera-outline"
          label={t('partner.settings.cover')}
          busy={upload.isPending}
          onPress={choose}
        />
        {restaurant.photoUrl && <LinkButton label={t('partner.photo.remove')} onPress={() => remove.mutate({})} />}
      </View>
    </Card>
  );
}

function Legal({ details }: { details: LegalDetails }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-1">
      <Text variant="label">{t('members.legal.title')}</Text>
      <Text>{Object.values(details).filter(Boolean).join('\n') || t('members.legal.missing')}</Text>
      <Text variant="caption">{t('members.legal.change')}</Text>
    </Card>
  );
}

function Settings({ restaurant }: { restaurant: OwnRestaurant }): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'radius' | 'line'>();
  const change = useUpdateRestaurant();
  const { switchedOn, hours, radiusKm, hasLine, preparationMinutes } = restaurant;
  const close = (): void => setSheet(undefined);
  return (
    <>
      <Card tone="night">
        <SwitchRow
          dark
          label={t('partner.settings.switch')}
          hint={t(switchedOn ? 'partner.settings.onHint' : 'partner.settings.offHint')}
          value={switchedOn}
          onChange={(on) => change.mutate({ body: { switchedOn: on } })}
        />
      </Card>
      <Card className="gap-3">
        <ListRow
          icon="time-outline"
          title={t('partner.hours.title')}
          subtitle={hoursSummary(hours)}
          onPress={() => goTo('PartnerHours')}
        />
        <Divider />
        <ListRow
          icon="scooter"
          title={t('partner.radius.title')}
          subtitle={formatDistance(radiusKm * 1000)}
          onPress={() => setSheet('radius')}
        />
        <Divider />
        <ListRow
          icon="call-outline"
          title={t('partner.line.title')}
          subtitle={t(hasLine ? 'partner.line.set' : 'partner.line.unset')}
          onPress={() => setSheet('line')}
        />
        <Divider />
        <ListRow icon="people-outline" title={t('members.title')} onPress={() => goTo('PartnerTeam')} />
      </Card>
      <Card>
        <PreparationChips
          label={t('partner.settings.preparation')}
          value={preparationMinutes}
          onChange={(minutes) => change.mutate({ body: { preparationMinutes: minutes } })}
        />
      </Card>
      <Card>
        <ListRow
          icon="star-outline"
          title={t('partner.settings.average')}
          subtitle={t('partner.settings.averageHint')}
          trailing={<Average ratingAvg={restaurant.ratingAvg} />}
        />
      </Card>
      <CoverPhoto restaurant={restaurant} />
      {restaurant.legal && <Legal details={restaurant.legal} />}
      {sheet === 'radius' && <RadiusSheet restaurant={restaurant} onClose={close} />}
      {sheet === 'line' && <LineSheet hasLine={hasLine} onClose={close} />}
    </>
  );
}

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const restaurant = useOwnRestaurant();
  const isOwner = useIsOwner();
  return (
    <PartnerFrame tab="PartnerSettings">
      <ScrollView contentContainerClassName="grow gap-3 px-4 pb-5 pt-1">
        <QueryView query={restaurant}>
          {(data) => (
            <>
              {isOwner ? (
                <Settings restaurant={data} />
              ) : (
                <Banner icon="person" title={t('members.roles.staff')} body={t('members.rights.staff')} />
              )}
              <LeaveButton name={data.name} />
            </>
          )}
        </QueryView>
      </ScrollView>
    </PartnerFrame>
  );
}
