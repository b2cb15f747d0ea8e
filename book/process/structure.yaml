breaksWhen: A step depends on one not yet given.
arrangements:
  - id: directions
    name: Directions
    chooseWhen: Your reader is going to do the job, perhaps with your essay open beside them.
    rows:
      - role: Result and worth
        job: claim
        weight: 2
        purpose: Tells a beginner where the steps lead and why to take them.
        moves:
          - name: Show the need
            detail: Describes a moment when someone lacks this skill.
          - name: Promise the result
            detail: Says what the reader will have, and at what cost in time or money.
          - name: Name the stages
            detail: Lists the few main stages in the order they will come.
        breakingMistake: Starting on the first step before saying what the steps produce.
      - role: Equipment
        job: context
        weight: 2
        purpose: Puts everything within reach before the work begins.
        moves:
          - name: List what is needed
            detail: Names every tool and material that a later step uses.
          - name: Explain the unfamiliar
            detail: Says what a strange item looks like and what it does.
          - name: Set the starting point
            detail: Says how things must stand before the first step.
        breakingMistake: Leaving out an item, which then turns up in the middle of a step.
      - role: Preparing stage
        job: support
        weight: 4
        repeats: Once for each group of steps that has a goal of its own.
        purpose: Groups the first actions under one goal.
        moves:
          - name: Name the goal
            detail: Says what this group of steps is for.
          - name: Give steps in order
            detail: Uses command verbs, in the order that hands will follow.
          - name: Supply the hidden step
            detail: Spells out what an expert does without thinking, and why.
          - name: Mark the landing
            detail: Says what the reader should have before going on.
        breakingMistake: Giving steps in the order you remembered them.
      - role: Tricky stage
        job: turn
        weight: 5
        purpose: Slows down where beginners fail, and warns them first.
        moves:
          - name: Warn first
            detail: Names the tempting error and its cost before any step.
          - name: Take small steps
            detail: Gives one action at a time, with sizes and waits.
          - name: Give a sign to watch
            detail: Says how the work looks or feels when it is ready.
          - name: Offer a way back
            detail: Names the step to return to if this one fails.
        breakingMistake: Putting the warning after the step that it was meant to save.
      - role: Finishing stage
        job: support
        weight: 3
        purpose: Carries the work all the way to the promised result.
        moves:
          - name: Link to the last stage
            detail: Starts from what the reader is now holding.
          - name: Give the last steps
            detail: Keeps the same level of detail to the end.
          - name: Undo the setup
            detail: Puts back whatever was opened, loosened or moved.
        breakingMistake: Folding several steps into one because the hard part is over.
      - role: Signs of success
        job: close
        weight: 2
        purpose: Lets readers judge their work with no expert nearby.
        moves:
          - name: Give a test
            detail: Names something to see, hear or feel, and what it means.
          - name: Look past the task
            detail: Says what having this skill changes.
        breakingMistake: Stopping at the last action, with no way to tell whether it worked.
  - id: explanation
    name: How it happens
    chooseWhen: Your reader wants to understand a process that runs without them, in nature, a machine or an institution.
    rows:
      - role: Outcome and route
        job: claim
        weight: 2
        purpose: Shows a familiar result and promises the unseen path to it.
        moves:
          - name: Show the outcome
            detail: Describes the end result as a passerby meets it.
          - name: Trace the route
            detail: Says in one sentence what turns into what.
        breakingMistake: Setting no start or end, so that the process has no edges.
      - role: Starting conditions
        job: context
        weight: 2
        purpose: Introduces the parts before any of them moves.
        moves:
          - name: Lay out the parts
            detail: Names each thing involved and says where it is.
          - name: Name the driving force
            detail: Says what sets the parts in motion.
        breakingMistake: Leaving a part unnamed until a later stage depends on it.
      - role: Building stage
        job: support
        weight: 4
        repeats: Once for each stage, beginning from what the last one left.
        purpose: Follows one change and shows how it prepares the next.
        moves:
          - name: Say what acts
            detail: Makes the thing that does the work the subject of the sentence.
          - name: Explain how
            detail: Gives the mechanism, with an everyday likeness if it is hidden.
          - name: Hand on the result
            detail: Ends on the new state that the next stage needs.
        breakingMistake: Joining events with “then” and never saying how one brings on the next.
      - role: Tipping point
        job: turn
        weight: 4
        purpose: Slows down at the stage after which there is no going back.
        moves:
          - name: Mark the threshold
            detail: Says what has built up and can no longer hold.
          - name: Show the change
            detail: Follows the decisive event moment by moment.
          - name: Note the exception
            detail: Names a condition under which it would not happen.
        breakingMistake: Switching to commands, as though the reader were doing the work.
      - role: End state
        job: close
        weight: 2
        purpose: Arrives at the opening outcome, now explained.
        moves:
          - name: Reach the outcome
            detail: Says whether the process stops here or begins again.
          - name: Use the explanation
            detail: Clears up something that puzzles people who see only the result.
        breakingMistake: Ending on a different result from the one that the opening promised.
