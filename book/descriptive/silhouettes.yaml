far-to-near:
  caption: The eye stays in one place while its view narrows, from the whole scene to a single detail. Then it draws back for a last look.
  height: 340
  unit: 2900
  pieces:
    - { form: eye, x: [98, 262], y: 38 }
    - { form: [[0, 0], [340, 0], [298, 1], [42, 1]], x: [10, 350], y: [84, null] }
    - { form: [[0, 0], [232, 0], [182, 1], [50, 1]], x: [64, 296], y: [122, null] }
    - { form: disc, x: 180, y: 242 }
    - { form: eye, x: [236, 358], y: 302 }
  scenery:
    - { path: M180 3V8M144 7l2 5M216 7l-2 5M112 18l3 4M248 18l-3 4, color: claim }
    - { path: M96 42L12 80M264 42L348 80M116 175L124 212M244 175L236 212, dashed: true, color: muted, width: 1.5 }
    - { path: M134 288L96 326, color: support, width: 12 }
  arrows:
    - { from: [304, 262], via: [[336, 200]], to: [330, 110], color: close, dashed: true }
  notes:
    - { text: far, at: [20, 124] }
    - { text: near, at: [90, 246] }

walking-tour:
  caption: The reader enters and follows one path from stop to stop. A short detour takes in the corner that does not fit.
  height: 340
  unit: 2500
  pieces:
    - { form: door, x: [8, 78], y: [null, 120] }
    - { form: pin, x: 152, y: [null, 120] }
    - { form: pin, x: 272, y: [null, 120] }
    - { form: block, x: [244, 356], y: [null, 306] }
    - { form: pin, x: 84, y: [null, 318] }
  scenery:
    - { path: M12 128H306C362 128 362 196 306 196H246C170 196 240 328 150 328H84, color: faint, width: 14 }
    - { path: M12 128H306C362 128 362 196 306 196H246C170 196 240 328 150 328H84, dashed: true }
    - { path: M43 128h0.1M152 128h0.1M272 128h0.1M84 328h0.1, width: 12 }
  arrows:
    - { from: [316, 208], to: [316, 257], color: turn, dashed: true }
    - { from: [290, 258], to: [290, 208], color: turn, dashed: true }
