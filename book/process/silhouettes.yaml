directions:
  caption: Each stage is a stair that rests on the one below, so none can be skipped. A reader who fails the final check goes back to an earlier stage.
  height: 336
  unit: 2450
  pieces:
    - { form: block, x: [6, 156], y: [null, 330] }
    - { form: block, x: [46, 196], y: [null, 293] }
    - { form: block, x: [86, 236], y: [null, 256] }
    - { form: block, x: [126, 276], y: [null, 186.5] }
    - { form: block, x: [166, 316], y: [null, 100.5] }
    - { form: block, x: [206, 356], y: [null, 47] }
  scenery:
    - { path: M10 330V300H50V262H90V192H130V106H170V52H210V18H356V330z, fill: context-tint, width: 0 }
    - { path: M104 186V164, color: turn }
    - { path: M104 134L120 162H88z, color: turn, fill: turn-tint }
    - { path: M104 144v8M104 157v0.1, color: turn, width: 2.5 }
  arrows:
    - { from: [338, 51], via: [[338, 146]], to: [281, 146], color: close, dashed: true }
  notes:
    - { text: warn first, at: [52, 156], color: turn }
    - { text: 'if not,', at: [318, 168], color: close }
    - { text: go back, at: [316, 184], color: close }

explanation:
  caption: The essay begins at the outcome and goes around to find how it came about. Each stage drives the next, until the last arrives where the first began.
  height: 320
  unit: 4400
  pieces:
    - { form: sector, around: [180, 160], inner: 56, angles: [-28, 20.4], lead: 9 }
    - { form: sector, around: [180, 160], inner: 56, angles: [23.4, 71.8], lead: 9 }
    - { form: sector, around: [180, 160], inner: 56, angles: [74.8, 173], lead: 9 }
    - { form: sector, around: [180, 160], inner: 56, angles: [176, 274.2], lead: 9 }
    - { form: sector, around: [180, 160], inner: 56, angles: [277.2, 325.6], lead: 9 }
  notes:
    - { text: and because, at: [180, 157] }
    - { text: of that…, at: [180, 173] }
