import type { ComponentPropsWithRef } from 'react';
import { ScrollView } from 'react-native';
import { usePalmGuardedScroll } from '@/gestures/usePalmGuard';

/** A scroller that may stand beside the page, under the writing hand. */
export function PanelScrollView(props: ComponentPropsWithRef<typeof ScrollView>) {
  return <ScrollView nestedScrollEnabled {...props} {...usePalmGuardedScroll()} />;
}
