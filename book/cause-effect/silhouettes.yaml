converging-causes:
  caption: Three causes, each deeper than the last, flow together into one outcome. The obvious explanation never reaches it.
  height: 340
  unit: 2700
  pieces:
    - { form: block, x: [4, 128], y: [6, null] }
    - { form: block, x: [224, 356], y: [6, null] }
    - { form: block, x: [224, 356], y: [79, null] }
    - { form: block, x: [224, 356], y: [131, null] }
    - { form: block, x: [224, 356], y: [203, null] }
    - { form: block, x: [160, 356], y: [null, 338] }
  scenery:
    - { path: M230 100H104Q77 100 77 82, color: support, width: 7 }
    - { path: M230 162H160C94 162 70 144 70 100V82, color: support, width: 10 }
    - { path: M230 244C154 244 164 206 120 190C76 174 60 146 60 100V82, color: support, width: 14 }
    - { path: M42 84H92L67 55z, color: support, fill: support }
    - { path: M220 30H180, color: turn, width: 3, dashed: true }
    - { path: M154 22l16 16M170 22l-16 16, color: turn, width: 3 }
  arrows:
    - { from: [155, 317], via: [[96, 317]], to: [96, 192], color: close, dashed: true }
  notes:
    - { text: falls short, at: [178, 58], color: turn }

spreading-effects:
  caption: One event sends out three effects, each traveling farther than the last. All are measured against how things were before.
  height: 340
  unit: 2700
  pieces:
    - { form: disc, x: 62, y: 48 }
    - { form: block, x: [200, 340], y: 36 }
    - { form: disc, x: 46, y: 178 }
    - { form: disc, x: 156, y: 214 }
    - { form: disc, x: 296, y: 232 }
    - { form: block, x: [64, 296], y: [null, 336] }
  scenery:
    - { path: M119 58A58 58 0 0 1 21 89M137 61A76 76 0 0 1 8 102, color: claim, width: 1, dashed: true }
    - { path: M108 36H196, dashed: true }
    - { path: M4 296v7H356v-7, color: close }
  arrows:
    - { from: 1, to: 3, color: support, width: 4 }
    - { from: 1, to: 4, color: support, width: 5 }
    - { from: 1, to: 5, color: support, width: 6 }

chain:
  caption: Each link is the result of the one before and the cause of the next. The opening names the two ends, and the ending asks where the chain could have broken.
  height: 330
  unit: 2700
  pieces:
    - { form: block, x: [4, 114], y: [12, null] }
    - { form: link, x: [206, 356], y: 38 }
    - { form: link, x: [150, 300], y: 116 }
    - { form: link, x: [70, 246], y: 198 }
    - { form: link, x: [6, 156], y: 286 }
    - { form: block, x: [240, 356], y: [null, 316] }
  scenery:
    - { path: M276 60L258 94M206 138L188 172M104 224L88 264, color: paper, width: 13, inFront: true }
    - { path: M276 60L258 94M206 138L188 172M104 224L88 264, width: 8, inFront: true }
  arrows:
    - { from: [118, 37], to: [201, 37], color: claim, dashed: true }
    - { from: [36, 65], to: [36, 252], color: claim, dashed: true }
    - { from: [326, 265], to: [326, 73], color: close, dashed: true }
