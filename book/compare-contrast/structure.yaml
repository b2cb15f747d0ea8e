breaksWhen: Each subject is measured by different criteria.
subjects: [Online course, Classroom course]
arrangements:
  - id: point-by-point
    name: Point by point
    chooseWhen: The details matter, and the reader needs to see each pair of them side by side.
    rows:
      - role: Pairing and thesis
        job: claim
        weight: 2
        covers: [0, 1]
        purpose: Brings two subjects together and says what comparing them will show.
        moves:
          - name: Name the pair
            detail: Introduces both subjects and the occasion for comparing them.
          - name: Give the usual view
            detail: Says how people expect the two to differ.
          - name: State the thesis
            detail: Says which difference or likeness matters most.
        breakingMistake: Promising only “similarities and differences,” which any two things have.
      - role: Common ground
        job: context
        weight: 2
        covers: [0, 1]
        purpose: Shows that the two are alike enough for their differences to mean something.
        moves:
          - name: Show what they share
            detail: Lists the likenesses that make this a fair match.
          - name: Name the criteria
            detail: Gives the questions that will be put to both, in the order they will come.
        breakingMistake: Listing likenesses so obvious that they do nothing to make the match fair.
      - role: First criterion
        job: support
        weight: 3
        covers: [0, 1]
        purpose: Measures both subjects on the point that readers think of first.
        moves:
          - name: Set the measure
            detail: Opens on one question that applies to both subjects.
          - name: Measure the first
            detail: Answers it for the first subject with a particular detail.
          - name: Measure the second
            detail: Answers the same question for the second, with a matching detail.
          - name: Read the gap
            detail: Says what the two answers show when they are put together.
        breakingMistake: Changing the question halfway, so each subject is measured by something different.
      - role: Second criterion
        job: support
        weight: 3
        covers: [0, 1]
        repeats: Once for each further criterion, with the subjects in the same order.
        purpose: Measures both again, on a point that the first one left open.
        moves:
          - name: Link to a new measure
            detail: Moves from the last finding to the next question.
          - name: Measure the first
            detail: Takes the same subject first, as before.
          - name: Measure the second
            detail: Gives the other subject equally close attention.
          - name: Read the gap
            detail: Says what this finding adds to the last.
        breakingMistake: Describing one subject fully and dismissing the other in a phrase.
      - role: Deciding criterion
        job: support
        weight: 4
        covers: [0, 1]
        purpose: Measures both on the point that the thesis depends on.
        moves:
          - name: Say why it decides
            detail: Names the last question and says why it outweighs the others.
          - name: Measure the first
            detail: Follows one telling moment with the first subject.
          - name: Measure the second
            detail: Follows the matching moment with the second.
          - name: Read the gap
            detail: Names the difference that accounts for both moments.
        breakingMistake: Tacking on the main point as one more item, no weightier than the rest.
      - role: Discovery
        job: close
        weight: 3
        covers: [0, 1]
        purpose: Says what the pair reveals that neither subject would show alone.
        moves:
          - name: Add up the gaps
            detail: Names the one pattern behind the separate findings.
          - name: Put it to use
            detail: Says who should choose which, or what one could learn from the other.
        breakingMistake: Ending on “each has pros and cons,” which leaves the findings unconnected.
  - id: block
    name: Block
    chooseWhen: The essay is short, or each subject makes sense only when it is seen whole.
    rows:
      - role: Pairing and thesis
        job: claim
        weight: 2
        covers: [0, 1]
        purpose: Names both subjects and the point, before they go their separate ways.
        moves:
          - name: Name the pair
            detail: Introduces both subjects and the occasion for comparing them.
          - name: State the thesis
            detail: Says what the reader should watch for in each.
        breakingMistake: Introducing only the first subject, so the second arrives as a change of topic.
      - role: Common ground
        job: context
        weight: 1
        covers: [0, 1]
        purpose: Gives the reader the frame that both blocks will fill.
        moves:
          - name: Show what they share
            detail: States the likenesses once, so neither block has to repeat them.
          - name: Name the criteria
            detail: Lists two or three questions, few enough to remember.
        breakingMistake: Setting more criteria than a reader can carry from one block to the next.
      - role: First subject, whole
        job: support
        weight: 4
        covers: [0]
        repeats: A long block can run to several paragraphs, one for each criterion.
        purpose: Takes the more familiar subject through every criterion.
        moves:
          - name: Give its character
            detail: Says in one sentence what this subject is like overall.
          - name: Take each criterion
            detail: Answers the questions in the promised order, with a detail for each.
          - name: Leave a marker
            detail: Ends on the image or fact that the second block will answer.
        breakingMistake: Including everything you know, so the block holds points that will have no partner.
      - role: Second subject, whole
        job: support
        weight: 5
        covers: [1]
        repeats: As many paragraphs as the first block has, in the same order.
        purpose: Takes the other subject through the same criteria, looking back as it goes.
        moves:
          - name: Turn to the second
            detail: Names the second subject and how it stands to the first.
          - name: Keep the same order
            detail: Answers the same questions, using the same key words.
          - name: Point back
            detail: Recalls the first subject’s matching detail at each step.
        breakingMistake: Never mentioning the first subject, so the essay falls into two separate reports.
      - role: Discovery
        job: close
        weight: 3
        covers: [0, 1]
        purpose: Puts the subjects back together and says what the pair reveals.
        moves:
          - name: Set them side by side
            detail: Brings the most telling detail from each block into one sentence.
          - name: Say what it shows
            detail: Names the pattern and what a reader can do with it.
        breakingMistake: Summarizing each block in turn and leaving the reader to do the comparing.
