import { screenDistance, type ScreenPoint } from '../camera/camera';

const DEGREE = Math.PI / 180;
/** The writing hand lies in a wedge, between these distances from the pen's tip. */
const NEAREST = 60;
const FURTHEST = 640;
const HAND_BREADTH = 180;
/** A wide wedge below and to the right, until a resting hand shows a narrower one. */
const GUESSED = { bearing: 55 * DEGREE, halfAngle: 55 * DEGREE };
const SEEN_HALF_ANGLE = 40 * DEGREE;

/** Where the writing hand is expected, from where the pen was last seen. */
export class WritingHand {
  private tip: ScreenPoint | null = null;
  private liftedFrom: ScreenPoint | null = null;
  private wedge = GUESSED;

  penAt(tip: ScreenPoint): void {
    this.tip = tip;
    this.liftedFrom = null;
  }

  /** A hand that slides takes along a pen that the glass may not sense, and comes down there again. */
  liftsAt(place: ScreenPoint): void {
    if (this.tip) this.liftedFrom = place;
  }

  leaves(): void {
    this.tip = this.liftedFrom = null;
  }

  /** `resting` are the parts of the hand that are down, which show where in the wedge it is. */
  covers(point: ScreenPoint, resting: ScreenPoint[]): boolean {
    const isNear = (part: ScreenPoint) => screenDistance(part, point) < HAND_BREADTH;
    if (this.liftedFrom && isNear(this.liftedFrom)) return true;
    const inWedge = Math.abs(this.turnTo(point) ?? Infinity) < this.wedge.halfAngle;
    return inWedge && (resting.length === 0 || resting.some(isNear));
  }

  /** Turns toward the likeliest of the places that rest on the glass while the pen writes. */
  learnFrom(resting: ScreenPoint[]): void {
    const turns = resting.map((point) => this.turnTo(point)).filter((turn) => turn !== null);
    const [least] = turns.sort((a, b) => Math.abs(a) - Math.abs(b));
    if (least === undefined) return;
    const sameHand = this.wedge !== GUESSED && Math.abs(least) < SEEN_HALF_ANGLE;
    const bearing = this.wedge.bearing + (sameHand ? least / 2 : least);
    this.wedge = { bearing, halfAngle: SEEN_HALF_ANGLE };
  }

  /** The angle from the expected bearing to a point, or null if no part of the hand reaches it. */
  private turnTo(point: ScreenPoint): number | null {
    const { tip } = this;
    if (!tip) return null;
    const distance = screenDistance(tip, point);
    if (distance < NEAREST || distance > FURTHEST) return null;
    const turn =
      Math.atan2(point.screenY - tip.screenY, point.screenX - tip.screenX) - this.wedge.bearing;
    return Math.atan2(Math.sin(turn), Math.cos(turn));
  }
}
