import type { ReactNode } from 'react';
import { Art, Text, type ArtName } from '@/component/common';
import { useCramped } from '@/utils/useCramped';
import { DeskScreen } from '../DeskScreen';

export const phoneField = { inputMode: 'tel', autoComplete: 'off', placeholder: '05xx xxx xx xx' } as const;

interface Props {
  title: string;
  art: ArtName;
  intro: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** A picture and a sentence above a form. */
export function ToolScreen({ title, art, intro, footer, children }: Props): ReactNode {
  return (
    <DeskScreen title={title} footer={footer}>
      {!useCramped() && <Art name={art} size={84} style={{ alignSelf: 'center' }} />}
      <Text color="body" className="text-center">
        {intro}
      </Text>
      {children}
    </DeskScreen>
  );
}
