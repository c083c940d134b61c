import { MAX_QUESTION_LENGTH, type AssistContext, type AssistQuota } from '@crossweight/core/assist/context';
import type { Setup } from '@crossweight/core/records/setup';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { useDatabase } from '../../hooks/useDatabase';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useServices } from '../../hooks/useServices';
import { ignoreUnavailable, sendAssistRequest } from '../../stores/assistStore';

const questionFormSchema = z.object({ question: z.string().max(MAX_QUESTION_LENGTH) });

export type AssistForm = ReturnType<typeof useAssistForm>;

/** The question field, the daily quota, and the actions that send a request. */
export function useAssistForm(setup: Setup, context: AssistContext, askedQuestion: string) {
  const database = useDatabase();
  const { assistant } = useServices();
  const [quota, setQuota] = useState<AssistQuota | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const { form, control, submitForm } = useDraftForm({
    draftKey: `assistQuestion:${setup.id}`,
    schema: questionFormSchema,
    storedValues: { question: askedQuestion },
  });

  useEffect(() => {
    void assistant
      .getQuota()
      .catch(ignoreUnavailable)
      .then((initialQuota) => setQuota((latestQuota) => latestQuota ?? initialQuota));
  }, [assistant]);

  async function sendQuestion(question: string) {
    Keyboard.dismiss();
    const answer = await sendAssistRequest(database, assistant, setup, { ...context, question });
    if (answer) setQuota(answer);
    // Not awaited: with no signal this takes another timeout, during which Retry must work.
    else void assistant.getQuota().then(setQuota, ignoreUnavailable);
  }

  async function submitQuestion() {
    setIsSubmitting(true);
    try {
      let sending: Promise<void> | undefined;
      await submitForm(
        async (_transaction, { question }) => question,
        (question) => (sending = sendQuestion(question)),
      );
      await sending;
    } finally {
      setIsSubmitting(false);
    }
  }

  function answerFollowUp(text: string) {
    form.setValue('question', `${form.getValues('question')}\n${text}`.trimStart());
    return submitQuestion();
  }

  return { control, quota, isSubmitting, submitQuestion, answerFollowUp };
}
