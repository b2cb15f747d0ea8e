breaksWhen: The sorting principle changes midway.
arrangements:
  - id: classification
    name: Classification
    chooseWhen: You have many people or things, and sorting them would help a reader understand or deal with them.
    rows:
      - role: Crowd and principle
        term: Introduction
        job: claim
        weight: 2
        purpose: Says what is being sorted, by what question, and why.
        moves:
          - name: Introduce the topic
            detail: Says exactly who or what will be sorted.
            starter: At first, all the … in … may look alike.
          - name: State the principle
            detail: Gives the one question that every member will be asked.
            starter: 'They can be sorted by one question: …?'
          - name: Preview the order
            detail: Names the types, which are the answers, in the order they will come.
            starter: There are those who …, those who … and those who …
          - name: State the thesis
            term: thesis statement
            detail: Says what the sorting will let the reader see or do.
            starter: Telling them apart matters because …
        breakingMistake: Listing types without the question that produces them.
      - role: First type
        term: Body paragraph
        job: support
        weight: 3
        purpose: Presents the most familiar type and sets the pattern for the rest.
        moves:
          - name: Define the type
            term: topic sentence
            detail: Labels the type by its answer to the sorting question.
            starter: The most familiar type, the …, is the one that …
          - name: Give the signs
            detail: Says how an observer can recognize a member.
            starter: You can recognize them by …
          - name: Follow one case
            detail: Shows one particular member doing what the type does.
            starter: One of them, …, always …
          - name: Say what it calls for
            detail: Tells what this type calls for or leads to.
            starter: The best way to deal with this type is to …
        breakingMistake: Defining the type so widely that it swallows the others.
      - role: Second type
        term: Body paragraph
        job: support
        weight: 3
        purpose: Puts the same question to a different group.
        moves:
          - name: Define the type
            term: topic sentence
            detail: Gives a new answer to the same question, set against the first.
            starter: The second type, the …, differs from the first because it …
          - name: Give the signs
            detail: Looks in the same places as before and reports what differs.
            starter: You can recognize them by …
          - name: Follow one case
            detail: Follows a case that could not belong to the first type.
            starter: For example, … once …
          - name: Say what it calls for
            detail: Tells why this type needs a different response.
            starter: With this type, it is better to …
        breakingMistake: Switching to a new principle, so that one member fits two types.
      - role: Third type
        term: Body paragraph
        job: support
        weight: 3
        repeats: Once for each further type, with the same moves in the same order.
        purpose: Completes the set with the type that is easiest to overlook.
        moves:
          - name: Define the type
            term: topic sentence
            detail: Gives the remaining answer to the sorting question.
            starter: The type that is easiest to miss, the …, is the one that …
          - name: Give the signs
            detail: Offers as many clues as the earlier types received.
            starter: The sign to look for is …
          - name: Follow one case
            detail: Follows a case in the same detail as the others.
            starter: I saw a good example of this type when …
          - name: Say what it calls for
            detail: Tells what this type needs that the others do not.
            starter: What this type needs most is …
        breakingMistake: Making the last type a bin for leftovers that share nothing.
      - role: Awkward case
        term: Body paragraph
        job: turn
        weight: 4
        purpose: Tests the system on a member who seems not to fit.
        moves:
          - name: Pose the hard case
            term: topic sentence
            detail: Describes a case that shows signs of two types, or of none.
            starter: One case that seems to fit two types is …
          - name: Ask the question again
            detail: Goes back to the principle and looks for better evidence.
            starter: To place this case, I had to ask again whether …
          - name: Give a ruling
            detail: Places the case, or adjusts the system, and admits its limit.
            starter: This case belongs with the …, because …
        breakingMistake: Raising a hard case and leaving it unplaced.
      - role: What sorting reveals
        term: Conclusion
        job: close
        weight: 2
        purpose: Says what can be seen only with the types side by side.
        moves:
          - name: Add it up
            detail: States a pattern that no single type shows.
            starter: Side by side, the types show that …
          - name: Put it to use
            detail: Names a decision or judgment that should change.
            starter: Knowing this, … should …
        breakingMistake: Picking a favorite type, so that the others were sorted for nothing.
  - id: division
    name: Division
    chooseWhen: You have one thing, and the reader needs to see how its parts make it work.
    rows:
      - role: Whole and principle
        term: Introduction
        job: claim
        weight: 2
        purpose: Shows the thing in one piece and says where it will be cut.
        moves:
          - name: Introduce the topic
            detail: Says what the thing is and what it has to do.
            starter: A … looks like one thing, and its job is to …
          - name: State the principle
            detail: Names one basis for dividing, such as job, position or time.
            starter: It can be divided according to …
          - name: Preview the order
            detail: Lists the parts in an order that the reader can follow.
            starter: Its main parts are …, … and …
          - name: State the thesis
            term: thesis statement
            detail: Says what taking the thing apart will show.
            starter: Looking at each part shows that …
        breakingMistake: Listing kinds of the thing among its parts.
      - role: First part
        term: Body paragraph
        job: support
        weight: 3
        purpose: Begins with the part that people notice first.
        moves:
          - name: Locate the part
            term: topic sentence
            detail: Says where the part begins and ends.
            starter: The part that people notice first is the …, which runs from … to …
          - name: Give its job
            detail: Links how it is made to what it does.
            starter: It is made of … so that it can …
          - name: Take it away
            detail: Says what the whole would lose without it.
            starter: Without it, the whole … would …
        breakingMistake: Describing how the part looks and never saying what it does.
      - role: Next part
        term: Body paragraph
        job: support
        weight: 3
        repeats: Once for each further part of the same rank.
        purpose: Moves to another part of the same rank and treats it the same way.
        moves:
          - name: Locate the part
            term: topic sentence
            detail: Places the part against the one before.
            starter: Next to the … is a second part, the …
          - name: Give its job
            detail: Names work that the first part cannot do.
            starter: Its job, which the … cannot do, is to …
          - name: Take it away
            detail: Shows a different failure when this part is missing.
            starter: If it were missing, …
        breakingMistake: Treating a small piece of the first part as its equal.
      - role: Hidden part
        term: Body paragraph
        job: support
        weight: 3
        purpose: Completes the whole with the part that gets least credit.
        moves:
          - name: Locate the part
            term: topic sentence
            detail: Says where the part is and why people miss it.
            starter: Hidden between … and … is the …
          - name: Give its job
            detail: Shows how the other parts rely on it.
            starter: The other parts depend on it to …
          - name: Take it away
            detail: Names a failure that people blame on something else.
            starter: When it fails, people usually blame …
        breakingMistake: Skipping a needed part, so that the pieces do not add up to the whole.
      - role: Parts working together
        term: Conclusion
        job: close
        weight: 4
        purpose: Puts the thing back together and sets it going.
        moves:
          - name: Run the whole
            detail: Follows one moment of use through every part.
            starter: When the whole … is working, first …, and then …
          - name: Show a trade-off
            detail: Says how changing one part burdens another.
            starter: Making one part more … means that another must …
          - name: Put it to use
            detail: Says what the reader should now look for in the whole.
            starter: So the way to judge a … is to …
        breakingMistake: Ending with the parts still spread on the table.
