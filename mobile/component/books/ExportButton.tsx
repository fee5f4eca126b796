import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorLine, Sheet, Text } from '@/component/common';

interface Props<Format> {
  /** What the file holds. */
  caption: string;
  formats: readonly Format[];
  save: (format: Format) => Promise<void>;
}

export function ExportButton<Format extends 'xlsx' | 'csv' | 'journal'>({
  caption,
  formats,
  save,
}: Props<Format>): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const saving = useMutation({ mutationFn: save, onSuccess: () => setOpen(false) });
  return (
    <>
      <Button small variant="outline" icon="download-outline" label={t('books.export')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('books.export')} onClose={() => setOpen(false)}>
          <Text color="body">{caption}</Text>
          {formats.map((format, index) => (
            <Button
              key={format}
              variant={index === 0 ? 'primary' : 'secondary'}
              label={t(`books.format.${format}`)}
              busy={saving.isPending && saving.variables === format}
              onPress={() => saving.mutate(format)}
            />
          ))}
          <ErrorLine error={saving.error} />
        </Sheet>
      )}
    </>
  );
}
