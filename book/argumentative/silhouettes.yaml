classical:
  caption: The claim is a roof, and the reasons hold it up. The objection strikes from the side, and the reply that takes the blow becomes one more pillar.
  height: 316
  unit: 3000
  pieces:
    - { form: [[0, 1], [1, 0], [2, 1]], x: [4, 242], y: [null, 60] }
    - { form: block, x: [12, 234], y: [64, null] }
    - { form: block, x: [12, null], y: [104, 268] }
    - { form: block, x: 114, y: [104, 268] }
    - { form: [[0, 50], [44, 0], [44, 19], [118, 19], [118, 81], [44, 81], [44, 100]], x: [239, 357], y: 186 }
    - { form: block, x: [null, 234], y: [104, 268] }
    - { form: block, x: [4, 242], y: [281, null] }
  scenery:
    - { path: M10 97.5h59M76 97.5h76M10 274.5h59M76 274.5h76, color: support, width: 5 }
    - { path: M160 97.5h76M160 274.5h76, color: claim, width: 5 }
  notes:
    - { text: pushes back, at: [312, 268], color: turn }

rogerian:
  caption: The two views rise from opposite banks of one problem and lean toward each other. The shared solution is the keystone that lets both stand.
  height: 300
  unit: 3000
  pieces:
    - { form: [[0, 0], [10, 0], [8.4, 1], [1.6, 1]], x: [116, 250], y: [230, null] }
    - { form: sector, around: [183, 208], inner: 70, angles: [-90, -50] }
    - { form: sector, around: [183, 208], inner: 70, angles: [-47, -20.4] }
    - { form: sector, around: [183, 208], inner: 70, angles: [20.4, 90] }
    - { form: sector, around: [183, 208], inner: 70, angles: [-17.4, 17.4] }
  scenery:
    - { path: M3 213H104L132 292H234L262 213H357, color: context }
  notes:
    - { text: their side, at: [54, 234], color: turn }
    - { text: your side, at: [312, 234], color: claim }
