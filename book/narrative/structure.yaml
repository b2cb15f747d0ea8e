breaksWhen: Every event gets equal room.
sampleOpenings: true
arrangements:
  - id: late-peak
    name: Late peak
    chooseWhen: One moment changed something, and the reader should live through it before hearing what it meant.
    rows:
      - role: Scene underway
        term: Introduction
        job: context
        weight: 2
        purpose: Sets the reader down in one place, with something already happening.
        moves:
          - name: Start on an action
            term: hook
            detail: Shows a person doing something in a named place.
            starter: My sister was already backing the truck out of the barn.
          - name: Place yourself
            detail: Says how old you were or what your part was.
            starter: I was fifteen, and my job was to watch the gate.
          - name: Plant a detail
            detail: Mentions an object or habit that will matter later.
            starter: The spare key hung on a red shoelace around her wrist.
        breakingMistake: Announcing the lesson first, so that the reader has nothing to wait for.
      - role: Needed background
        term: Exposition
        job: context
        weight: 2
        purpose: Steps back just far enough to show what could be lost.
        moves:
          - name: Give the background
            detail: Sums up how things went before this day.
            starter: Until that summer, I had always let her do the talking.
          - name: Name the stakes
            detail: Says what someone stands to lose, and returns to the scene.
            starter: If the hay got wet, we would have nothing to sell.
        breakingMistake: Telling a life history that the turning moment never uses.
      - role: Complication
        term: Rising action
        job: turn
        weight: 3
        repeats: Once for each new setback, each harder than the last.
        purpose: Brings trouble that the usual pattern cannot handle.
        moves:
          - name: Let trouble arrive
            detail: Reports the words or event that upset the day.
            starter: Then, a mile from home, she pulled over and said that she felt dizzy.
          - name: Show the bind
            detail: Names two things you wanted and could not both have.
            starter: I wanted to get help, and I did not want to leave her.
          - name: Try the old way
            detail: Shows a first response that leaves the trouble unsolved.
            starter: As usual, I waited for her to tell me what to do.
        breakingMistake: Adding a mishap that comes next in time but forces no choice.
      - role: Turning moment
        term: Climax
        job: claim
        weight: 5
        purpose: Gives the most room to the minute in which something changes.
        moves:
          - name: Slow the clock
            detail: Records small sights and sounds, one at a time.
            starter: The engine ticked. One drop of rain hit the windshield, then another.
          - name: Let people speak
            detail: Quotes the words that make the old way impossible.
            starter: “You’ll have to drive,” she said.
          - name: Think as you did then
            detail: Reports only what you thought and knew then.
            starter: I was sure that someone older would come along.
          - name: Show the choice
            detail: Puts the change into an act that an onlooker could see.
            starter: I walked around the truck and opened her door.
        breakingMistake: Summing up the key moment in a sentence, so that it happens offstage.
      - role: Aftermath
        term: Falling action
        job: support
        weight: 2
        purpose: Lets the reader see that something is now different.
        moves:
          - name: Skip ahead
            detail: Jumps to the first time the change shows.
            starter: Two days later, we needed something from town.
          - name: Show changed behavior
            detail: Has someone do what they would not have done before.
            starter: Without a word, she climbed in on the passenger’s side.
        breakingMistake: Starting a second story with a peak of its own.
      - role: Reflection
        term: Conclusion
        job: close
        weight: 2
        purpose: States the point at last, in the voice of the person you are now.
        moves:
          - name: Skip ahead
            detail: Steps into the present, saying how much time has passed and where you stand.
            starter: That was eight years ago, and the farm has been sold.
          - name: State the thesis
            term: thesis statement
            detail: Sets what you thought then beside what you see now.
            starter: I thought that she liked being in charge, but now I see that nobody had offered her a rest.
          - name: Return to the opening
            detail: Brings back the planted object with its new meaning.
            starter: I still keep my keys on that shoelace.
        breakingMistake: Attaching a moral that could follow any story.
  - id: flashback-frame
    name: Flashback frame
    chooseWhen: Something you do today makes sense only in the light of an earlier event.
    impliedThesis: 'The thesis is implied: what you do when the frame closes shows what the memory means.'
    rows:
      - role: Frame opens
        term: Introduction
        job: context
        weight: 2
        purpose: Shows you in the present, on the edge of a small decision.
        moves:
          - name: Start on an action
            term: hook
            detail: Puts you in a particular place, doing today’s work.
            starter: I am sitting in the passenger seat, teaching my son to drive.
          - name: Stop at a reminder
            detail: Halts the action on a word or object that the past shares.
            starter: Then the first drop of rain hits the windshield.
        breakingMistake: Finishing the present scene, so that there is no reason to come back to it.
      - role: Step into the past
        term: Transition paragraph
        job: context
        weight: 2
        purpose: Takes the reader back through the years without losing them.
        moves:
          - name: Link back
            term: transition
            detail: Repeats the shared word or object in its earlier setting.
            starter: It was raining like that on the day I first drove.
          - name: Place yourself
            detail: Gives your age and the place, and changes tense if needed.
            starter: I was fifteen, and we still lived on the farm.
        breakingMistake: Changing times with no signal, so that two scenes read as one.
      - role: Trouble back then
        term: Rising action
        job: turn
        weight: 3
        repeats: Once for each scene that leads toward the turning moment.
        purpose: Runs the earlier story forward until it demands a choice.
        moves:
          - name: Name the stakes
            detail: Names what your younger self was trying to get or protect.
            starter: All I wanted was to get the hay home dry.
          - name: Let trouble arrive
            detail: Shows the event or person that stood in the way.
            starter: A mile from the barn, my sister pulled over and shut her eyes.
        breakingMistake: Opening another flashback inside the first.
      - role: Turning moment
        term: Climax
        job: claim
        weight: 5
        purpose: Plays in full the moment that you have never forgotten.
        moves:
          - name: Slow the clock
            detail: Records small sights and gestures in the order they came.
            starter: The engine ticked. She pulled the key out and looked at it.
          - name: Let people speak
            detail: Quotes the words that you can still hear.
            starter: “You’ll have to drive,” she said.
          - name: Show the choice
            detail: Reports what you did, or failed to do.
            starter: I walked around the truck and opened her door.
          - name: End on an image
            detail: Ends the past on one sight or sound, with no comment.
            starter: In the mirror, our tracks wobbled all the way down the hill.
        breakingMistake: Letting the older self interrupt to explain, which drains the scene.
      - role: Frame closes
        term: Conclusion
        job: close
        weight: 3
        purpose: Returns to the halted scene, which the reader now understands.
        moves:
          - name: Return to the opening
            detail: Picks up in the same room, at the same second.
            starter: My son is still waiting, with both hands on the wheel.
          - name: Show changed behavior
            detail: Makes the waiting decision in a way the past explains.
            starter: I had meant to take over if it rained. Instead I show him the switch for the wipers.
          - name: End on an image
            detail: Closes on something seen or heard that joins the two times, and leaves the point unsaid.
            starter: Behind us, two wet tracks wobble and then run straight.
        breakingMistake: Ending in the past and leaving the opening scene unfinished.
