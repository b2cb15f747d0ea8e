late-peak:
  caption: Pressure climbs slowly to a late climax, where the story slows down and takes the most room. The point is stated only on the way down.
  height: 316
  unit: 2350
  pieces:
    - { form: [[0, 0], [0, -50], [1, -72], [1, 0]], x: [4, null], y: [198, 270] }
    - { form: [[0, 0], [0, -73], [1, -102], [1, 0]], x: [84, null], y: [168, 270], number: [111, 240], label: [104, 298] }
    - { form: [[0, 0], [0, -105], [1, -176], [1, 0]], x: [141, null], y: [94, 270], number: [166, 170], label: [92, 138] }
    - { form: [[0, 0], [0, -181], [0.55, -240], [1, -168], [1, 0]], x: [194, null], y: [30, 270] }
    - { form: [[0, 0], [0, -160], [1, -92], [1, 0]], x: [254, null], y: [110, 270], number: [272, 190], label: [324, 124] }
    - { form: [[0, 0], [0, -90], [1, -62], [1, 0]], x: [294.5, null], y: [180, 270], number: [325, 240], label: [324, 292] }
  scenery:
    - { path: M225 30V6, color: claim }
    - { path: M225 6l20 6l-20 6z, color: claim, fill: claim }
  arrows:
    - { from: [14, 104], via: [[130, 90]], to: [192, 24], dashed: true }
  notes:
    - { text: pressure builds, at: [72, 62] }
    - { text: climax, at: [272, 17], color: claim }

flashback-frame:
  caption: A scene in the present stops while the story drops into the past. When the memory has reached its climax, the same scene starts again.
  height: 320
  unit: 2700
  pieces:
    - { form: block, x: [4, 104], y: [28, null] }
    - { form: [[0, 0], [2, 0], [2, 3], [1, 4], [0, 3]], x: [20, 88], y: [92, null] }
    - { form: [[0, 0], [0, -62], [1, -96], [1, 0]], x: [92, null], y: [210, 306] }
    - { form: [[0, 0], [0, -98], [0.6, -170], [1, -120], [1, 0]], x: [198, null], y: [136, 306] }
    - { form: block, x: [240, 356], y: [20, null] }
  scenery:
    - { path: M4 122H356, width: 1 }
    - { path: M110 55H154M190 55H234, dashed: true }
    - { path: M167 47v16M177 47v16, width: 4 }
  arrows:
    - { from: [54, 188], via: [[54, 274]], to: [87, 274] }
    - { from: [303, 230], via: [[334, 230]], to: [334, 94] }
  notes:
    - { text: now, at: [172, 113] }
    - { text: then, at: [172, 142] }
    - { text: climax, at: [300, 148], color: claim }
