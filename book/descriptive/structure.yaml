breaksWhen: The details become an inventory.
arrangements:
  - id: far-to-near
    name: Far to near
    chooseWhen: The subject can be seen from one spot, and one small detail holds its meaning.
    rows:
      - role: Vantage and impression
        job: claim
        weight: 2
        purpose: Gives the reader a place to stand and one quality to watch for.
        moves:
          - name: Fix the spot and hour
            detail: Says what you are looking at, from where and when.
          - name: Give the impression
            detail: Names or strongly hints at the one quality that the details will build.
        breakingMistake: Promising several unrelated impressions, so that no detail can be left out.
      - role: Wide view
        job: support
        weight: 3
        purpose: Lays out the whole space, so that later details have somewhere to go.
        moves:
          - name: Draw the outline
            detail: Gives the size and shape of the place in a sentence or two.
          - name: Place the landmarks
            detail: Puts a few large things in order, with words such as “left” and “beyond.”
          - name: Fill the air
            detail: Adds the light, sound or smell that reaches the whole space and carries the impression.
        breakingMistake: Listing everything in the place, with no positions and no reason for choosing.
      - role: Middle distance
        job: support
        weight: 3
        repeats: Once for each step closer.
        purpose: Narrows to one part of the scene, where something is happening.
        moves:
          - name: Lead the eye inward
            detail: Starts from a landmark already placed and moves to one area.
          - name: Show what moves
            detail: Follows a person or thing through an action, with exact verbs.
          - name: Add another sense
            detail: Brings in a sound, smell or texture that belongs to this part alone.
        breakingMistake: Jumping to things that cannot be seen from the chosen spot, so the reader loses their place.
      - role: Closest detail
        job: support
        weight: 4
        purpose: Stays with the one small thing that shows the impression best.
        moves:
          - name: Settle on one thing
            detail: Picks a single object or gesture from the area just described.
          - name: Look for longer
            detail: Records marks, textures and small movements that a glance would miss.
          - name: Let it reveal something
            detail: Says what the detail shows about the place that the wide view could not.
        breakingMistake: Switching to praise and opinion at the moment when the reader should see most.
      - role: Departing look
        job: close
        weight: 2
        purpose: Steps back and sees the whole again, changed by the close look.
        moves:
          - name: Pull back
            detail: Moves away, or lets the hour change, until the whole is in view.
          - name: Leave a last image
            detail: Ends on something seen or felt that deepens the first impression.
        breakingMistake: Following the writer into the next event, so the place is never seen whole again.
  - id: walking-tour
    name: Walking tour
    chooseWhen: No single spot shows the whole place, or its character changes as you go through it.
    rows:
      - role: Entrance
        job: claim
        weight: 2
        purpose: Starts the walk with a direction and an impression.
        moves:
          - name: Stand at the way in
            detail: Describes the door, gate or corner where the route begins.
          - name: Point down the route
            detail: Says where the walk will end.
          - name: Give the impression
            detail: Names or hints at the quality that the stops will share.
        breakingMistake: Describing the whole place from above, which leaves the walk nothing to discover.
      - role: First stop
        job: support
        weight: 3
        purpose: Shows what any visitor meets first.
        moves:
          - name: Step inside
            detail: Says what changes in light, sound or air as you enter.
          - name: Choose a few details
            detail: Gives two or three things within reach that carry the impression.
        breakingMistake: Spending every good detail here, so the later stops feel empty.
      - role: Next stop
        job: support
        weight: 3
        repeats: Once for each stop that adds something new.
        purpose: Carries the reader farther in and adds to the impression.
        moves:
          - name: Walk the link
            detail: Names the stairs, turn or doorway that joins this stop to the last.
          - name: Show what is new
            detail: Gives details that the last stop did not have, led by a different sense.
        breakingMistake: Arriving with no path from the last stop, so the place falls into separate pictures.
      - role: Unexpected corner
        job: turn
        weight: 2
        purpose: Admits a part of the place that does not fit the impression.
        moves:
          - name: Stop at the surprise
            detail: Describes the spot that looks or feels unlike the rest.
          - name: Adjust the impression
            detail: Says what this corner changes about the rooms already seen.
        breakingMistake: Walking on as if nothing had changed, which leaves two impressions in conflict.
      - role: Destination
        job: close
        weight: 4
        purpose: Reaches the spot that makes sense of the whole route.
        moves:
          - name: Arrive and stand still
            detail: Ends the walking at the place that the entrance promised.
          - name: Give the longest look
            detail: Describes one thing there more closely than anything before it.
          - name: Look back along the way
            detail: Shows how the earlier stops appear from here.
        breakingMistake: Stopping at whichever room comes last, though it matters no more than the others.
