center-to-edge:
  caption: Your meaning draws a boundary, and its traits fill it in. The clear case sits at the center, the near miss falls just outside, and the borderline case lands on the line.
  height: 330
  unit: 2900
  pieces:
    - { form: block, x: [4, 144], y: [4, null] }
    - { form: sector, around: [140, 192], inner: 91, angles: [0, 360], number: [62, 248], label: [38, 306] }
    - { form: sector, around: [140, 192], inner: 59, angles: [0, 360], number: [140, 264], label: [140, 314] }
    - { form: disc, x: 140, y: 192 }
    - { form: disc, x: 274, y: 88 }
    - { form: disc, x: 269, y: 243 }
  arrows:
    - { from: [46, 50], via: [[46, 90]], to: [67, 114] }
  notes:
    - { text: outside, at: [290, 159], color: turn }
    - { text: on the line, at: [272, 322], color: close }

by-negation:
  caption: The look-alikes are cut away from the word, one after the other. What remains in the middle is the meaning.
  height: 300
  unit: 2900
  pieces:
    - { form: block, x: [80, 280], y: [4, null] }
    - { form: sector, around: [166, 146], inner: 50, angles: [228, 312] }
    - { form: sector, around: [184, 146], inner: 50, angles: [46, 134] }
    - { form: disc, x: 175, y: 146 }
    - { form: block, x: [80, 280], y: [null, 296] }
  scenery:
    - { path: M104 58L142 102M246 58L208 102M104 234L142 190M246 234L208 190, dashed: true }
  arrows:
    - { from: [175, 37], to: 4 }
    - { from: 4, to: [175, 249] }
    - { from: [41, 146], to: [8, 146], color: turn, width: 3 }
    - { from: [322, 146], to: [355, 146], color: turn, width: 3 }
  notes:
    - { text: not this, at: [32, 92], color: turn }
    - { text: nor this, at: [330, 78], color: turn }
