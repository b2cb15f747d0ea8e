breaksWhen: The meaning excludes nothing.
arrangements:
  - id: center-to-edge
    name: Center to edge
    chooseWhen: People disagree about which cases the word covers, and you want to settle a hard one.
    rows:
      - role: Usual meaning
        job: context
        weight: 2
        purpose: Shows that a word the reader thinks they know needs another look.
        moves:
          - name: Give the usual meaning
            detail: Says what most people take the word to mean.
          - name: Show where it fails
            detail: Points to a case that the usual meaning gets wrong.
          - name: Say why it matters
            detail: Names a decision that depends on getting the word right.
        breakingMistake: Repeating a dictionary’s meaning and finding nothing wrong with it, so the essay has no work to do.
      - role: Proposed meaning
        job: claim
        weight: 2
        purpose: Puts your own meaning into words that can be tested against cases.
        moves:
          - name: Name the larger group
            detail: Places the thing in a class that the reader already knows.
          - name: State the difference
            detail: Says what sets it apart from the rest of that group.
          - name: Set other uses aside
            detail: Names a sense of the word that this essay will leave alone.
        breakingMistake: Offering a meaning so wide that nothing falls outside it.
      - role: Essential traits
        job: support
        weight: 4
        repeats: Once for each trait that a reader might dispute.
        purpose: Shows that every part of the meaning is needed.
        moves:
          - name: List the traits
            detail: Breaks the meaning into the features that every case must have.
          - name: Take each one away
            detail: Removes one trait at a time and names the different thing that is left.
          - name: Reject a false trait
            detail: Names a feature that often comes along but is not required.
        breakingMistake: Adding traits that the proposed meaning never mentioned, so the essay has two definitions.
      - role: Clear case
        job: support
        weight: 3
        purpose: Marks the center of the word with a case that nobody would dispute.
        moves:
          - name: Introduce one case
            detail: Names a particular person, thing or event.
          - name: Show it in action
            detail: Tells a short incident in which the traits can be seen.
          - name: Match it to the traits
            detail: Points to each trait in the incident, using the definition’s own words.
        breakingMistake: Praising the example without showing the traits in it.
      - role: Near miss
        job: turn
        weight: 3
        repeats: Once for each thing that the word is often confused with.
        purpose: Shows where the word stops, with a case that almost qualifies.
        moves:
          - name: Bring in a look-alike
            detail: Names a case that a reader might expect to count.
          - name: Grant what it shares
            detail: Lists the traits that it does have.
          - name: Find the missing trait
            detail: Shows the one trait it lacks, and rules the case out.
        breakingMistake: Ruling out something so distant that nobody would have counted it.
      - role: Borderline case, decided
        job: close
        weight: 4
        purpose: Uses the meaning to settle a hard case, and says what follows.
        moves:
          - name: Pose the hard case
            detail: Gives a case with one reason to count it and one reason to refuse.
          - name: Decide by the traits
            detail: Rules it in or out, and names the trait that settles the matter.
          - name: Say what changes
            detail: Shows what a person who accepts this meaning will see or do differently.
        breakingMistake: Leaving the hard case to each reader’s opinion, which gives up the definition when it is most needed.
  - id: by-negation
    name: By negation
    chooseWhen: Your reader already holds a wrong meaning, and will not hear yours until it is cleared away.
    rows:
      - role: The confused word
        job: context
        weight: 2
        purpose: Shows one word being used for several different things.
        moves:
          - name: Catch the word in use
            detail: Quotes or reports someone using it in a doubtful way.
          - name: Name the look-alikes
            detail: Lists the things it gets mixed up with, in the order you will take them.
        breakingMistake: Starting to reject meanings before showing that anyone holds them.
      - role: Common look-alike
        job: turn
        weight: 3
        repeats: Once for each mistaken meaning, from the easiest to reject to the hardest.
        purpose: Removes the meaning that most readers arrive with.
        moves:
          - name: State it fairly
            detail: Gives the mistaken meaning and the reason people believe it.
          - name: Break it with a case
            detail: Shows something that fits this meaning and does not deserve the word.
          - name: Keep a clue
            detail: Names what that case lacked, and saves it for the definition.
        breakingMistake: Declaring the meaning wrong without a case that shows it.
      - role: Closest look-alike
        job: turn
        weight: 4
        purpose: Separates the word from the thing that is hardest to tell from it.
        moves:
          - name: Admit the overlap
            detail: Shows a situation in which the two look the same.
          - name: Find where they part
            detail: Changes the situation until only one of them still applies.
          - name: Keep a second clue
            detail: Names the trait that made the difference.
        breakingMistake: Rejecting it for the same reason as the last one, so the boundary gets no tighter.
      - role: What remains
        job: claim
        weight: 2
        purpose: Turns the clues into a meaning that stands by itself.
        moves:
          - name: Gather the clues
            detail: Sets the traits saved from each rejection side by side.
          - name: State the meaning
            detail: Gives the larger group and the difference in one sentence, without the word “not.”
        breakingMistake: Never saying what the thing is, so the reader holds only a list of what it is not.
      - role: The meaning at work
        job: close
        weight: 3
        purpose: Shows that something real is left after all the cutting.
        moves:
          - name: Show a true case
            detail: Gives one case that has every trait you kept.
          - name: Correct the opening
            detail: Returns to the doubtful use and says which word belonged there.
        breakingMistake: Ending on a case that one of the rejected meanings would explain just as well.
