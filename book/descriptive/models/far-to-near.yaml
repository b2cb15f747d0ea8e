title: Varga’s, Before Dawn
note: An invented essay. Its bakery and people are made up.
paragraphs:
  - text: >-
      I deliver milk to eight kitchens before class, and in seven of them somebody is shouting. {1|The other
      is Varga’s Bakery. At half past four every morning I stand just inside its back door}, with my crates on
      the mat, and wait for Ilse Varga to sign for them. She has four hundred loaves to finish by seven and
      one nephew to help her. {2|It ought to be the most frantic room in town, and it is the calmest place I
      know.}
    broken: >-
      Every morning I deliver milk to Varga’s Bakery. It is busy, peaceful, old-fashioned, a little sad and
      full of interesting things.
    repaired: Every morning I deliver milk to Varga’s Bakery. It is the calmest place I know.
    reason: >-
      Five impressions let every detail in. With one, the writer knows what to leave out and the reader knows
      what to watch for.
  - text: >-
      {1|The room is long and low, about the shape of a train car}, and from the door I can see all of it.
      {2|Down the left wall stand the racks, where rows of loaves lie under linen like children at nap time.
      The black oven fills the far end. On the right, beneath the only window, a maple worktable that Ilse
      calls the bench runs almost back to where I stand.} The ceiling lights are off, because she does not
      care for them. {3|Two hanging lamps do the work, and flour drifts through their light so slowly that it
      never seems to land. Under everything is the hum of the oven, one low note that I feel through my
      boots.}
    broken: >-
      The bakery has racks of loaves, a fire extinguisher, an oven, a calendar, a worktable and some boxes.
    repaired: >-
      The bakery has racks of resting loaves down its left wall, an oven humming at the far end and a
      worktable on the right, beneath the window.
    reason: >-
      The list is accurate, but nobody could build a room from it. The repair keeps the things that add to the
      calm and gives each a place, so the closer views have somewhere to go.
  - text: >-
      {1|Halfway along the bench, under the nearer lamp, Ilse and her nephew Benedek work side by side.} {2|He
      cuts a piece from a slope of dough, drops it on the scale and slides it to his left. She folds it, turns
      it and drags it toward her until it tightens into a ball.} By then the next piece has arrived. Neither
      of them looks up, and I have never seen one wait for the other. Her sleeve is white to the elbow. {3|His
      blade taps the wood, the scale clinks, and the dough lands with a soft pat. A radio on the windowsill is
      turned so low that I hear the piano only between taps.}
    broken: >-
      From the back door I watch the baker fold a piece of dough. Out on the street, her shop has a striped
      awning. Her apartment upstairs is full of plants.
    repaired: >-
      From the back door I watch the baker fold a piece of dough. Beside her, her nephew drops the next piece
      on the scale. Her sleeve is white to the elbow.
    reason: >-
      Neither the awning nor the apartment can be seen from the back door, so the reader is thrown into the
      street and then upstairs. The repair stays on one spot and keeps moving inward.
  - text: >-
      Before she signs my sheet, she always stops at the tray on my end of the bench, close enough for me to
      touch. {1|She turns back the cloth and presses one finger into a risen loaf.} {2|The finger is broad and
      short-nailed, with a shiny old burn across the knuckle. It leaves a dent the size of a thimble. The skin
      of the dough is dry as paper, and tiny bubbles show beneath it. For a moment nothing happens. Then the
      floor of the dent begins to lift, as slowly as the chest of someone asleep, and stops a little short of
      level.} If it had sprung straight back, she told me once, the loaf would need more time. I asked what
      she does when that happens and she is running late. She seemed puzzled. “I wait,” she said. {3|The dough
      sets the pace in this room, and she gave up arguing with it years ago.}
    broken: >-
      The baker presses one finger into a risen loaf. The way she does it is truly amazing, and you can tell
      that she is passionate about her craft.
    repaired: >-
      The baker presses one finger into a risen loaf. The dent lifts as slowly as the chest of someone asleep,
      and stops a little short of level.
    reason: >-
      Three paragraphs have led the reader up to this loaf, and the praise steps in front of it. The repair
      lets the reader see what the writer admired.
  - text: >-
      She signs, leaving a white thumbprint on the page. {1|From the cab of my truck the whole bakery shrinks
      to one yellow window in a dark alley}, with two heads bent behind it. My scanner is already beeping to
      say that I am four minutes behind. {2|I can still feel the oven’s warmth in the front of my jacket, and
      I sit with my hand on the key until it has gone.}
    broken: >-
      The baker signs for the milk, and I climb into my truck. At the diner, my next stop, the cook has lost
      his keys, and we spend ten minutes hunting for them.
    repaired: >-
      The baker signs for the milk, and I climb into my truck. From there the whole bakery is one yellow
      window in a dark alley, with two heads bent behind it.
    reason: >-
      Driving on turns the essay into the story of a delivery route, and its last picture is of the wrong
      kitchen. The repair steps back and keeps looking at the bakery.
