breaksWhen: What came earlier is assumed to be the cause.
arrangements:
  - id: converging-causes
    name: Converging causes
    chooseWhen: You have one outcome to explain, and several things combined to produce it.
    rows:
      - role: Puzzling outcome
        term: Introduction
        job: claim
        weight: 2
        purpose: Shows what happened and why it needs explaining.
        moves:
          - name: Show the outcome
            term: hook
            detail: Describes one result, with its place and time.
            starter: In the past … years, … has …
          - name: Make it a puzzle
            detail: Points to a similar place or time where it did not happen.
            starter: Yet the same thing did not happen in …
          - name: State the thesis
            term: thesis statement
            detail: Names the causes briefly and says which goes deepest.
            starter: … and … are part of the reason, but the deepest cause is …
        breakingMistake: Starting from an outcome so broad that no set of causes could explain it.
      - role: Obvious explanation
        term: Counterargument
        job: turn
        weight: 3
        repeats: Once for each rival explanation that your reader may believe.
        purpose: Tests the answer that most people give and finds where it fails.
        moves:
          - name: Give the usual view
            term: topic sentence
            detail: Says what people blame and why that seems reasonable.
            starter: Many people blame …, because …
          - name: Test a rival cause
            detail: Says what else would be true if they were right.
            starter: If that were the cause, we would expect …
          - name: Give the evidence
            detail: Gives the fact that rules the answer out or cuts it down.
            starter: In fact, the records show that …
        breakingMistake: Accepting something as the cause only because it came first.
      - role: Trigger
        term: Body paragraph
        job: support
        weight: 2
        purpose: Identifies the event that sets the outcome off.
        moves:
          - name: Name the cause
            term: topic sentence
            detail: 'Points to the trigger: what happens just before the outcome, each time.'
            starter: What sets off … is …
          - name: Show how it works
            detail: Follows the steps from that event to the result.
            starter: When this happens, …, and so …
          - name: Mark the limit
            detail: Says what the trigger leaves unexplained.
            starter: This explains …, but it does not explain …
        breakingMistake: Treating the trigger as the whole answer, which leaves no reason to dig further.
      - role: Contributing condition
        term: Body paragraph
        job: support
        weight: 3
        repeats: Once for each condition that makes the outcome likelier or worse.
        purpose: Uncovers something already in place that made the outcome worse.
        moves:
          - name: Name the cause
            term: topic sentence
            detail: 'Points to a condition: a lasting state of affairs that you can show is there.'
            starter: The problem is made worse by …
          - name: Show how it works
            detail: Shows step by step how the condition and the trigger act together.
            starter: When the two come together, the result is that …
          - name: Take it away
            detail: Says what happens, or would happen, without it.
            starter: Without …, the result would be …
        breakingMistake: Naming a factor without showing how it acts on the outcome.
      - role: Root cause
        term: Body paragraph
        job: support
        weight: 4
        purpose: Reaches the older, deeper cause that gives the others their force.
        moves:
          - name: Name the cause
            term: topic sentence
            detail: 'Names the root: the earlier decision or change, and how you know about it.'
            starter: The deeper cause goes back to …, when …
          - name: Show how it works
            detail: Follows its effects, link by link, to the present.
            starter: That change means that …, which in turn …
          - name: Return to the opening
            detail: Shows that this cause solves the opening puzzle, as the others could not.
            starter: This explains why …, and also why …
        breakingMistake: Leaping to a cause so vast that it would explain any outcome equally well.
      - role: Weighing
        term: Conclusion
        job: close
        weight: 3
        purpose: Says how much each cause matters and what that changes.
        moves:
          - name: Rank by importance
            detail: Gives each cause its share and says which counts most.
            starter: Of these causes, … matters most, because …
          - name: Mark the limit
            detail: Marks the point where the evidence stops.
            starter: I cannot say for certain whether …
          - name: Put it to use
            detail: Says where this explanation moves the blame or the remedy.
            starter: To solve the problem, then, … would need to …
        breakingMistake: Listing the causes again as though they all mattered equally.
  - id: spreading-effects
    name: Spreading effects
    chooseWhen: The event is already known, and the question is what it has changed.
    rows:
      - role: The event
        term: Introduction
        job: claim
        weight: 2
        purpose: Names one cause and makes a claim about how far it reaches.
        moves:
          - name: Introduce the topic
            detail: 'Names the event: what happened, where and when.'
            starter: It has been … years since …
          - name: State the thesis
            term: thesis statement
            detail: Names the effect that matters most and is easiest to miss.
            starter: Everyone noticed …, but the most serious effect was …
        breakingMistake: Explaining why the event happened, which points the essay backward.
      - role: How things were
        term: Background paragraph
        job: context
        weight: 2
        purpose: Gives the reader a “before” to measure each change against.
        moves:
          - name: Give the background
            detail: Shows the same people and places that later paragraphs will revisit.
            starter: Before this happened, … used to …
          - name: Note other changes
            detail: Says what was already shifting, so the event is not blamed for it.
            starter: … was already changing, so I do not count it.
        breakingMistake: Describing a past that has nothing to do with the effects to come.
      - role: Immediate effect
        term: Body paragraph
        job: support
        weight: 2
        purpose: Starts with the result that is nearest and easiest to see.
        moves:
          - name: Name the effect
            term: topic sentence
            detail: Says who felt the event first and what changed for them.
            starter: The first people to feel it were …, who …
          - name: Give the evidence
            detail: Says how much, how many or for how long.
            starter: In all, about … were …
        breakingMistake: Spending most of the essay on the effect that everyone already knows.
      - role: Wider effect
        term: Body paragraph
        job: support
        weight: 3
        repeats: Once for each further group or place that the event reaches.
        purpose: Follows the same event out to people who were not there.
        moves:
          - name: Name the effect
            term: topic sentence
            detail: Names a result in another place or for another group.
            starter: The change also reached …, who …
          - name: Show how it works
            detail: Shows the route by which the event reached them.
            starter: Because …, they now have to …
        breakingMistake: Counting something as an effect only because it happened afterward.
      - role: Lasting effect
        term: Body paragraph
        job: support
        weight: 4
        purpose: Gives the most room to the slow result that is hardest to undo.
        moves:
          - name: Name the effect
            term: topic sentence
            detail: Shows what is still different months or years later.
            starter: Years later, … is still …
          - name: Show why it lasts
            detail: Explains what keeps the change in place.
            starter: This has not gone away, because …
          - name: Test a rival cause
            detail: Names something else that might be to blame, and checks a place or group that the event did not touch.
            starter: If … were to blame, the same would be true of …
        breakingMistake: Sliding from what has happened into disasters that only might.
      - role: Weighing
        term: Conclusion
        job: close
        weight: 2
        purpose: Judges the event by everything it has set in motion.
        moves:
          - name: Rank by importance
            detail: Says which result counts most, and for whom.
            starter: Of all these effects, … matters most, because …
          - name: Put it to use
            detail: Says how the event should be judged now that its reach is known.
            starter: We should therefore think of … as …
        breakingMistake: Passing a verdict that the effects you traced do not bear out.
  - id: chain
    name: Causal chain
    chooseWhen: Each result becomes the next cause, and the two ends look unrelated.
    rows:
      - role: Two distant ends
        term: Introduction
        job: claim
        weight: 2
        purpose: Claims that one small beginning led to a far-off result.
        moves:
          - name: Show both ends
            term: hook
            detail: Puts the first cause beside the last effect.
            starter: The story begins with … and ends with …
          - name: State the thesis
            term: thesis statement
            detail: Says that one led to the other, and by roughly what route.
            starter: The two seem unrelated, but the first led to the second by …
        breakingMistake: Hiding the destination, so the links read as a string of unrelated events.
      - role: First link
        term: Body paragraph
        job: support
        weight: 3
        purpose: Shows the starting cause producing its first result.
        moves:
          - name: Name the cause
            term: topic sentence
            detail: Describes the first event and says why the chain begins there.
            starter: The chain begins with …, because until then …
          - name: Show how it works
            detail: Explains how it led to one definite result.
            starter: As a direct result, …
        breakingMistake: Starting so far back that the essay runs out of room before the result.
      - role: Middle link
        term: Body paragraph
        job: support
        weight: 3
        repeats: Once for each step, opening on the result of the step before.
        purpose: Turns the last result into the next cause.
        moves:
          - name: Link back
            term: topic sentence
            detail: Opens on the very thing that the last paragraph ended with, and names what it caused.
            starter: In turn, the … caused …
          - name: Show how it works
            detail: Shows how that brought about the next change.
            starter: Once …, it became possible for … to …
        breakingMistake: Joining events with “and then,” so the chain becomes a timeline.
      - role: Weakest link
        term: Body paragraph
        job: turn
        weight: 4
        purpose: Slows down at the step that a reader is most likely to doubt.
        moves:
          - name: State the objection
            term: topic sentence
            detail: Names the next step and what else might explain it.
            starter: The next step is less certain, because … might also explain …
          - name: Answer the objection
            detail: Gives the evidence that this cause did the work.
            starter: However, … happened only where …
        breakingMistake: Hurrying past the doubtful step, although everything after it hangs there.
      - role: Last link
        term: Body paragraph
        job: support
        weight: 3
        purpose: Arrives at the result that the opening promised.
        moves:
          - name: Link back
            term: topic sentence
            detail: Opens on the last result and names it as the final cause.
            starter: Finally, the … made it impossible for … to …
          - name: Show how it works
            detail: Shows how the last cause produced the outcome.
            starter: This meant that …, and in the end …
          - name: Return to the opening
            detail: Describes that outcome in the words the essay began with.
            starter: That is how … ended in …
        breakingMistake: Arriving at a bigger result than the links can explain.
      - role: Where it could break
        term: Conclusion
        job: close
        weight: 2
        purpose: Looks along the whole chain for the place where things could have gone differently.
        moves:
          - name: Choose one link
            detail: Names the step at which someone had a real choice.
            starter: The chain could have been broken when …
          - name: Take it away
            detail: Says what would have followed without that choice.
            starter: If … had chosen to …, then … might never have happened.
        breakingMistake: Calling the result inevitable, although each link was only likely.
