import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { z } from 'zod/v4';

import { Button } from '@/components/button';
import { ButtonRow } from '@/components/button-row';
import { FieldError } from '@/components/forms/field-frame';
import { LeaveGuard } from '@/components/forms/leave-guard';
import { useSubmit } from '@/components/forms/use-submit';
import { Header } from '@/components/header';
import { ProgressBar } from '@/components/progress-bar';
import { Screen } from '@/components/screen';
import { answersSchema, QUESTION_COUNT } from '@/db/schema/coach';

import { AnswerScale } from './answer-scale';
import { QuestionCard } from './question-card';
import { QUIZ_QUESTIONS } from './quiz-questions';

export const QUIZ_TITLE = 'Your play style';

const quizSchema = z.object({ answers: answersSchema });

interface QuizFormProps {
  /** Empty for a first attempt. */
  initialAnswers: number[];
  onSubmit: (answers: number[]) => Promise<void>;
}

export function QuizForm({ initialAnswers, onSubmit }: QuizFormProps) {
  const [index, setIndex] = useState(0);
  const form = useForm({
    resolver: zodResolver(quizSchema),
    defaultValues: { answers: initialAnswers },
  });
  const { value: answers, onChange } = useController({
    control: form.control,
    name: 'answers',
  }).field;
  const { isDirty, isSubmitSuccessful } = useFormState({ control: form.control });
  const { submit, isSubmitting, formError } = useSubmit({
    form,
    onSubmit: (values) => onSubmit(values.answers),
  });

  const question = QUIZ_QUESTIONS[index];
  if (!question) throw new Error(`index=${index} matches no quiz question`);
  const isLastQuestion = index === QUESTION_COUNT - 1;

  const header = (
    <Header
      title={QUIZ_TITLE}
      subtitle={`Question ${index + 1} of ${QUESTION_COUNT}`}
      hasBackButton
    >
      <ProgressBar progress={(index + 1) / QUESTION_COUNT} label="Quiz progress" isOnGradient />
    </Header>
  );
  const bottomBar = (
    <>
      {formError !== undefined && <FieldError message={formError} />}
      <ButtonRow>
        {index > 0 ? (
          <Button
            label="Back"
            aria-label="Previous question"
            tone="neutral"
            onPress={() => setIndex(index - 1)}
          />
        ) : null}
        <Button
          label={isLastQuestion ? 'See my profile' : 'Next'}
          isDisabled={answers[index] === undefined}
          isBusy={isSubmitting}
          onPress={isLastQuestion ? submit : () => setIndex(index + 1)}
        />
      </ButtonRow>
    </>
  );

  return (
    <>
      <Screen header={header} bottomBar={bottomBar}>
        <QuestionCard question={question} />
        <AnswerScale
          label={question.statement}
          value={answers[index]}
          onChange={(answer) =>
            onChange([...answers.slice(0, index), answer, ...answers.slice(index + 1)])
          }
        />
      </Screen>
      <LeaveGuard isActive={isDirty && !isSubmitting && !isSubmitSuccessful} />
    </>
  );
}
