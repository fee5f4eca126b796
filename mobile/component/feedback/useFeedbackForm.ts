import { ratingInput, type RatingInput } from '@moto/contract/feedback';
import { t } from 'i18next';
import { useState } from 'react';
import { useDiscardGuard } from '@/component/common/forms';
import type { ApiError } from '@/services/errors';
import { goTo } from '@/services/navigation';
import { showToast } from '@/services/toast';
import { useSendRating } from './queries';

interface FeedbackForm {
  draft: RatingInput;
  change: (fields: Partial<RatingInput>) => void;
  complete: boolean;
  submit: () => void;
  sending: boolean;
  error: ApiError | null;
}

export function useFeedbackForm(jobId: string, onSent: () => void): FeedbackForm {
  const [draft, setDraft] = useState<RatingInput>({ jobId, comment: '', blockDriver: false });
  const leaveFreely = useDiscardGuard(draft.blockDriver || draft.comment.trim() !== '');
  const sending = useSendRating({
    inlineError: true,
    onSuccess: ({ escalated }) => {
      leaveFreely();
      onSent();
      const followUp = escalated && { body: t('feedback.escalated'), open: () => goTo('Support') };
      showToast({ title: t('feedback.thanks'), tone: 'success', ...followUp });
    },
  });
  return {
    draft,
    change: (fields) => setDraft({ ...draft, ...fields }),
    complete: ratingInput.safeParse(draft).success,
    submit: () => sending.mutate({ body: draft }),
    sending: sending.isPending,
    error: sending.error,
  };
}
