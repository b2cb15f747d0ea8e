classification:
  caption: One question sorts a mixed crowd into matching bins. An awkward case that falls between two of them tests the system.
  height: 340
  unit: 2500
  pieces:
    - { form: block, x: [90, 270], y: [4, null] }
    - { form: bin, x: [4, 114], y: [92, null] }
    - { form: bin, x: [125, 235], y: [92, null] }
    - { form: bin, x: [246, 356], y: [92, null] }
    - { form: diamond, x: [148, 332], y: [186, null] }
    - { form: block, x: [72, 288], y: [null, 336] }
  scenery:
    - { path: M180 32V74M59 74V62Q59 52 69 52H291Q301 52 301 62V74, width: 3 }
    - { path: M4 290v9H356v-9M180 299v11, color: close }
    - { path: M39 84h0.1M59 84h0.1M79 84h0.1, color: support, width: 13 }
    - { path: M155 79h10v10h-10zM175 79h10v10h-10zM195 79h10v10h-10z, color: support, fill: support, width: 1 }
    - { path: M281 78l6 11h-12zM301 78l6 11h-12zM321 78l6 11h-12z, color: support, fill: support, width: 1 }
  arrows:
    - { from: [198, 206], to: [182, 173], color: turn, dashed: true }
    - { from: [282, 206], to: [298, 173], color: turn, dashed: true }

division:
  caption: One whole is cut along a single principle, and its parts are drawn out and examined. The ending fits them back together and sets them going.
  height: 340
  unit: 2600
  pieces:
    - { form: disc, x: 46, y: 46 }
    - { form: sector, around: [162, 138], inner: 0, angles: [240, 360] }
    - { form: sector, around: [174, 138], inner: 0, angles: [0, 120] }
    - { form: sector, around: [168, 149], inner: 0, angles: [120, 240] }
    - { form: disc, x: 292, y: 274 }
  arrows:
    - { from: [30, 90], via: [[26, 140]], to: [70, 140] }
    - { from: [266, 140], via: [[304, 146]], to: [304, 211] }
  notes:
    - { text: take apart, at: [38, 162] }
    - { text: put back, at: [316, 128] }
