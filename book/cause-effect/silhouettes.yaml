converging-causes:
  caption: Three causes, each deeper than the last, flow together into one outcome. The obvious explanation never reaches it.
  height: 330
  unit: 2700
  pieces:
    - { form: block, x: [232, 356], y: [6, null] }
    - { form: block, x: [4, 136], y: [6, null] }
    - { form: block, x: [4, 136], y: [90, null] }
    - { form: block, x: [4, 136], y: [157, null] }
    - { form: block, x: [4, 136], y: [244, null] }
    - { form: block, x: [240, 356], y: [null, 326] }
  scenery:
    - { path: M130 111H250Q283 111 283 84, color: support, width: 7 }
    - { path: M130 188H200C266 188 290 160 290 104V84, color: support, width: 10 }
    - { path: M130 285C206 285 196 232 240 210C284 188 300 156 300 104V86, color: support, width: 14 }
    - { path: M268 86H318L293 55z, color: support, fill: support }
    - { path: M140 30H180, color: turn, width: 3, dashed: true }
    - { path: M190 22l16 16M206 22l-16 16, color: turn, width: 3 }
  arrows:
    - { from: [304, 252], to: [286, 196], color: close, dashed: true }
  notes:
    - { text: falls short, at: [180, 58], color: turn }

spreading-effects:
  caption: One event sends out three effects, each traveling farther than the last. All are measured against how things were before.
  height: 340
  unit: 2700
  pieces:
    - { form: disc, x: 50, y: 152 }
    - { form: block, x: [4, 96], y: [228, null] }
    - { form: disc, x: 150, y: 50 }
    - { form: disc, x: 264, y: 104 }
    - { form: disc, x: 296, y: 228 }
    - { form: block, x: [124, 356], y: [null, 336] }
  scenery:
    - { path: M25 99A58 58 0 0 1 87 196M18 83A76 76 0 0 1 99 210, color: claim, width: 1, dashed: true }
    - { path: M50 198V224, dashed: true }
    - { path: M124 296v7H356v-7, color: close }
  arrows:
    - { from: 1, to: 3, color: support, width: 4 }
    - { from: 1, to: 4, color: support, width: 5 }
    - { from: 1, to: 5, color: support, width: 6 }

chain:
  caption: Each link is the result of the one before and the cause of the next. The opening names the two ends, and the ending asks where the chain could have broken.
  height: 330
  unit: 2700
  pieces:
    - { form: block, x: [246, 356], y: [12, null] }
    - { form: link, x: [4, 154], y: 38 }
    - { form: link, x: [60, 210], y: 116 }
    - { form: link, x: [114, 290], y: 198 }
    - { form: link, x: [204, 354], y: 286 }
    - { form: block, x: [4, 120], y: [null, 316] }
  scenery:
    - { path: M84 60L102 94M158 138L176 172M240 224L258 264, color: paper, width: 13, inFront: true }
    - { path: M84 60L102 94M158 138L176 172M240 224L258 264, width: 8, inFront: true }
  arrows:
    - { from: [242, 37], to: [159, 37], color: claim, dashed: true }
    - { from: [324, 65], to: [324, 252], color: claim, dashed: true }
    - { from: [62, 265], via: [[62, 200]], to: [109, 200], color: close, dashed: true }
