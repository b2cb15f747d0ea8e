import type { ConfigPlugin } from 'expo/config-plugins';
import { withSwiftAtLaunch } from './nativeEdits';

// Neither library has a setting for this, and React Native ships prebuilt, so it is done at run time.
const SWIFT = `    if let manual = NSClassFromString("RNManualRecognizer"),
      let attach = class_getInstanceMethod(UIView.self, NSSelectorFromString("addGestureRecognizer:")),
      let end = class_getInstanceMethod(manual, NSSelectorFromString("touchesEnded:withEvent:")),
      let cancel = class_getInstanceMethod(manual, NSSelectorFromString("touchesCancelled:withEvent:"))
    {
      typealias Attach = @convention(c) (UIView, Selector, UIGestureRecognizer) -> Void
      typealias Deliver = @convention(c) (UIGestureRecognizer, Selector, NSSet, UIEvent?) -> Void
      let attachAsUsual = unsafeBitCast(method_getImplementation(attach), to: Attach.self)
      let endAsUsual = unsafeBitCast(method_getImplementation(end), to: Deliver.self)
      let cancelAsUsual = unsafeBitCast(method_getImplementation(cancel), to: Deliver.self)

      let attachForAllTypes: @convention(block) (UIView, UIGestureRecognizer?) -> Void = { view, given in
        guard let recognizer = given else { return }
        let name = NSStringFromClass(type(of: recognizer))
        if ["RNManualRecognizer", "RCTSurfacePointerHandler", "RCTSurfaceTouchHandler"].contains(name) {
          recognizer.requiresExclusiveTouchType = false
        }
        attachAsUsual(view, method_getName(attach), recognizer)
      }
      let spareThePen: @convention(block) (UIGestureRecognizer, NSSet, UIEvent?) -> Void = { recognizer, touches, event in
        let all: Set<UITouch> = event?.allTouches ?? []
        if all.contains(where: { $0.type == .pencil && !touches.contains($0) }) {
          endAsUsual(recognizer, method_getName(end), touches, event)
        } else {
          cancelAsUsual(recognizer, method_getName(cancel), touches, event)
        }
      }
      _ = method_setImplementation(attach, imp_implementationWithBlock(attachForAllTypes))
      _ = method_setImplementation(cancel, imp_implementationWithBlock(spareThePen))
    }`;

/**
 * Lets a Pencil write, and press buttons, while a hand rests on the glass. By default an iOS
 * recognizer that holds a finger ignores a pen. Once it hears both, gesture-handler would cancel
 * the pen along with a palm that iOS rejects, so such a palm is reported as lifted.
 */
const withPenBesidePalm: ConfigPlugin = (config) =>
  withSwiftAtLaunch(config, 'pen-beside-palm', SWIFT);

export default withPenBesidePalm;
