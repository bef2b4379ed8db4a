export { QuizScreen as default } from '@/features/coach/quiz-screen';
