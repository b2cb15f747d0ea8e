breaksWhen: An example is only another generalization.
arrangements:
  - id: growing-examples
    name: Growing examples
    chooseWhen: Your reader doubts that the thing happens often, or has never noticed it at all.
    rows:
      - role: Generalization
        job: claim
        weight: 2
        purpose: States the pattern that every example will have to show.
        moves:
          - name: Say how you noticed
            detail: Gives the experience that put you in a position to see the pattern.
          - name: State the pattern
            detail: Says in one sentence what keeps happening, and to whom.
        breakingMistake: Announcing a subject without a pattern, so the examples have nothing to be examples of.
      - role: Quick examples
        job: support
        weight: 2
        purpose: Shows that the thing is common, with several cases of a sentence each.
        moves:
          - name: Mark out one setting
            detail: Names the place or situation that this group of cases comes from.
          - name: Give cases in a row
            detail: Names three or four, each with a detail that someone could go and check.
          - name: Tie them back
            detail: Says what the cases share, in the words of the generalization.
        breakingMistake: Restating the generalization in other words where the cases should be.
      - role: Example from elsewhere
        job: support
        weight: 3
        repeats: Once for each new setting or group of people.
        purpose: Shows that the pattern reaches beyond the first setting.
        moves:
          - name: Change the setting
            detail: Moves to a different place and a different kind of person.
          - name: Show one case
            detail: Tells in a few sentences who met the thing and what happened.
          - name: Name what carries over
            detail: Points to what stayed the same when everything else changed.
        breakingMistake: Giving one more case of the same sort, so the essay gets longer and covers no more ground.
      - role: Extended example
        job: support
        weight: 5
        purpose: Stays with the most telling case until the reader sees why the pattern matters.
        moves:
          - name: Introduce the case
            detail: Names the person, the place and what they needed.
          - name: Follow it through
            detail: Shows what happened in order, keeping only what bears on the pattern.
          - name: Show the cost
            detail: Says what was lost or gained as a result.
          - name: Draw out what is new
            detail: States what this case reveals that the shorter ones could not.
        breakingMistake: Letting the story wander into events that no longer show the pattern.
      - role: Pattern and limit
        job: close
        weight: 3
        purpose: Says how much the examples show when they are taken together.
        moves:
          - name: Mark the limit
            detail: Says what these cases cannot prove, or where the pattern stops.
          - name: Sharpen the pattern
            detail: Restates the generalization with something that the examples taught.
          - name: Point to the next case
            detail: Shows how to recognize the pattern somewhere the essay has not been.
        breakingMistake: Leaping from a handful of cases to a claim about all cases.
  - id: sustained-example
    name: One sustained example
    chooseWhen: Your reader accepts that the thing happens but cannot picture how, and you know one case very well.
    rows:
      - role: Generalization
        job: claim
        weight: 2
        purpose: States the pattern and promises one close look at it.
        moves:
          - name: State the pattern
            detail: Says in one sentence what keeps happening, and to whom.
          - name: Name the one case
            detail: Tells the reader which case will stand for the rest.
        breakingMistake: Making a claim with more parts than one case can show.
      - role: The case introduced
        job: context
        weight: 2
        purpose: Gives just enough background to follow the case.
        moves:
          - name: Place the case
            detail: Says who, where and when.
          - name: Say how you know it
            detail: Tells whether you lived it, watched it or read about it.
        breakingMistake: Telling the case’s whole history before any of it touches the pattern.
      - role: First side of the case
        job: support
        weight: 4
        purpose: Shows the most visible part of the pattern in action.
        moves:
          - name: Show one moment
            detail: Gives an incident from the case in close detail.
          - name: Tie it back
            detail: Names the part of the generalization that the incident shows.
        breakingMistake: Telling events without stopping to connect them, so the essay turns into a story.
      - role: A deeper side
        job: support
        weight: 4
        repeats: Once for each further part of the pattern.
        purpose: Finds something in the same case that a quick example would miss.
        moves:
          - name: Stay with the case
            detail: Turns to a later moment, or to another person in the same situation.
          - name: Show the hidden part
            detail: Gives a cost or a habit that appears only over time.
          - name: Add to the pattern
            detail: Says what the generalization must now include.
        breakingMistake: Switching to a new case, which leaves both of them half shown.
      - role: Is it typical?
        job: turn
        weight: 2
        purpose: Faces the doubt that one case may be a rare accident.
        moves:
          - name: Admit what is unusual
            detail: Names a feature of the case that others may not share.
          - name: Show what is common
            detail: Points briefly to other cases, or to a source, with the features that matter.
        breakingMistake: Calling the case typical without giving any reason to think so.
      - role: Back to the pattern
        job: close
        weight: 2
        purpose: Widens from the one case to the others that it stands for.
        moves:
          - name: Leave the case
            detail: Says in a sentence how things stand there now.
          - name: Widen the view
            detail: Restates the generalization with what the close look added.
        breakingMistake: Ending inside the case, so the reader never returns to the general point.
