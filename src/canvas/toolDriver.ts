import type { Box, PagePoint } from '@/geometry/box';
import type { Viewport } from '@/gestures/viewport';
import type { Editor, Tool } from '@/notebook/editor/editor';
import { toPage, visibleBox, type Camera } from '@/viewport/camera/camera';
import { clampCamera } from '@/viewport/camera/layout';
import type { PointerKind } from '@/viewport/input/contact';
import type { PressedPoint, PointerSample } from '@/viewport/input/pointer';
import { EdgeScroller } from './edgeScroller';
import type { MovableRuler } from './rulerDrag';
import { rulerOnPage } from './rulerPose';
import type { WritingFollower } from './writingFollower';

export interface ToolDelegate extends MovableRuler {
  tool(eraserEnd: boolean): Tool;
  /** True from a stroke's start to its end. */
  drawing(active: boolean): void;
  strokeDrawn(kind: PointerKind): void;
}

/** Takes the pointer that draws from the screen to the page, and runs the editor's tool with it. */
export class ToolDriver {
  lastWritten: PagePoint | null = null;
  /** The camera of the stroke in hand, fixed when its pointer landed. */
  private frozen: Camera | null = null;
  private readonly edgeScroller = new EdgeScroller();

  constructor(
    private readonly editor: Editor,
    private readonly viewport: Viewport,
    private readonly follower: WritingFollower,
    private readonly delegate: ToolDelegate,
    private readonly overlayChanged: () => void,
  ) {}

  get camera(): Camera {
    return this.frozen ?? this.viewport.state.get().camera;
  }

  get view(): Box {
    return visibleBox(this.camera, this.viewport.state.get().layout.window);
  }

  readonly begin = (point: PressedPoint & Pick<PointerSample, 'eraser'>): void => {
    const { delegate, camera } = this;
    delegate.drawing(true);
    const ruler = delegate.ruler();
    const tool = delegate.tool(point.eraser);
    this.follower.begin(tool.name === 'ink' && tool.style.nib === 'pen' && !ruler);
    const start = this.inkPoint(point);
    this.editor.begin(
      tool,
      start,
      1 / camera.scale,
      ruler && rulerOnPage(ruler, camera),
      this.view,
    );
    this.overlayChanged();
  };

  readonly confirmed = (): void => this.freezeAt(this.camera);

  readonly extend = (point: PressedPoint): void => {
    this.moveTool(point);
    if (!this.editor.scrollsAtEdges || !this.frozen) return;
    const { layout } = this.viewport.state.get();
    this.edgeScroller.dragAt(point, layout.window, (by) => {
      const { x: left, y: top } = toPage(this.camera, by);
      this.freezeAt(clampCamera(layout, { ...this.camera, left, top }));
      this.moveTool(point);
    });
  };

  readonly finish = (kind: PointerKind): void => {
    this.editor.finish();
    this.follower.finish(this.camera);
    if (this.lastWritten) this.viewport.send({ type: 'setFocus', focus: this.lastWritten });
    this.delegate.strokeDrawn(kind);
  };

  readonly abandon = (): void => {
    this.lastWritten = null;
    this.editor.abandon();
  };

  readonly lifted = (): void => {
    this.edgeScroller.stop();
    if (this.frozen) this.viewport.send({ type: 'unfreeze' });
    this.frozen = null;
    this.follower.lifted();
    this.delegate.drawing(false);
    this.overlayChanged();
  };

  private inkPoint(point: PressedPoint) {
    this.lastWritten = toPage(this.camera, point);
    this.follower.extend(this.lastWritten);
    return { ...this.lastWritten, pressure: point.pressure };
  }

  private moveTool(point: PressedPoint): void {
    this.editor.extend(this.inkPoint(point), this.view);
    this.overlayChanged();
  }

  private freezeAt(camera: Camera): void {
    this.frozen = camera;
    this.viewport.send({ type: 'freeze', camera });
  }
}
