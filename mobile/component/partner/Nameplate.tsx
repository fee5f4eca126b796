import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DishPicture, Footnote, Icon, PINNED_TEXT_SCALE, Sheet, Text, Touchable } from '@/component/common';
import { chooseBranch } from '@/services/branchChoice';
import { useWide } from '@/utils/useWide';
import { BranchRow } from './BranchRow';
import { useBranch, useMemberships, useOwnRestaurant } from './queries';
import { openingWords } from './wording';

function BranchSwitcher({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const current = useBranch();
  const choose = (id: string): void => {
    chooseBranch(id);
    onClose();
  };
  return (
    <Sheet title={t('members.branches.switch')} onClose={onClose}>
      {useMemberships().data?.items.map((branch) => (
        <BranchRow
          key={branch.id}
          branch={branch}
          current={branch.id === current?.id}
          onPress={() => choose(branch.id)}
        />
      ))}
      <Footnote icon="notifications" text={t('members.branches.bell')} />
    </Sheet>
  );
}

/** The restaurant's name and state. For a member of several, it opens the list of them. */
export function Nameplate(): ReactNode {
  const { t } = useTranslation();
  const restaurant = useOwnRestaurant().data;
  const branch = useBranch();
  const hasSeveral = (useMemberships().data?.items.length ?? 0) > 1;
  const wide = useWide();
  const [switching, setSwitching] = useState(false);
  const name = restaurant?.name ?? branch?.name ?? t('partner.title');
  const words = (
    <>
      <View className="flex-row items-center gap-1">
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={PINNED_TEXT_SCALE}
          className="shrink"
        >
          {name}
        </Text>
        {hasSeveral && <Icon name="chevron-down" size={18} />}
      </View>
      {restaurant && (
        <View className="flex-row items-center gap-1.5">
          <View className={`h-2 w-2 rounded-full ${restaurant.open ? 'bg-success' : 'bg-danger'}`} />
          <Text
            variant="small"
            numberOfLines={hasSeveral ? 2 : undefined}
            maxFontSizeMultiplier={PINNED_TEXT_SCALE}
            className="shrink"
          >
            {/* Branches often share a name, or the start of one. */}
            {[openingWords(restaurant), hasSeveral && restaurant.area].filter(Boolean).join(' · ')}
          </Text>
        </View>
      )}
    </>
  );
  return (
    <>
      {wide && restaurant && <DishPicture picture={restaurant} size={44} />}
      {hasSeveral ? (
        <Touchable
          role="button"
          aria-label={`${t('members.branches.switch')}: ${name}`}
          onPress={() => setSwitching(true)}
          className="min-h-11 flex-1 justify-center active:opacity-60"
        >
          {words}
        </Touchable>
      ) : (
        <View className="flex-1">{words}</View>
      )}
      {switching && <BranchSwitcher onClose={() => setSwitching(false)} />}
    </>
  );
}
