import type { ImportReport } from '@moto/contract/menu-editing';
import { useMutation } from '@tanstack/react-query';
import { useState, type ComponentProps, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import {
  Banner,
  Button,
  Card,
  ChoiceRow,
  ErrorLine,
  LinkButton,
  ListRow,
  SectionTitle,
  type Screen,
} from '@/component/common';
import type { PickedFile } from '@/services/files';
import { showToast } from '@/services/toast';
import { ChangeRow, CountTile, HiddenParts, ProblemRow } from './PreviewRows';

export type SendMenuFile = (
  file: PickedFile,
  choices: Partial<Record<'preview' | 'skipProblems' | 'hideOthers', string>>,
) => Promise<ImportReport>;

/** Whose menu it is: an owner and an agent send the file to different routes, from different screens. */
export interface ImportTarget {
  Frame: ComponentType<ComponentProps<typeof Screen>>;
  title: string;
  send: SendMenuFile;
  onImported: () => void;
}

interface Props extends ImportTarget {
  file: PickedFile;
  report: ImportReport;
  onChangeFile: () => void;
}

export function ImportPreview({
  file,
  report: { items, problems, notInFile, ignoredColumns, hidden },
  onChangeFile,
  Frame,
  title,
  send,
  onImported,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [skipProblems, setSkipProblems] = useState(false);
  const [hideOthers, setHideOthers] = useState(false);
  const added = items.filter(({ action }) => action === 'add');
  const changed = items.filter(({ action }) => action === 'change');
  const count = added.length + changed.length;
  const save = useMutation({
    mutationFn: () => send(file, { skipProblems: String(skipProblems), hideOthers: String(hideOthers) }),
    onSuccess: () => {
      showToast({ title: t('partner.importing.done'), tone: 'success' });
      onImported();
    },
  });

  const header = (
    <View className="gap-2.5 pb-2">
      <Card>
        <ListRow
          icon="document-text"
          iconTone="soft"
          title={file.name}
          subtitle={t('partner.importing.rows', { count: items.length + problems.length })}
          trailing={<LinkButton label={t('common.change')} onPress={onChangeFile} />}
        />
      </Card>
      <View className="flex-row flex-wrap gap-1.5">
        <View className="grow flex-row gap-1.5">
          <CountTile kind="add" count={added.length} />
          <CountTile kind="change" count={changed.length} />
        </View>
        <View className="grow flex-row gap-1.5">
          <CountTile kind="keep" count={items.length - count} />
          <CountTile kind="problems" count={problems.length} />
        </View>
      </View>
      <HiddenParts hidden={hidden} />
      {ignoredColumns.length > 0 && (
        <Banner tone="neutral" title={t('partner.importing.ignored', { columns: ignoredColumns.join(', ') })} />
      )}
      {notInFile > 0 && (
        <ChoiceRow
          kind="checkbox"
          label={t('partner.importing.hideOthers', { count: notInFile })}
          checked={hideOthers}
          onPress={() => setHideOthers(!hideOthers)}
        />
      )}
      {problems.length > 0 && <SectionTitle title={t('partner.importing.needFixing', { count: problems.length })} />}
    </View>
  );
  const footer = (
    <>
      {problems.length > 0 && (
        <ChoiceRow
          kind="checkbox"
          label={t('partner.importing.skip', { count: problems.length })}
          checked={skipProblems}
          onPress={() => setSkipProblems(!skipProblems)}
        />
      )}
      <ErrorLine error={save.error} />
      <Button
        label={
          count > 0
            ? t('partner.importing.confirm', { count })
            : t(hideOthers ? 'common.save' : 'partner.importing.nothing')
        }
        disabled={(problems.length > 0 && !skipProblems) || (count === 0 && !hideOthers)}
        busy={save.isPending}
        onPress={() => save.mutate()}
      />
    </>
  );
  return (
    <Frame title={title} onBack={onChangeFile} scroll={false} footer={footer}>
      <FlatList
        data={[...problems, ...changed, ...added]}
        keyExtractor={({ sheet, row }) => `${sheet ?? ''} ${row}`}
        renderItem={({ item, index }) => (
          <>
            {index === problems.length && <SectionTitle title={t('partner.importing.changes')} />}
            {'code' in item ? <ProblemRow problem={item} /> : <ChangeRow dish={item} />}
          </>
        )}
        ListHeaderComponent={header}
        initialNumToRender={20}
        contentContainerClassName="px-5 pb-4 pt-2"
      />
    </Frame>
  );
}
