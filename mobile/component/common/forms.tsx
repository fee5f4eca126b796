import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useRef, type ReactNode } from 'react';
import {
  useController,
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { usePageGuard } from '@/utils/usePageGuard';
import { confirm } from './confirm';
import { Field, type FieldProps } from './Field';

function translated(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === '') return t('common.required');
  if (issue.code === 'too_big' && issue.origin === 'string') return t('common.tooLong', { most: issue.maximum });
  return t('common.invalid');
}

/** A form checked by a schema of the contract, so that the app and the server refuse the same things. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({ resolver: zodResolver(schema, { error: translated }), defaultValues });
}

interface Props<Input extends FieldValues, Output> extends FieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: Props<Input, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? props.error}
    />
  );
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('common.discardTitle'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    danger: true,
  });
}

/** Asks before typed text is lost by leaving the screen. Call the result after saving, to leave without the question. */
export function useDiscardGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  const stay = usePageGuard(dirty);
  usePreventRemove(dirty, ({ data }) => {
    void (saved.current ? Promise.resolve(true) : confirmDiscard()).then((leave) => {
      if (leave) navigation.dispatch(data.action);
      else stay();
    });
  });
  return () => {
    saved.current = true;
  };
}
