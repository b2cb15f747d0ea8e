breaksWhen: The sorting principle changes midway.
arrangements:
  - id: classification
    name: Classification
    chooseWhen: You have many people or things, and sorting them would help a reader understand or deal with them.
    rows:
      - role: Crowd and principle
        job: claim
        weight: 2
        purpose: Says what is being sorted, by what question, and why.
        moves:
          - name: Mark off the crowd
            detail: Says exactly who or what will be sorted.
          - name: State the principle
            detail: Gives the one question that every member will be asked.
          - name: Name the types
            detail: Lists the answers in the order they will come, and says why they matter.
        breakingMistake: Listing types without the question that produces them.
      - role: First type
        job: support
        weight: 3
        purpose: Presents the most familiar type and sets the pattern for the rest.
        moves:
          - name: Name and define
            detail: Labels the type by its answer to the sorting question.
          - name: Give the signs
            detail: Says how an observer can recognize a member.
          - name: Show one member
            detail: Follows a particular case.
          - name: Say what follows
            detail: Tells what this type calls for or leads to.
        breakingMistake: Defining the type so widely that it swallows the others.
      - role: Second type
        job: support
        weight: 3
        purpose: Puts the same question to a different group.
        moves:
          - name: Name and define
            detail: Gives a new answer to the same question, set against the first.
          - name: Give the signs
            detail: Looks in the same places as before and reports what differs.
          - name: Show one member
            detail: Follows a case that could not belong to the first type.
          - name: Say what follows
            detail: Tells why this type needs a different response.
        breakingMistake: Switching to a new principle, so that one member fits two types.
      - role: Third type
        job: support
        weight: 3
        repeats: Once for each further type, with the same moves in the same order.
        purpose: Completes the set with the type that is easiest to overlook.
        moves:
          - name: Name and define
            detail: Gives the remaining answer to the sorting question.
          - name: Give the signs
            detail: Offers as many clues as the earlier types received.
          - name: Show one member
            detail: Follows a case in the same detail as the others.
          - name: Say what follows
            detail: Tells what this type needs that the others do not.
        breakingMistake: Making the last type a bin for leftovers that share nothing.
      - role: Awkward case
        job: turn
        weight: 4
        purpose: Tests the system on a member who seems not to fit.
        moves:
          - name: Bring in the misfit
            detail: Describes a case that shows signs of two types, or of none.
          - name: Ask the question again
            detail: Goes back to the principle and looks for better evidence.
          - name: Give a ruling
            detail: Places the case, or adjusts the system, and admits its limit.
        breakingMistake: Raising a hard case and leaving it unplaced.
      - role: What sorting reveals
        job: close
        weight: 2
        purpose: Says what can be seen only with the types side by side.
        moves:
          - name: Read across the types
            detail: States a pattern that no single type shows.
          - name: Put it to use
            detail: Names a decision or judgment that should change.
        breakingMistake: Picking a favorite type, so that the others were sorted for nothing.
  - id: division
    name: Division
    chooseWhen: You have one thing, and the reader needs to see how its parts make it work.
    rows:
      - role: Whole and principle
        job: claim
        weight: 2
        purpose: Shows the thing in one piece and says where it will be cut.
        moves:
          - name: Show the whole
            detail: Says what the thing is and what it has to do.
          - name: Choose the cut
            detail: Names one basis for dividing, such as job, position or time.
          - name: Name the parts
            detail: Lists them in an order that the reader can follow.
        breakingMistake: Listing kinds of the thing among its parts.
      - role: First part
        job: support
        weight: 3
        purpose: Begins with the part that people notice first.
        moves:
          - name: Locate it
            detail: Says where the part begins and ends.
          - name: Give its job
            detail: Links how it is made to what it does.
          - name: Take it away
            detail: Says what the whole would lose without it.
        breakingMistake: Describing how the part looks and never saying what it does.
      - role: Next part
        job: support
        weight: 3
        repeats: Once for each further part of the same rank.
        purpose: Moves to a neighboring part and treats it the same way.
        moves:
          - name: Locate it
            detail: Places the part against the one before.
          - name: Give its job
            detail: Names work that the first part cannot do.
          - name: Take it away
            detail: Shows a different failure when this part is missing.
        breakingMistake: Treating a small piece of the first part as its equal.
      - role: Hidden part
        job: support
        weight: 3
        purpose: Completes the whole with the part that gets least credit.
        moves:
          - name: Locate it
            detail: Says where the part is and why people miss it.
          - name: Give its job
            detail: Shows how the other parts rely on it.
          - name: Take it away
            detail: Names a failure that people blame on something else.
        breakingMistake: Skipping a needed part, so that the pieces do not add up to the whole.
      - role: Parts working together
        job: close
        weight: 4
        purpose: Puts the thing back together and sets it going.
        moves:
          - name: Run the whole
            detail: Follows one moment of use through every part.
          - name: Show a trade-off
            detail: Says how changing one part burdens another.
          - name: Judge it afresh
            detail: Says what the reader should now look for in the whole.
        breakingMistake: Ending with the parts still spread on the table.
