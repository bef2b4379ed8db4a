import { useRouter } from 'expo-router';

import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { Skeleton, SkeletonCard } from '@/components/skeleton';
import { showToast } from '@/components/toast';
import { useServices } from '@/services/services-context';

import { saveAnswers, useAnswers } from './profile-queries';
import { QUIZ_TITLE, QuizForm } from './quiz-form';

export function QuizScreen() {
  const router = useRouter();
  const { database } = useServices();
  const savedAnswers = useAnswers();

  async function submitAnswers(answers: number[]): Promise<void> {
    await database.write((transaction) => saveAnswers(transaction, answers));
    if (savedAnswers.data) {
      const message = 'Your next picks will use it.';
      showToast({ kind: 'success', title: 'Profile updated', message });
    }
    router.dismissTo('/coach');
  }

  if (savedAnswers.isPending) {
    return (
      <Screen header={<Header title={QUIZ_TITLE} hasBackButton />}>
        <Skeleton>
          <SkeletonCard contentHeight={220} />
        </Skeleton>
      </Screen>
    );
  }
  return <QuizForm initialAnswers={savedAnswers.data ?? []} onSubmit={submitAnswers} />;
}
