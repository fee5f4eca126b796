import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, PINNED_TEXT_SCALE, Text, Touchable } from '@/component/common';
import { goToWorkspace } from '@/services/navigation';
import { useWaitingCount } from './queries';

interface Props {
  onPress?: () => void;
  className?: string;
}

/** Says why the bell rings wherever the new orders are out of sight, and leads to them. */
export function WaitingBar({ onPress = () => goToWorkspace('PartnerHome'), className = '' }: Props): ReactNode {
  const { t } = useTranslation();
  const count = useWaitingCount();
  if (count === 0) return null;
  return (
    <Touchable
      role="button"
      onPress={onPress}
      className={`min-h-11 flex-row items-center gap-2.5 rounded-full bg-brand px-4 py-1 active:opacity-70 ${className}`}
    >
      <Icon name="notifications" size={18} />
      <Text variant="smallStrong" maxFontSizeMultiplier={PINNED_TEXT_SCALE} className="flex-1">
        {t('partner.board.waiting', { count })}
      </Text>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}
