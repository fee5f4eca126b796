import { useDrawerStatus } from '@react-navigation/drawer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApplication } from '@/component/application/queries';
import { confirmLosingUnsentWork } from '@/component/auth/confirmSignOut';
import {
  Avatar,
  BrandCard,
  Button,
  CountBadge,
  Divider,
  IconDisc,
  ListRow,
  Segmented,
  Text,
  Touchable,
  type IconName,
} from '@/component/common';
import type { DrawerEntry } from '@/component/feature';
import { chooseLanguage, currentLanguage, languageNames } from '@/i18n/language';
import { goHome, goTo, goToWorkspace, isShowing, type ScreenName } from '@/services/navigation';
import { useDemo } from '@/services/service';
import { signOut } from '@/services/signOut';
import { useMe } from '@/store/store';
import { useDebounced } from '@/utils/useDebounced';
import { useLargeText } from '@/utils/useLargeText';
import { workspaces, everyonesFeatures } from './features';

const CLOSING_MS = 400;
const languages = (['tr', 'en'] as const).map((key) => ({ key, label: languageNames[key] }));
const noCount = (): number => 0;

interface RowProps extends Pick<DrawerEntry, 'useCount'> {
  icon: IconName;
  label: string;
  onPress: () => void;
  active?: boolean;
  danger?: boolean;
}

function DriveWithUs({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const status = useApplication().data?.status ?? 'draft';
  const label = t(status === 'draft' ? 'home.apply' : 'home.myApplication');
  return (
    <BrandCard art="scooter">
      <Text variant="strong">{t('home.drive')}</Text>
      <Text variant="caption" color="ink">
        {t('home.driveBody')}
      </Text>
      <Button small variant="dark" className="mt-1.5" label={label} onPress={onPress} />
    </BrandCard>
  );
}

function Row({ icon, label, onPress, active, danger, useCount = noCount }: RowProps): ReactNode {
  const count = useCount();
  return (
    <Touchable
      role="button"
      onPress={onPress}
      className={`min-h-[52px] flex-row items-center gap-3.5 rounded-full px-1.5 active:opacity-60 ${active ? 'bg-brand-wash' : 'bg-white'}`}
    >
      <IconDisc icon={icon} tone={danger ? 'danger' : active ? 'brand' : 'mist'} />
      <Text variant={active || danger ? 'strong' : 'text'} color={danger ? 'danger' : 'ink'} className="flex-1">
        {label}
      </Text>
      {count > 0 && <CountBadge count={count} />}
    </Touchable>
  );
}

async function leave(): Promise<void> {
  if (await confirmLosingUnsentWork()) await signOut();
}

function Menu({ close }: { close: () => void }): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { firstName, role } = useMe();
  const largeText = useLargeText();
  const demo = useDemo();
  const workspace = workspaces[role]?.feature;

  const closing = (go: () => void) => (): void => {
    close();
    go();
  };
  const rows = (entries: DrawerEntry[], go: typeof goTo): ReactNode =>
    entries.map(({ screen, label, ...entry }) => (
      <Row
        key={screen}
        {...entry}
        label={t(label)}
        active={isShowing(screen as ScreenName)}
        onPress={closing(() => go(screen as 'Home'))}
      />
    ));

  return (
    <ScrollView role="navigation" contentContainerClassName="grow px-4">
      <View className="px-1.5 pb-4" style={{ paddingTop: top + 24 }}>
        <ListRow
          leading={!largeText && <Avatar name={firstName} size={64} />}
          title={firstName ?? ''}
          subtitle={t('auth.editName')}
          onPress={closing(() => goTo('Profile'))}
        />
      </View>
      <Divider className="mb-2" />
      {rows(workspace?.drawer ?? [], goToWorkspace)}
      {workspace && <Divider className="my-2" />}
      <Row
        icon={workspace ? 'fast-food-outline' : 'home'}
        label={t(workspace ? 'home.order' : 'home.title')}
        active={isShowing('FoodTab') || isShowing('RideTab')}
        onPress={closing(goHome)}
      />
      {rows(
        everyonesFeatures.flatMap(({ drawer }) => drawer ?? []),
        goTo,
      )}
      {demo && (
        <Row icon="locate-outline" label={t('addresses.setPosition')} onPress={closing(() => goTo('DemoPosition'))} />
      )}
      <View className="grow py-3">{!workspace && <DriveWithUs onPress={closing(() => goTo('Application'))} />}</View>
      <View className="flex-row items-center gap-3.5 px-1.5">
        {!largeText && <IconDisc icon="language" />}
        <Segmented tabs={languages} value={currentLanguage()} onChange={chooseLanguage} className="flex-1" />
      </View>
      <Divider className="my-2.5" />
      <View style={{ paddingBottom: Math.max(bottom, 12) }}>
        <Row danger icon="log-out-outline" label={t('auth.signOut')} onPress={() => void leave()} />
      </View>
    </ScrollView>
  );
}

/** Empty while closed, so that its rows fetch nothing and the keyboard cannot reach them. */
export function DrawerContent({ close }: { close: () => void }): ReactNode {
  const open = useDrawerStatus() === 'open';
  const wasOpen = useDebounced(open, open ? 0 : CLOSING_MS);
  return (open || wasOpen) && <Menu close={close} />;
}
