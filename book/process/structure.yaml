breaksWhen: A step depends on one not yet given.
arrangements:
  - id: directions
    name: Directions
    chooseWhen: Your reader is going to do the job, perhaps with your essay open beside them.
    rows:
      - role: Result and worth
        term: Introduction
        job: claim
        weight: 2
        purpose: Tells a beginner where the steps lead and why to take them.
        moves:
          - name: Show the problem
            term: hook
            detail: Describes a moment when someone lacks this skill.
            starter: The first time I had to …, I did not know how to …
          - name: State the thesis
            term: thesis statement
            detail: 'Promises the result: what the reader will have, and at what cost in time or money.'
            starter: In about … minutes, you can …
          - name: Preview the order
            detail: Lists the few main stages in the order they will come.
            starter: You will first …, then …, and finally …
        breakingMistake: Starting on the first step before saying what the steps produce.
      - role: Equipment
        term: Materials
        job: context
        weight: 2
        purpose: Puts everything within reach before the work begins.
        moves:
          - name: List what is needed
            detail: Names every tool and material that a later step uses.
            starter: Before you begin, gather …, … and …
          - name: Explain the unfamiliar
            detail: Says what a strange item looks like and what it does.
            starter: A … is a small … that is used to …
          - name: Set the starting point
            detail: Says how things must stand before the first step.
            starter: To get ready, make sure that the … is …
        breakingMistake: Leaving out an item, which then turns up in the middle of a step.
      - role: Preparing stage
        term: Body paragraph
        job: support
        weight: 4
        repeats: Once for each group of steps that has a goal of its own.
        purpose: Groups the first actions under one goal.
        moves:
          - name: Name the goal
            term: topic sentence
            detail: Says what this group of steps is for.
            starter: Your first goal is to …
          - name: Give steps in order
            detail: Uses command verbs, in the order that hands will follow.
            starter: First, take the … and … Next, …
          - name: Supply the hidden step
            detail: Spells out what an expert does without thinking, and why.
            starter: It is easy to forget to …, but if you skip this, …
          - name: Mark the landing
            detail: Says what the reader should have before going on.
            starter: You should now have …
        breakingMistake: Giving steps in the order you remembered them.
      - role: Tricky stage
        term: Body paragraph
        job: turn
        weight: 5
        purpose: Slows down where beginners fail, and warns them first.
        moves:
          - name: Name the goal
            term: topic sentence
            detail: Says what this stage is for, and that it needs care.
            starter: The next goal, and the hardest, is to …
          - name: Warn first
            detail: Names the tempting error and its cost before any step.
            starter: Before you start, know that if you …, it will …
          - name: Give steps in order
            detail: Gives one small action at a time, with sizes, waits and a sign to watch for.
            starter: Slowly …, and wait until it looks …
          - name: Mark the landing
            detail: Names the step to go back to after a failure, and what success leaves in hand.
            starter: If …, go back to … Otherwise, you now have …
        breakingMistake: Putting the warning after the step that it was meant to save.
      - role: Finishing stage
        term: Body paragraph
        job: support
        weight: 3
        purpose: Takes the work all the way to the promised result.
        moves:
          - name: Name the goal
            term: topic sentence
            detail: Starts from what the reader is now holding, and says what remains.
            starter: With the … done, your last goal is to …
          - name: Give steps in order
            detail: Keeps the same level of detail to the end.
            starter: Now put the … into …, and then …
          - name: Undo the setup
            detail: Puts back whatever was opened, loosened or moved.
            starter: Finally, put back the … that you removed.
          - name: Mark the landing
            detail: Says what the finished work looks like.
            starter: You should now be looking at …
        breakingMistake: Folding several steps into one because the hard part is over.
      - role: Signs of success
        term: Conclusion
        job: close
        weight: 2
        purpose: Lets readers judge their work with no expert nearby.
        moves:
          - name: Check the result
            detail: Names something to see, hear or feel, and what it means.
            starter: You will know that it worked if …
          - name: Look further
            detail: Says what having this skill changes.
            starter: Now that you can …, you no longer need to …
        breakingMistake: Stopping at the last action, with no way to tell whether it worked.
  - id: explanation
    name: How it happens
    chooseWhen: Your reader wants to understand a process that runs without them, in nature, a machine or an institution.
    rows:
      - role: Outcome and route
        term: Introduction
        job: claim
        weight: 2
        purpose: Shows a familiar result and promises the unseen path to it.
        moves:
          - name: Show the outcome
            term: hook
            detail: Describes the end result as a passerby meets it.
            starter: Most people have seen …, but few know how it comes about.
          - name: State the thesis
            term: thesis statement
            detail: Says in one sentence what turns into what.
            starter: … is what happens when … turns … into …
        breakingMistake: Setting no start or end, so that the process has no edges.
      - role: Starting conditions
        term: Background paragraph
        job: context
        weight: 2
        purpose: Introduces the parts before any of them moves.
        moves:
          - name: Lay out the parts
            term: topic sentence
            detail: Names each thing involved and says where it is.
            starter: 'Three things are involved: …, … and …'
          - name: Name the driving force
            detail: Says what sets the parts in motion.
            starter: The process is set in motion by …
        breakingMistake: Leaving a part unnamed until a later stage depends on it.
      - role: Building stage
        term: Body paragraph
        job: support
        weight: 4
        repeats: Once for each stage, beginning from what the last one left.
        purpose: Follows one change and shows how it prepares the next.
        moves:
          - name: Say what acts
            term: topic sentence
            detail: Makes the thing that does the work the subject of the sentence.
            starter: In the first stage, … begins to …
          - name: Show how it works
            detail: Gives the mechanism, with an everyday likeness if it is hidden.
            starter: This causes … to …, in the same way that …
          - name: Mark the landing
            detail: Ends on the new state that the next stage needs.
            starter: By the end of this stage, there is …
        breakingMistake: Joining events with “then” and never saying how one brings on the next.
      - role: Tipping point
        term: Body paragraph
        job: turn
        weight: 4
        purpose: Slows down at the stage after which there is no going back.
        moves:
          - name: Name the tipping point
            term: topic sentence
            detail: Says what has built up and can no longer hold.
            starter: The tipping point comes when … can no longer …
          - name: Slow the clock
            detail: Follows the decisive event moment by moment.
            starter: At that moment, … An instant later, …
          - name: Take it away
            detail: Names a condition without which it would not happen.
            starter: Without …, this would not happen, because …
        breakingMistake: Switching to commands, as though the reader were doing the work.
      - role: End state
        term: Conclusion
        job: close
        weight: 2
        purpose: Arrives at the opening outcome, now explained.
        moves:
          - name: Return to the opening
            detail: Arrives at the result, and says whether the process stops there or begins again.
            starter: The result is the … that we began with.
          - name: Put it to use
            detail: Clears up something that puzzles people who see only the result.
            starter: This explains why …
        breakingMistake: Ending on a different result from the one that the opening promised.
