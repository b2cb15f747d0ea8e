growing-examples:
  caption: The generalization is a rail, and every example hangs from it. The pictures grow, and the ending takes them in together.
  height: 316
  unit: 3600
  pieces:
    - { form: block, x: [24, 336], y: [8, null] }
    - { form: block, x: [8, 88], y: [70, null] }
    - { form: block, x: [104, 200], y: [70, null] }
    - { form: block, x: [216, 352], y: [70, null] }
    - { form: block, x: [56, 304], y: [null, 312] }
  scenery:
    - { path: M8 19.5H352, color: claim, width: 5 }
    - { path: M48 32V50M26 68L48 50L70 68M152 32V48M124 68L152 48L180 68M284 32V44M244 68L284 44L324 68 }
    - { path: M12 160v5H84v-5M17 165v5H79v-5, color: support, width: 1.5 }
    - { path: M232 194L254 174L268 186L290 168L336 194zM326 94a7 7 0 1 0 0.1 0z, color: support, fill: paper, width: 1.5, inFront: true }
  arrows:
    - { from: [48, 175], via: [[48, 230], [140, 232]], to: [146, 264], color: close }
    - { from: [152, 187], via: [[152, 224], [180, 230]], to: [180, 264], color: close }
    - { from: [284, 206], via: [[284, 238], [220, 234]], to: [214, 264], color: close }

sustained-example:
  caption: One large picture hangs from the generalization, and the essay looks at it from several sides. It asks whether the case is typical before widening again.
  height: 330
  unit: 3300
  pieces:
    - { form: block, x: [28, 332], y: [8, null] }
    - { form: block, x: [38, 246], y: [78, null] }
    - { form: block, x: [38, 139], y: [116, null] }
    - { form: block, x: [145, 246], y: [116, null] }
    - { form: disc, x: 311, y: 190 }
    - { form: block, x: [28, 332], y: [null, 322] }
  scenery:
    - { path: M8 19H352, color: claim, width: 5 }
    - { path: M142 30V42M80 67L142 42L204 67 }
    - { path: M28 68H256V257H28z, width: 5 }
  arrows:
    - { from: [142, 262], to: [142, 297] }
    - { from: 5, to: [311, 297], color: turn }
    - { from: [24, 311], via: [[6, 311], [6, 170], [6, 50]], to: [34, 34], color: close, dashed: true }
  notes:
    - { text: one case, at: [300, 96] }
