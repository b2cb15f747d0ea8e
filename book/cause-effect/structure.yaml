breaksWhen: What came earlier is assumed to be the cause.
arrangements:
  - id: converging-causes
    name: Converging causes
    chooseWhen: You have one outcome to explain, and several things combined to produce it.
    rows:
      - role: Puzzling outcome
        job: claim
        weight: 2
        purpose: Shows what happened and why it needs explaining.
        moves:
          - name: Show the outcome
            detail: Describes one result, with its place and time.
          - name: Make it a puzzle
            detail: Points to a similar place or time where it did not happen.
          - name: Give your explanation
            detail: Names the causes briefly and says which goes deepest.
        breakingMistake: Starting from an outcome so broad that no set of causes could explain it.
      - role: Obvious explanation
        job: turn
        weight: 3
        repeats: Once for each rival explanation that your reader may believe.
        purpose: Tests the answer that most people give and finds where it fails.
        moves:
          - name: Give the usual answer
            detail: Says what people blame and why that seems reasonable.
          - name: Put it to a test
            detail: Says what else would be true if they were right.
          - name: Report the result
            detail: Gives the fact that rules the answer out or cuts it down.
        breakingMistake: Accepting something as the cause only because it came first.
      - role: Trigger
        job: support
        weight: 2
        purpose: Identifies the event that sets the outcome off.
        moves:
          - name: Name the trigger
            detail: Points to what happens just before the outcome, each time.
          - name: Show how it works
            detail: Follows the steps from that event to the result.
          - name: Show its limit
            detail: Says what the trigger leaves unexplained.
        breakingMistake: Treating the trigger as the whole answer, which leaves no reason to dig further.
      - role: Contributing condition
        job: support
        weight: 3
        repeats: Once for each condition that makes the outcome likelier or worse.
        purpose: Uncovers something already in place that made the outcome worse.
        moves:
          - name: Name the condition
            detail: Points to a lasting state of affairs and the evidence for it.
          - name: Join it to the trigger
            detail: Shows step by step how the two act together.
          - name: Take it away
            detail: Says what happens, or would happen, without it.
        breakingMistake: Naming a factor without showing how it acts on the outcome.
      - role: Root cause
        job: support
        weight: 4
        purpose: Reaches the older, deeper cause that gives the others their force.
        moves:
          - name: Go further back
            detail: Names the earlier decision or change, and how you know about it.
          - name: Trace it forward
            detail: Follows its effects, link by link, to the present.
          - name: Solve the puzzle
            detail: Shows that it explains what the other causes could not.
        breakingMistake: Leaping to a cause so vast that it would explain any outcome equally well.
      - role: Weighing
        job: close
        weight: 3
        purpose: Says how much each cause matters and what that changes.
        moves:
          - name: Rank the causes
            detail: Gives each cause its share and says which counts most.
          - name: Admit what is unknown
            detail: Marks the point where the evidence stops.
          - name: Draw the consequence
            detail: Says where this explanation moves the blame or the remedy.
        breakingMistake: Listing the causes again as though they all mattered equally.
  - id: spreading-effects
    name: Spreading effects
    chooseWhen: The event is already known, and the question is what it has changed.
    rows:
      - role: The event
        job: claim
        weight: 2
        purpose: Names one cause and makes a claim about how far it reaches.
        moves:
          - name: Show the event
            detail: Says what happened, where and when.
          - name: Claim its reach
            detail: Names the effect that matters most and is easiest to miss.
        breakingMistake: Explaining why the event happened, which points the essay backward.
      - role: How things were
        job: context
        weight: 2
        purpose: Gives the reader a “before” to measure each change against.
        moves:
          - name: Describe the before
            detail: Shows the same people and places that later paragraphs will revisit.
          - name: Note other changes
            detail: Says what was already shifting, so the event is not blamed for it.
        breakingMistake: Describing a past that has nothing to do with the effects to come.
      - role: Immediate effect
        job: support
        weight: 2
        purpose: Starts with the result that is nearest and easiest to see.
        moves:
          - name: Show the first result
            detail: Says who felt the event first and what changed for them.
          - name: Give its size
            detail: Says how much, how many or for how long.
        breakingMistake: Spending most of the essay on the effect that everyone already knows.
      - role: Wider effect
        job: support
        weight: 3
        repeats: Once for each further group or place that the event reaches.
        purpose: Follows the same event out to people who were not there.
        moves:
          - name: Move outward
            detail: Names a result in another place or for another group.
          - name: Trace it to the event
            detail: Shows the route by which the event reached them.
        breakingMistake: Counting something as an effect only because it happened afterward.
      - role: Lasting effect
        job: support
        weight: 4
        purpose: Gives the most room to the slow result that is hardest to undo.
        moves:
          - name: Move ahead in time
            detail: Shows what is still different months or years later.
          - name: Show why it lasts
            detail: Explains what keeps the change in place.
          - name: Rule out other causes
            detail: Compares with a place or group that the event did not touch.
        breakingMistake: Sliding from what has happened into disasters that only might.
      - role: Weighing
        job: close
        weight: 2
        purpose: Judges the event by everything it has set in motion.
        moves:
          - name: Rank the effects
            detail: Says which result counts most, and for whom.
          - name: Judge the event again
            detail: Says how the event looks now that its reach is known.
        breakingMistake: Passing a verdict that the effects you traced do not bear out.
  - id: chain
    name: Causal chain
    chooseWhen: Each result becomes the next cause, and the two ends look unrelated.
    rows:
      - role: Two distant ends
        job: claim
        weight: 2
        purpose: Claims that one small beginning led to a far-off result.
        moves:
          - name: Show both ends
            detail: Puts the first cause beside the last effect.
          - name: Claim the connection
            detail: Says that one led to the other, and by roughly what route.
        breakingMistake: Hiding the destination, so the links read as a string of unrelated events.
      - role: First link
        job: support
        weight: 3
        purpose: Shows the starting cause producing its first result.
        moves:
          - name: Start at the cause
            detail: Describes the first event and says why the chain begins there.
          - name: Show what it produced
            detail: Explains how it led to one definite result.
        breakingMistake: Starting so far back that the essay runs out of room before the result.
      - role: Middle link
        job: support
        weight: 3
        repeats: Once for each step, opening on the result of the step before.
        purpose: Turns the last result into the next cause.
        moves:
          - name: Pick up the result
            detail: Opens on the very thing that the last paragraph ended with.
          - name: Carry it one step
            detail: Shows how that brought about the next change.
        breakingMistake: Joining events with “and then,” so the chain becomes a timeline.
      - role: Weakest link
        job: turn
        weight: 4
        purpose: Slows down at the step that a reader is most likely to doubt.
        moves:
          - name: Admit the doubt
            detail: Names the next step and what else might explain it.
          - name: Test the link
            detail: Gives the evidence that this cause did the work.
        breakingMistake: Hurrying past the doubtful step, although everything after it hangs there.
      - role: Last link
        job: support
        weight: 3
        purpose: Arrives at the result that the opening promised.
        moves:
          - name: Take the final step
            detail: Shows how the last cause produced the outcome.
          - name: Match the opening
            detail: Describes that outcome in the words the essay began with.
        breakingMistake: Arriving at a bigger result than the links can carry.
      - role: Where it could break
        job: close
        weight: 2
        purpose: Looks along the whole chain for the place where things could have gone differently.
        moves:
          - name: Choose one link
            detail: Names the step at which someone had a real choice.
          - name: Show the other ending
            detail: Says what a different choice there would change.
        breakingMistake: Calling the result inevitable, although each link was only likely.
