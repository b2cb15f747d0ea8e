import type { Viewport } from '@/gestures/viewport';
import type { Editor } from '@/notebook/editor/editor';
import type { PageStyle } from '@/notebook/paintPage';
import type { PageColor } from '@/notebook/pageColors';
import type { Overlay } from '@/notebook/tools/toolRun';
import type { TileLevel } from './tiles/tileLevel';

/** What a renderer needs of the canvas. */
export interface PageSource {
  editor: Editor;
  viewport: Viewport;
  /** Calls `listener` when the overlay may have changed, until the returned function is called. */
  onOverlayChange(listener: () => void): () => void;
}

export interface PageViewProps extends PageStyle {
  source: PageSource;
  deskColor: string;
}

export interface Frame<Image> {
  /** From the bottom up. The same array for as long as no tile changes. */
  levels: readonly TileLevel<Image>[];
  /** Already cut to the width of the page. */
  overlay: Overlay | null;
  pageColor: PageColor;
  /** The camera is at rest, and all that shows is painted at its density. */
  sharp: boolean;
}
