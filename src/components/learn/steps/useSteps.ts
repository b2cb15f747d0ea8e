import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import type { Arrangement } from '@/book/types';
import { clamp } from '@/geometry/clamp';

/** Steps through an arrangement's paragraphs, and shows each from the top of its scroll view. */
export function useSteps({ rows }: Arrangement, stored: number, onShow: (number: number) => void) {
  const total = rows.length;
  const number = clamp(stored, 1, total);
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => scrollRef.current?.scrollTo({ y: 0, animated: false }), [number]);
  const step = (by: number) => onShow(clamp(number + by, 1, total));
  return { number, total, step, scrollRef };
}
