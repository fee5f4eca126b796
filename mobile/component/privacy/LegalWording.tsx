import type { LegalKind } from '@moto/contract/legal';
import type { ReactNode } from 'react';
import { Footnote, QueryView, Text } from '@/component/common';
import { currentLanguage } from '@/i18n/language';
import { useLegalText } from './queries';
import { versionLine } from './wording';

/** One version of a legal text, in the reader's language. */
export function LegalWording({ kind, version }: { kind: LegalKind; version: number | undefined }): ReactNode {
  return (
    <QueryView query={useLegalText(kind, version)}>
      {(text) => (
        <>
          <Text selectable color="body">
            {text[currentLanguage()]}
          </Text>
          <Footnote text={versionLine(text)} />
        </>
      )}
    </QueryView>
  );
}
