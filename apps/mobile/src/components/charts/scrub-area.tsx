import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const DRAG_THRESHOLD = 8;

interface ScrubAreaProps extends Pick<ViewProps, 'style' | 'onLayout'> {
  /** The chart's summary for screen readers. */
  summary: string;
  onScrub: (x: number) => void;
  children: ReactNode;
}

/** Reports the x of a tap or a horizontal drag. A vertical drag is left to the scroll view. */
export function ScrubArea({ summary, onScrub, ...viewProps }: ScrubAreaProps) {
  const reportPosition = ({ x }: { x: number }) => {
    onScrub(x);
  };
  const drag = Gesture.Pan()
    .withTestId('chart-drag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(reportPosition)
    .onUpdate(reportPosition);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(reportPosition);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View {...viewProps} accessible role="img" aria-label={summary} collapsable={false} />
    </GestureDetector>
  );
}
