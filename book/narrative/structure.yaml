breaksWhen: Every event gets equal room.
arrangements:
  - id: late-peak
    name: Late peak
    chooseWhen: One moment changed something, and the reader should live through it before hearing what it meant.
    rows:
      - role: Scene underway
        job: support
        weight: 2
        purpose: Sets the reader down in one place, with something already happening.
        moves:
          - name: Start on an action
            detail: Shows a person doing something in a named place.
          - name: Place yourself
            detail: Says how old you were or what your part was.
          - name: Plant a detail
            detail: Mentions an object or habit that will matter later.
        breakingMistake: Announcing the lesson first, so that the reader has nothing to wait for.
      - role: Needed background
        job: context
        weight: 2
        purpose: Steps back just far enough to show what could be lost.
        moves:
          - name: Give the usual pattern
            detail: Sums up how things went before this day.
          - name: Name the stakes
            detail: Says what someone stands to lose, and returns to the scene.
        breakingMistake: Telling a life history that the turning moment never uses.
      - role: Complication
        job: turn
        weight: 3
        repeats: Once for each new setback, each harder than the last.
        purpose: Brings trouble that the usual pattern cannot handle.
        moves:
          - name: Let trouble arrive
            detail: Reports the words or event that upset the day.
          - name: Show the bind
            detail: Names two things you wanted and could not both have.
          - name: Try the old way
            detail: Shows a first response that leaves the trouble unsolved.
        breakingMistake: Adding a mishap that comes next in time but forces no choice.
      - role: Turning moment
        job: turn
        weight: 5
        purpose: Gives the most room to the minute in which something changes.
        moves:
          - name: Slow the clock
            detail: Records small sights and sounds, one at a time.
          - name: Let people speak
            detail: Quotes the words that make the old way impossible.
          - name: Think as you did then
            detail: Reports only what you thought and knew then.
          - name: Show the choice
            detail: Puts the change into an act that an onlooker could see.
        breakingMistake: Summing up the key moment in a sentence, so that it happens offstage.
      - role: Aftermath
        job: support
        weight: 2
        purpose: Lets the reader see that something is now different.
        moves:
          - name: Skip ahead
            detail: Jumps to the first time the change shows.
          - name: Show changed behavior
            detail: Has someone do what they would not have done before.
        breakingMistake: Starting a second story with a peak of its own.
      - role: Reflection
        job: claim
        weight: 2
        purpose: States the point at last, in the voice of the person you are now.
        moves:
          - name: Step into the present
            detail: Says how much time has passed and where you stand.
          - name: Correct the old belief
            detail: Sets what you thought then beside what you see now.
          - name: Return to the detail
            detail: Brings back the planted object with its new meaning.
        breakingMistake: Attaching a moral that could follow any story.
  - id: flashback-frame
    name: Flashback frame
    chooseWhen: Something you do today makes sense only in the light of an earlier event.
    rows:
      - role: Frame opens
        job: context
        weight: 2
        purpose: Shows you in the present, on the edge of a small decision.
        moves:
          - name: Show the present
            detail: Puts you in a particular place, doing today’s work.
          - name: Stop at a trigger
            detail: Halts the action on a word or object that the past shares.
        breakingMistake: Finishing the present scene, so that there is no reason to come back to it.
      - role: Step into the past
        job: context
        weight: 2
        purpose: Carries the reader across the years without losing them.
        moves:
          - name: Cross on the trigger
            detail: Repeats the shared word or object in its earlier setting.
          - name: Reset the clock
            detail: Gives your age and the place, and changes tense if needed.
        breakingMistake: Changing times with no signal, so that two scenes read as one.
      - role: Trouble back then
        job: support
        weight: 3
        repeats: Once for each scene that leads toward the turning moment.
        purpose: Runs the earlier story forward until it demands a choice.
        moves:
          - name: Say what you wanted
            detail: Names what your younger self was trying to get or protect.
          - name: Block it
            detail: Shows the event or person that stood in the way.
        breakingMistake: Opening another flashback inside the first.
      - role: Turning moment
        job: turn
        weight: 5
        purpose: Plays in full the moment that you still carry.
        moves:
          - name: Slow the clock
            detail: Gives speech and gesture in the order they came.
          - name: Show the choice
            detail: Reports what you did, or failed to do.
          - name: Leave on an image
            detail: Ends the past on one sight or sound, with no comment.
        breakingMistake: Letting the older self interrupt to explain, which drains the scene.
      - role: Frame closes
        job: close
        weight: 3
        purpose: Returns to the halted scene, which the reader now understands.
        moves:
          - name: Resume the scene
            detail: Picks up in the same room, at the same second.
          - name: Act on the memory
            detail: Makes the waiting decision in a way the past explains.
          - name: Name the link
            detail: Says in a sentence what the earlier day left with you.
        breakingMistake: Ending in the past and leaving the opening scene unfinished.
