center-to-edge:
  caption: Your meaning draws a boundary, and its traits fill it in. The clear case sits at the center, the near miss falls just outside, and the borderline case lands on the line.
  height: 336
  unit: 2400
  pieces:
    - { form: block, x: [4, 140], y: [4, null] }
    - { form: sector, around: [140, 202], inner: 106, angles: [-25, 25] }
    - { form: sector, around: [140, 202], inner: 51, angles: [-70.5, 70.5] }
    - { form: disc, x: 140, y: 202 }
    - { form: disc, x: 291, y: 102 }
    - { form: disc, x: 249, y: 265 }
  scenery:
    - { path: M14 202a126 126 0 0 1 252 0a126 126 0 0 1 -252 0z, color: claim, width: 5 }
    - { path: M38 202a102 102 0 0 1 204 0a102 102 0 0 1 -204 0z, fill: support-tint, width: 0 }
  arrows:
    - { from: [40, 44], via: [[40, 80]], to: [76, 80] }
  notes:
    - { text: outside, at: [312, 167], color: turn }
    - { text: on the line, at: [318, 330], color: close }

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
