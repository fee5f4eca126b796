import type { LegalKind } from '@moto/contract/legal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Footnote, QueryView, Text } from '@/component/common';
import { currentLanguage } from '@/i18n/language';
import { useLegalText } from './queries';
import { versionLine } from './wording';

/** One version of a legal text, in the reader's language. */
export function LegalWording({ kind, version }: { kind: LegalKind; version: number | undefined }): ReactNode {
  return (
    <QueryView query={useLegalText(kind, version)}>
      {(text) => (
        // A keyboard can scroll a long text only if it can reach it.
        <View tabIndex={0} className="gap-3">
          <Text selectable color="body">
            {text[currentLanguage()]}
          </Text>
          <Footnote text={versionLine(text)} />
        </View>
      )}
    </QueryView>
  );
}
