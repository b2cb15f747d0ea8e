breaksWhen: The meaning excludes nothing.
arrangements:
  - id: center-to-edge
    name: Center to edge
    chooseWhen: People disagree about which cases the word covers, and you want to settle a hard one.
    rows:
      - role: Usual meaning
        term: Introduction
        job: context
        weight: 2
        purpose: Shows that a word the reader thinks they know needs another look.
        moves:
          - name: Give the usual view
            detail: Says what most people take the word to mean.
            starter: Most people would say that … means …
          - name: Break it with a case
            detail: Points to a case that the usual meaning gets wrong.
            starter: But by that meaning, even … would count.
          - name: Name the stakes
            detail: Names a decision that depends on getting the word right.
            starter: The meaning matters when someone has to decide …
        breakingMistake: Repeating a dictionary’s meaning and finding nothing wrong with it, so the essay has no work to do.
      - role: Proposed meaning
        term: Thesis paragraph
        job: claim
        weight: 2
        purpose: Puts your own meaning into words that can be tested against cases.
        moves:
          - name: Name the larger group
            detail: Places the thing in a class that the reader already knows.
            starter: A … is one kind of …
          - name: State the thesis
            term: thesis statement
            detail: Gives the whole meaning, with the difference that sets the thing apart from its group.
            starter: By “…,” I mean a … that …
          - name: Set other uses aside
            detail: Names a sense of the word that this essay will leave alone.
            starter: I am not using the word in the sense of …
        breakingMistake: Offering a meaning so wide that nothing falls outside it.
      - role: Essential traits
        term: Body paragraph
        job: support
        weight: 4
        repeats: Once for each trait that a reader might dispute.
        purpose: Shows that every part of the meaning is needed.
        moves:
          - name: List the traits
            term: topic sentence
            detail: Breaks the meaning into the features that every case must have.
            starter: 'This meaning has three parts: …, … and …'
          - name: Take it away
            detail: Removes one trait at a time and names the different thing that is left.
            starter: Without …, you would have only …
          - name: Reject a false trait
            detail: Names a feature that often comes along but is not required.
            starter: People often expect …, but it is not required.
        breakingMistake: Adding traits that the proposed meaning never mentioned, so the essay has two definitions.
      - role: Clear case
        term: Body paragraph
        job: support
        weight: 3
        purpose: Marks the center of the word with a case that nobody would dispute.
        moves:
          - name: Introduce a case
            term: topic sentence
            detail: Names a particular person, thing or event.
            starter: The clearest example I know is …
          - name: Follow one case
            detail: Tells a short incident in which the traits can be seen.
            starter: I saw this on the day when …
          - name: Tie it to the thesis
            detail: Points to each trait in the incident, using the definition’s own words.
            starter: 'This case has every part of the meaning: …, … and …'
        breakingMistake: Praising the example without showing the traits in it.
      - role: Near miss
        term: Body paragraph
        job: turn
        weight: 3
        repeats: Once for each thing that the word is often confused with.
        purpose: Shows where the word stops, with a case that almost qualifies.
        moves:
          - name: Introduce a case
            term: topic sentence
            detail: Names a case that a reader might expect to count.
            starter: At first, … seems to be another example.
          - name: Show what they share
            detail: Lists the traits that it has in common with the clear case.
            starter: Like …, it has … and …
          - name: Find the missing trait
            detail: Shows the one trait it lacks, and rules the case out.
            starter: What it lacks is …, so it is only …
        breakingMistake: Ruling out something so distant that nobody would have counted it.
      - role: Borderline case, decided
        term: Conclusion
        job: close
        weight: 4
        purpose: Uses the meaning to settle a hard case, and says what follows.
        moves:
          - name: Pose the hard case
            detail: Gives a case with one reason to count it and one reason to refuse.
            starter: A harder case is …, which has … but lacks …
          - name: Give a ruling
            detail: Rules it in or out, and names the trait that settles the matter.
            starter: I count this as …, because …
          - name: Put it to use
            detail: Shows what a person who accepts this meaning will see or do differently.
            starter: If this is what the word means, then we should …
        breakingMistake: Leaving the hard case to each reader’s opinion, which gives up the definition when it is most needed.
  - id: by-negation
    name: By negation
    chooseWhen: Your reader already holds a wrong meaning, and will not hear yours until it is cleared away.
    rows:
      - role: The confused word
        term: Introduction
        job: context
        weight: 2
        purpose: Shows one word being used for several different things.
        moves:
          - name: Catch the word in use
            term: hook
            detail: Quotes or reports someone using it in a doubtful way.
            starter: I once heard … say, “…”
          - name: Preview the order
            detail: Lists the things it gets mixed up with, in the order you will take them.
            starter: People often use this word when they mean … or …
        breakingMistake: Starting to reject meanings before showing that anyone holds them.
      - role: Common look-alike
        term: Body paragraph
        job: turn
        weight: 3
        repeats: Once for each mistaken meaning, from the easiest to reject to the hardest.
        purpose: Removes the meaning that most readers arrive with.
        moves:
          - name: Give the usual view
            term: topic sentence
            detail: Gives the mistaken meaning and the reason people believe it.
            starter: … is often confused with …, because both …
          - name: Break it with a case
            detail: Shows something that fits this meaning and does not deserve the word.
            starter: But a person can … without …
          - name: Find the missing trait
            detail: Names what that case lacked, and saves it for the definition.
            starter: What is missing in that case is …
        breakingMistake: Declaring the meaning wrong without a case that shows it.
      - role: Closest look-alike
        term: Body paragraph
        job: turn
        weight: 4
        purpose: Separates the word from the thing that is hardest to tell from it.
        moves:
          - name: Show what they share
            term: topic sentence
            detail: Shows a situation in which the two look the same.
            starter: … is harder to tell from …, since both …
          - name: Break it with a case
            detail: Changes the situation until only one of them still applies.
            starter: But suppose that … Then …
          - name: Find the missing trait
            detail: Names the trait that made the difference.
            starter: The difference is that only … requires …
        breakingMistake: Rejecting it for the same reason as the last one, so the boundary gets no tighter.
      - role: What remains
        term: Thesis paragraph
        job: claim
        weight: 2
        purpose: Turns the clues into a meaning that stands by itself.
        moves:
          - name: Add it up
            detail: Sets the traits saved from each rejection side by side.
            starter: So far we know that it must be … and …
          - name: State the thesis
            term: thesis statement
            detail: Gives the larger group and the difference in one sentence, without the word “not.”
            starter: We can now define … as a … that …
        breakingMistake: Never saying what the thing is, so the reader holds only a list of what it is not.
      - role: The meaning at work
        term: Conclusion
        job: close
        weight: 3
        purpose: Shows that something real is left after all the cutting.
        moves:
          - name: Follow one case
            detail: Gives one case that has every trait you kept.
            starter: I saw the real thing when …
          - name: Return to the opening
            detail: Returns to the doubtful use and says which word belonged there.
            starter: The right word for that first case is …
        breakingMistake: Ending on a case that one of the rejected meanings would explain just as well.
