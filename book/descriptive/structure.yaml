breaksWhen: The details become an inventory.
sampleOpenings: true
arrangements:
  - id: far-to-near
    name: Far to near
    chooseWhen: The subject can be seen from one spot, and one small detail holds its meaning.
    rows:
      - role: Vantage and impression
        term: Introduction
        job: claim
        weight: 2
        purpose: Gives the reader a place to stand and one quality to watch for.
        moves:
          - name: Set the scene
            detail: Says what you are looking at, from where and when.
            starter: At six in the evening, from the top row of seats, I can see the whole pool.
          - name: State the thesis
            term: thesis statement
            detail: Names the dominant impression, the one quality that the details will build.
            starter: Even when it is full, it is a lonely place.
        breakingMistake: Promising several unrelated impressions, so that no detail can be left out.
      - role: Wide view
        term: Body paragraph
        job: support
        weight: 3
        purpose: Lays out the whole space, so that later details have somewhere to go.
        moves:
          - name: Give size and shape
            term: topic sentence
            detail: Shows the place as a whole, in a sentence or two.
            starter: The hall is as high and bare as a train station.
          - name: Place the landmarks
            detail: Puts a few large things in order, with words such as “left” and “beyond.”
            starter: On the left stands the diving board, and beyond it hangs a clock.
          - name: Bring in a sense
            detail: Adds the light, sound or smell that reaches the whole space and suits the impression.
            starter: Every splash comes back from the roof a second late.
        breakingMistake: Listing everything in the place, with no positions and no reason for choosing.
      - role: Middle distance
        term: Body paragraph
        job: support
        weight: 3
        repeats: Once for each step closer.
        purpose: Narrows to one part of the scene, where something is happening.
        moves:
          - name: Link back
            term: transition
            detail: Starts from a landmark already placed and moves to one area.
            starter: Below the clock, in the last lane, one old man is swimming.
          - name: Show what moves
            detail: Follows a person or thing through an action, with exact verbs.
            starter: He reaches, rolls and slides forward without lifting his face.
          - name: Bring in a sense
            detail: Brings in a sound, smell or texture that belongs to this part alone.
            starter: At each turn, his ring clicks against the tile.
        breakingMistake: Jumping to things that cannot be seen from the chosen spot, so the reader loses their place.
      - role: Closest detail
        term: Body paragraph
        job: support
        weight: 4
        purpose: Stays with the one small thing that shows the impression best.
        moves:
          - name: Settle on one thing
            detail: Picks a single object or gesture from the area just described.
            starter: At the end of his lane lie two folded towels.
          - name: Look closely
            detail: Records marks, textures and small movements that a glance would miss.
            starter: One is damp and gray with use. The other still has its creases.
          - name: Say what it shows
            detail: Says what the detail shows about the place that the wide view could not.
            starter: He has not yet learned to pack for one.
        breakingMistake: Switching to praise and opinion at the moment when the reader should see most.
      - role: Departing look
        term: Conclusion
        job: close
        weight: 2
        purpose: Steps back and sees the whole again, changed by the close look.
        moves:
          - name: Pull back
            detail: Moves away, or lets the hour change, until the whole is in view.
            starter: From the parking lot, the pool is only a row of green windows.
          - name: End on an image
            detail: Ends on something seen or felt that deepens the first impression.
            starter: In the last lane, the water is still rocking.
        breakingMistake: Following the writer into the next event, so the place is never seen whole again.
  - id: walking-tour
    name: Walking tour
    chooseWhen: No single spot shows the whole place, or its character changes as you go through it.
    rows:
      - role: Entrance
        term: Introduction
        job: claim
        weight: 2
        purpose: Starts the walk with a direction and an impression.
        moves:
          - name: Set the scene
            detail: Describes the door, gate or corner where the route begins.
            starter: The night market begins at a gap between two parked vans.
          - name: Point down the route
            detail: Says where the walk will end.
            starter: Somewhere at the far end, my aunt is selling soup.
          - name: State the thesis
            term: thesis statement
            detail: Names the dominant impression, the quality that the stops will share.
            starter: Everything here looks ready to be gone in five minutes.
        breakingMistake: Describing the whole place from above, which leaves the walk nothing to discover.
      - role: First stop
        term: Body paragraph
        job: support
        weight: 3
        purpose: Shows what any visitor meets first.
        moves:
          - name: Link back
            term: transition
            detail: Steps through the entrance and says what changes in light, sound or air.
            starter: One step past the vans, the air turns hot and smoky.
          - name: Choose a few details
            detail: Gives two or three things within reach that build the impression.
            starter: The nearest table is a door laid across two buckets.
        breakingMistake: Spending every good detail here, so the later stops feel empty.
      - role: Next stop
        term: Body paragraph
        job: support
        weight: 3
        repeats: Once for each stop that adds something new.
        purpose: Leads the reader farther in and adds to the impression.
        moves:
          - name: Link back
            term: transition
            detail: Names the stairs, turn or doorway that joins this stop to the last.
            starter: Behind that table, an alley of blue tents bends to the left.
          - name: Bring in a sense
            detail: Gives details that the last stop did not have, led by a different sense.
            starter: Here the generators are so loud that people bargain with their fingers.
        breakingMistake: Arriving with no path from the last stop, so the place falls into separate pictures.
      - role: Unexpected corner
        term: Body paragraph
        job: turn
        weight: 2
        purpose: Admits a part of the place that does not fit the impression.
        moves:
          - name: Stop at the surprise
            term: topic sentence
            detail: Describes the spot that looks or feels unlike the rest.
            starter: Between two tents stands one stall built of brick.
          - name: Refine the thesis
            detail: Says what this corner changes about the stops already seen.
            starter: After that, every tent looks like a shop that is hoping to stay.
        breakingMistake: Walking on as if nothing had changed, which leaves two impressions in conflict.
      - role: Destination
        term: Conclusion
        job: close
        weight: 4
        purpose: Reaches the spot that makes sense of the whole route.
        moves:
          - name: Settle on one thing
            detail: Ends the walk where the entrance promised, in front of a single thing.
            starter: The last light in the market hangs over my aunt’s soup pot.
          - name: Look closely
            detail: Describes one thing there more closely than anything before it.
            starter: Its handles have been mended with wire, and then the wire has been mended.
          - name: Pull back
            detail: Shows how the earlier stops appear from here.
            starter: From her stool, the whole market is one string of bulbs leading here.
        breakingMistake: Stopping at whichever room comes last, though it matters no more than the others.
