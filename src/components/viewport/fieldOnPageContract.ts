import type { ReactElement } from 'react';
import type { Viewport } from '@/gestures/viewport';

/** Lets a touch that starts on a text field scroll and pinch the page under it. */
export interface FieldOnPageProps {
  viewport: Viewport;
  /** A text field. */
  children: ReactElement;
}
