import type { ScreenPoint } from '../camera/camera';
import type { Contact, ContactSample } from './contact';

export interface PressedPoint extends ScreenPoint {
  /** From 0 to 1, where 0 means that the device did not measure it. */
  pressure: number;
}

export interface PointerSample extends ContactSample, PressedPoint {
  /** The stylus is held by its other end. */
  eraser: boolean;
}

/** A contact in the viewport. Its samples are kept, since what it is may show only later. */
export interface Pointer {
  contact: Contact;
  samples: [PointerSample, ...PointerSample[]];
}
