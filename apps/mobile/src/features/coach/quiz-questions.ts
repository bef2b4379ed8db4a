import castle from '@iconify-icons/game-icons/castle';
import conversation from '@iconify-icons/game-icons/conversation';
import openTreasureChest from '@iconify-icons/game-icons/open-treasure-chest';
import stairsGoal from '@iconify-icons/game-icons/stairs-goal';

import type { Art } from '@/components/icon';

import { DIMENSION_DETAILS } from './dimension-details';

export interface QuizQuestion {
  statement: string;
  icon: Art;
  color: string;
}

const { grinding, trading, social, creative } = DIMENSION_DETAILS;

/** Answers are stored by index, so the questions keep the order of `DIMENSIONS`, twice. */
export const QUIZ_QUESTIONS: readonly QuizQuestion[] = [
  { ...grinding, statement: 'I’ll repeat a task to unlock the next upgrade' },
  { ...trading, statement: 'I check what an item is worth before I buy it' },
  { ...social, statement: 'Games are more fun when my friends join in' },
  { ...creative, statement: 'I love building, decorating or making outfits' },
  { ...grinding, icon: stairsGoal, statement: 'I stick with one game until I reach my goal' },
  { ...trading, icon: openTreasureChest, statement: 'I enjoy collecting and swapping rare items' },
  { ...social, icon: conversation, statement: 'I’m the one who gets the group together' },
  { ...creative, icon: castle, statement: 'I’d rather explore my own way than follow the quest' },
];
