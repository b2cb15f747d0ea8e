title: Varga’s, Before Dawn
note: An invented essay. Its bakery and people are made up.
paragraphs:
  - text: >-
      I deliver milk to fourteen kitchens before class, and in thirteen of them somebody is shouting. The
      other is Varga’s Bakery. {1|At half past four every morning I stand just inside its back door}, with my
      crates on the mat, and wait for Ilse Varga to sign for them. She has four hundred loaves to finish by
      seven and one nephew to help her. {2|It ought to be the most frantic room in town, and it is the calmest
      place I know.}
    broken: Varga’s Bakery is busy, peaceful, old-fashioned, a little sad and full of interesting things.
    sound: It ought to be the most frantic room in town, and it is the calmest place I know.
    reason: Five impressions let every detail in. With one, the writer knows what to leave out and the reader knows what to watch for.
  - text: >-
      {1|The room is long and low, about the shape of a train car}, and from the door I can see all of it.
      {2|Down the left wall stand the racks, where rows of loaves lie under linen like children at nap time.
      The black oven fills the far end. On the right, beneath the only window, a maple worktable that she
      calls the bench runs almost back to where I stand.} The ceiling lights are off, because Ilse does not
      care for them. {3|Two hanging lamps do the work, and flour drifts through their light so slowly that it
      never seems to land. Under everything is the hum of the oven, one low note that I feel through my
      boots.}
    broken: There are racks, an oven, a bench, two lamps, a sink, a mixer, a fire extinguisher, a calendar and some boxes.
    sound: Down the left wall stand the racks, where rows of loaves lie under linen like children at nap time. The black oven fills the far end.
    reason: The list is accurate, but nothing in it has a position or a reason to be there. The reader cannot build a room from it, so the closer views will have nowhere to go.
  - text: >-
      {1|Halfway along the bench, under the nearer lamp,} Ilse and her nephew Benedek work side by side. {2|He
      cuts a piece from a slope of dough, drops it on the scale and slides it to his left. She folds it, turns
      it and drags it toward her until it tightens into a ball.} By then the next piece has arrived. Neither
      of them looks up, and I have never seen one wait for the other. Her sleeve is white to the elbow. {3|His
      blade taps the wood, the scale clinks, and the dough lands with a soft pat. A radio on the windowsill is
      turned so low that I hear the piano only between taps.}
    broken: Ilse shapes the dough. Out front, the shop has a striped awning. Her apartment upstairs is full of plants.
    sound: Halfway along the bench, under the nearer lamp, Ilse and her nephew Benedek work side by side.
    reason: Neither the awning nor the apartment can be seen from the back door. The reader, who was moving steadily inward, is thrown into the street and then upstairs.
  - text: >-
      Before she signs my sheet, she always stops at the tray on my end of the bench, close enough for me to
      touch. She turns back the cloth and {1|presses one finger into a risen loaf}. {2|The finger is broad and
      short-nailed, with a shiny old burn across the knuckle. It leaves a dent the size of a thimble. The skin
      of the dough is dry as paper, and tiny bubbles show beneath it. For a moment nothing happens. Then the
      floor of the dent begins to lift, as slowly as the chest of someone asleep, and stops a little short of
      level.} If it had sprung straight back, she told me once, the loaf would need more time. I asked what
      she does when that happens and she is running late. She seemed puzzled. “I wait,” she said. {3|That is
      where the calm comes from. The dough sets the pace in this room, and she gave up arguing with it years
      ago.}
    broken: The way she tests the bread is truly amazing. You can tell that she is passionate about her craft.
    sound: Then the floor of the dent begins to lift, as slowly as the chest of someone asleep, and stops a little short of level.
    reason: Three paragraphs have led the reader up to this loaf. The broken version steps in front of it and gives an opinion, so the closest view is the emptiest.
  - text: >-
      She signs, leaving a white thumbprint on the page. {1|From the cab of my truck the whole bakery shrinks
      to one yellow window in a dark alley}, with two heads bent behind it. My scanner is already beeping to
      say that I am four minutes behind. {2|I can still feel the oven’s warmth in the front of my jacket, and
      I sit with my hand on the key until it has gone.}
    broken: She signs, and I drive on to the diner, where the cook has lost his keys and we spend ten minutes hunting for them.
    sound: From the cab of my truck the whole bakery shrinks to one yellow window in a dark alley, with two heads bent behind it.
    reason: The essay has turned into the story of a delivery route, and its last picture is of the wrong kitchen. The sound ending steps back and keeps looking at the bakery.
