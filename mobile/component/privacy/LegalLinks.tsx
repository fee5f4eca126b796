import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinkButton, Sheet } from '@/component/common';
import { LegalWording } from './LegalWording';
import { useLegalVersions } from './queries';

const kinds = ['privacy', 'terms'] as const;

/** They open sheets, since Sign-in has no navigator. `children` are more links for the same row. */
export function LegalLinks({ dark, children }: { dark?: boolean; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const versions = useLegalVersions();
  const [open, setOpen] = useState<(typeof kinds)[number]>();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-4">
      {kinds.map((kind) => (
        <LinkButton
          key={kind}
          color={dark ? 'night-text' : undefined}
          label={t(`legal.kinds.${kind}`)}
          onPress={() => setOpen(kind)}
        />
      ))}
      {children}
      {open && (
        <Sheet tall title={t(`legal.kinds.${open}`)} onClose={() => setOpen(undefined)}>
          <LegalWording kind={open} version={versions?.[open]} />
        </Sheet>
      )}
    </View>
  );
}
