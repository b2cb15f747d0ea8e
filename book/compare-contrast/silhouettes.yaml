point-by-point:
  caption: The two subjects run down the essay like the rails of a ladder. Every paragraph is a rung that touches both.
  height: 340
  unit: 2900
  pieces:
    - { form: block, x: [72, 288], y: 50 }
    - { form: block, x: [72, 288], y: 92 }
    - { form: block, x: [72, 288], y: 141 }
    - { form: block, x: [72, 288], y: 196 }
    - { form: block, x: [72, 288], y: 258 }
    - { form: block, x: [72, 288], y: 317 }
  scenery:
    - { path: M50 50H310M50 92H310M50 141H310M50 196H310M50 258H310M50 317H310, width: 4 }
    - { path: M35 41a13 13 0 0 1 26 0V325a13 13 0 0 1 -26 0z, fill: muted }
    - { path: M299 41a13 13 0 0 1 26 0V325a13 13 0 0 1 -26 0z, fill: paper }
  notes:
    - { text: Subject A, at: [48, 18] }
    - { text: Subject B, at: [312, 18] }
    - { text: A, at: [48, 55], color: paper }
    - { text: A, at: [48, 97], color: paper }
    - { text: A, at: [48, 146], color: paper }
    - { text: A, at: [48, 201], color: paper }
    - { text: A, at: [48, 263], color: paper }
    - { text: A, at: [48, 322], color: paper }
    - { text: B, at: [312, 55], color: ink }
    - { text: B, at: [312, 97], color: ink }
    - { text: B, at: [312, 146], color: ink }
    - { text: B, at: [312, 201], color: ink }
    - { text: B, at: [312, 263], color: ink }
    - { text: B, at: [312, 322], color: ink }

block:
  caption: The subjects part, and each gets a block to itself. The second block looks back at the first, criterion by criterion, and the ending rejoins them.
  height: 330
  unit: 3500
  pieces:
    - { form: block, x: [70, 290], y: [4, null] }
    - { form: block, x: [104, 256], y: [44, null] }
    - { form: block, x: [null, 146], y: [104, 238] }
    - { form: block, x: [200, null], y: [104, 238] }
    - { form: block, x: [70, 290], y: [276, null] }
  scenery:
    - { path: M10 117a13 13 0 0 1 26 0V225a13 13 0 0 1 -26 0z, fill: muted }
    - { path: M336 115a11 11 0 0 1 22 0V227a11 11 0 0 1 -22 0z, fill: paper }
  arrows:
    - { from: [150, 70], via: [[150, 86], [94, 80]], to: [94, 101] }
    - { from: [210, 70], via: [[210, 86], [266, 80]], to: [266, 101] }
    - { from: [196, 134], to: [150, 134], dashed: true, color: support }
    - { from: [196, 171], to: [150, 171], dashed: true, color: support }
    - { from: [196, 208], to: [150, 208], dashed: true, color: support }
    - { from: [94, 241], via: [[94, 258], [150, 252]], to: [150, 273] }
    - { from: [266, 241], via: [[266, 258], [210, 252]], to: [210, 273] }
  notes:
    - { text: A, at: [23, 176], color: paper }
    - { text: B, at: [347, 176], color: ink }
