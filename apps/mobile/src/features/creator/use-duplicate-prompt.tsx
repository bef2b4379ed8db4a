import Coins from 'lucide-react-native/icons/coins';
import { useState } from 'react';

import { Dialog } from '@/components/dialog';
import type { EarningEntry } from '@/db/schema/creator';
import { useSettings } from '@/db/settings';
import { formatInteger } from '@/lib/format';

import { combineEntries } from './balance';
import { SOURCE_LABELS } from './labels';
import { formatMonth } from './months';

interface Prompt {
  stored: EarningEntry;
  typed: EarningEntry;
  answer: (entry: EarningEntry | null) => void;
}

function DuplicateDialog({ stored, typed, answer }: Prompt) {
  const combined = combineEntries(stored, typed, useSettings().commissionPct);
  const total = formatInteger(combined.amount) + (combined.isAfterFees ? ' after fees' : '');

  return (
    <Dialog
      isVisible
      icon={Coins}
      title="You already have this entry"
      message={`${SOURCE_LABELS[stored.source]} in ${formatMonth(stored.month)} is ${formatInteger(stored.amount)} Robux. Adding to it makes ${total}.`}
      onDismiss={() => answer(null)}
      actions={[
        { label: 'Cancel', tone: 'neutral', onPress: () => answer(null) },
        { label: 'Replace it', tone: 'secondary', onPress: () => answer(typed) },
        { label: 'Add to it', tone: 'success', onPress: () => answer(combined) },
      ]}
    />
  );
}

/** Asks what to do with a second entry for a month and source. */
export function useDuplicatePrompt() {
  const [prompt, setPrompt] = useState<Prompt | null>(null);

  /** Resolves to the entry to save, or to null if the user cancels. */
  function resolveDuplicate(
    stored: EarningEntry,
    typed: EarningEntry,
  ): Promise<EarningEntry | null> {
    return new Promise((resolve) => {
      function answer(entry: EarningEntry | null): void {
        setPrompt(null);
        resolve(entry);
      }
      setPrompt({ stored, typed, answer });
    });
  }

  return { resolveDuplicate, duplicateDialog: prompt && <DuplicateDialog {...prompt} /> };
}
