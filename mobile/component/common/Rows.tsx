import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useNarrow } from '@/utils/useNarrow';
import { Icon, IconDisc, type DiscTone, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A small blue line above the title: "Pickup". */
  label?: string;
  icon?: IconName;
  iconTone?: DiscTone;
  /** In place of the icon. Either is left out where the words need its room. */
  leading?: ReactNode;
  /** In place of the chevron that a pressable row gets. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  className?: string;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, label, icon, iconTone, leading, trailing, onPress, disabled, className = '' } = props;
  const { fontScale } = useWindowDimensions();
  const narrow = useNarrow();
  const row = `min-h-11 flex-row items-center gap-3 ${disabled ? 'opacity-50' : ''} ${className}`;
  const content = (
    <>
      {!narrow && (leading ?? (icon && <IconDisc icon={icon} tone={iconTone} />))}
      {/* What trails drops under the words rather than squeeze them. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow" style={{ flexBasis: 104 * fontScale }}>
          {label && <Text variant="label">{label}</Text>}
          <Text variant="strong">{title}</Text>
          {subtitle ? <Text variant="small">{subtitle}</Text> : null}
        </View>
        {trailing}
      </View>
      {(trailing ?? null) === null && onPress && <Icon name="chevron-forward" size={18} color="hint" />}
    </>
  );
  return onPress ? (
    <Touchable role="button" disabled={disabled} onPress={onPress} className={`${row} active:opacity-60`}>
      {content}
    </Touchable>
  ) : (
    <View className={row}>{content}</View>
  );
}

/** "Subtotal … ₺240,00". */
export function ValueRow({ label, value, total }: { label: string; value: string; total?: boolean }): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      className="flex-row flex-wrap items-center justify-end gap-x-4"
    >
      <Text variant={total ? 'heading' : 'text'} color={total ? 'ink' : 'body'} className="shrink grow basis-1/3">
        {label}
      </Text>
      <Text variant={total ? 'title' : 'text'} className="shrink text-right">
        {value}
      </Text>
    </View>
  );
}

export function SectionTitle({ title, trailing }: { title: string; trailing?: ReactNode }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text role="heading" aria-level={2} variant="heading" className="shrink">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
