breaksWhen: An example is only another generalization.
arrangements:
  - id: growing-examples
    name: Growing examples
    chooseWhen: Your reader has never noticed the pattern, or takes each case for an accident.
    rows:
      - role: Generalization
        term: Introduction
        job: claim
        weight: 2
        purpose: States the pattern that every example will have to show.
        moves:
          - name: Say how you know
            detail: Gives the experience that put you in a position to see the pattern.
            starter: I first noticed this when I was …
          - name: State the thesis
            term: thesis statement
            detail: 'Makes the generalization: what keeps happening, and to whom.'
            starter: People who … are likely to find that …
        breakingMistake: Announcing a subject without a pattern, so the examples have nothing to be examples of.
      - role: Quick examples
        term: Body paragraph
        job: support
        weight: 2
        purpose: Shows that the thing is more than one accident, with several cases of a sentence each.
        moves:
          - name: Set the scene
            term: topic sentence
            detail: Names the one place or situation that this group of cases comes from.
            starter: There are several examples of this in …
          - name: Give cases in a row
            detail: Names three or four, each with a detail that someone could go and check.
            starter: For example, … has …, and … has …
          - name: Tie it to the thesis
            detail: Says what the cases share, in the words of the generalization.
            starter: In each of these cases, …
        breakingMistake: Restating the generalization in other words where the cases should be.
      - role: Example from elsewhere
        term: Body paragraph
        job: support
        weight: 3
        repeats: Once for each new setting or group of people.
        purpose: Shows that the pattern reaches beyond the first setting.
        moves:
          - name: Introduce a case
            term: topic sentence
            detail: Moves to a different place and a different kind of person.
            starter: The same thing also happens to …, in …
          - name: Follow one case
            detail: Tells in a few sentences who met the thing and what happened.
            starter: When … tried to …, the result was that …
          - name: Tie it to the thesis
            detail: Points to what stayed the same when everything else changed.
            starter: The setting was new, but once again …
        breakingMistake: Giving one more case of the same sort, so the essay gets longer and covers no more ground.
      - role: Extended example
        term: Body paragraph
        job: support
        weight: 5
        purpose: Stays with the most telling case until the reader sees why the pattern matters.
        moves:
          - name: Introduce a case
            term: topic sentence
            detail: Names the person, the place and what they needed.
            starter: The strongest example is the story of …, who needed …
          - name: Follow one case
            detail: Shows what happened in order, keeping only what bears on the pattern.
            starter: It began when … After that, …
          - name: Show the cost
            detail: Says what was lost or gained as a result.
            starter: As a result, … lost …
          - name: Say what it shows
            detail: States what this case reveals that the shorter ones could not.
            starter: 'This case shows something that the others do not: …'
        breakingMistake: Letting the story wander into events that no longer show the pattern.
      - role: Pattern and limit
        term: Conclusion
        job: close
        weight: 3
        purpose: Says how much the examples show when they are taken together.
        moves:
          - name: Mark the limit
            detail: Says what these cases cannot prove, or where the pattern stops.
            starter: These few cases cannot prove that …
          - name: Refine the thesis
            detail: Restates the generalization with something that the examples taught.
            starter: They do show that …, especially when …
          - name: Look further
            detail: Shows how to recognize the pattern somewhere the essay has not been.
            starter: The next place I would look is …
        breakingMistake: Leaping from a handful of cases to a claim about all cases.
  - id: sustained-example
    name: One sustained example
    chooseWhen: Your reader accepts that the thing happens but cannot picture how, and you know one case very well.
    rows:
      - role: Generalization
        term: Introduction
        job: claim
        weight: 2
        purpose: States the pattern and promises one close look at it.
        moves:
          - name: State the thesis
            term: thesis statement
            detail: 'Makes the generalization: what keeps happening, and to whom.'
            starter: For people who …, the hardest part is …
          - name: Introduce a case
            detail: Tells the reader which case will stand for the rest.
            starter: One person who shows this clearly is …
        breakingMistake: Making a claim with more parts than one case can show.
      - role: The case introduced
        term: Background paragraph
        job: context
        weight: 2
        purpose: Gives just enough background to follow the case.
        moves:
          - name: Give the background
            detail: Says who, where and when.
            starter: For the past … years, this person has …
          - name: Say how you know
            detail: Tells whether you lived it, watched it or read about it.
            starter: I know this because I …
        breakingMistake: Telling the case’s whole history before any of it touches the pattern.
      - role: First side of the case
        term: Body paragraph
        job: support
        weight: 4
        purpose: Shows the most visible part of the pattern in action.
        moves:
          - name: Name one side
            term: topic sentence
            detail: Says which part of the pattern this paragraph will show.
            starter: The first thing a visitor notices is that …
          - name: Follow one case
            detail: Gives an incident from the case in close detail.
            starter: On one ordinary morning, …
          - name: Tie it to the thesis
            detail: Names the part of the generalization that the incident shows.
            starter: This is one way in which …
        breakingMistake: Telling events without stopping to connect them, so the essay turns into a story.
      - role: A deeper side
        term: Body paragraph
        job: support
        weight: 4
        repeats: Once for each further part of the pattern.
        purpose: Finds something in the same case that a quick example would miss.
        moves:
          - name: Name one side
            term: topic sentence
            detail: Stays with the same case and names a cost or habit that appears only over time.
            starter: It took me longer to see that …
          - name: Follow one case
            detail: Shows it in a later incident from the same case.
            starter: Some weeks later, …
          - name: Refine the thesis
            detail: Says what the generalization must now include.
            starter: So the problem is not only …, but also …
        breakingMistake: Switching to a new case, which leaves both of them half shown.
      - role: Is it typical?
        term: Counterargument
        job: turn
        weight: 2
        purpose: Faces the doubt that one case may be a rare accident.
        moves:
          - name: State the objection
            term: topic sentence
            detail: Names a feature of the case that others may not share.
            starter: It may seem that this case is unusual, because …
          - name: Answer the objection
            detail: Points briefly to other cases, or to a source, with the features that matter.
            starter: However, I found the same thing in …
        breakingMistake: Calling the case typical without giving any reason to think so.
      - role: Back to the pattern
        term: Conclusion
        job: close
        weight: 2
        purpose: Widens from the one case to the others that it stands for.
        moves:
          - name: Skip ahead
            detail: Says in a sentence how things stand there now.
            starter: Today, … is still …
          - name: Refine the thesis
            detail: Restates the generalization with what the close look added.
            starter: For others in the same position, … means …
        breakingMistake: Ending inside the case, so the reader never returns to the general point.
