breaksWhen: Each subject is measured by different criteria.
subjects: [Online course, Classroom course]
arrangements:
  - id: point-by-point
    name: Point by point
    chooseWhen: The details matter, and the reader needs to see each pair of them side by side.
    rows:
      - role: Pairing and thesis
        term: Introduction
        job: claim
        weight: 2
        covers: [0, 1]
        purpose: Brings two subjects together and says what comparing them will show.
        moves:
          - name: Introduce the topic
            detail: Introduces both subjects and the occasion for comparing them.
            starter: I began to compare … and … when …
          - name: Give the usual view
            detail: Says how people expect the two to differ.
            starter: Most people expect … to be more … than …
          - name: State the thesis
            term: thesis statement
            detail: Says which difference or likeness matters most.
            starter: Both … and … promise …, but only …
        breakingMistake: Promising only “similarities and differences,” which any two things have.
      - role: Common ground
        term: Basis of comparison
        job: context
        weight: 2
        covers: [0, 1]
        purpose: Shows that the two are alike enough for their differences to mean something.
        moves:
          - name: Show what they share
            term: topic sentence
            detail: Lists the likenesses that make this a fair match.
            starter: It is fair to compare them, because both …
          - name: Preview the order
            detail: Names the criteria, the questions that will be put to both, in the order they will come.
            starter: I will compare them on …, … and …
        breakingMistake: Listing likenesses so obvious that they do nothing to make the match fair.
      - role: First criterion
        term: Body paragraph
        job: support
        weight: 3
        covers: [0, 1]
        purpose: Measures both subjects on the point that readers think of first.
        moves:
          - name: Name the criterion
            term: topic sentence
            detail: Opens on one question that applies to both subjects.
            starter: The first thing to ask about each is …
          - name: Measure the first
            detail: Answers it for the first subject with a particular detail.
            starter: In the case of …, I found that …
          - name: Measure the second
            detail: Answers the same question for the second, with a matching detail.
            starter: By contrast, in the case of …, …
          - name: Read the gap
            detail: Says what the two answers show when they are put together.
            starter: So … is more …, while … is more …
        breakingMistake: Changing the question halfway, so each subject is measured by something different.
      - role: Second criterion
        term: Body paragraph
        job: support
        weight: 3
        covers: [0, 1]
        repeats: Once for each further criterion, with the subjects in the same order.
        purpose: Measures both again, on a point that the first one left open.
        moves:
          - name: Name the criterion
            term: topic sentence
            detail: Moves from the last finding to the next question for both.
            starter: The next question is how well each one …
          - name: Measure the first
            detail: Takes the same subject first, as before.
            starter: On this point, … is good at …
          - name: Measure the second
            detail: Gives the other subject equally close attention.
            starter: In the same situation, the other one …
          - name: Read the gap
            detail: Says what this finding adds to the last.
            starter: This time, the comparison shows that …
        breakingMistake: Describing one subject fully and dismissing the other in a phrase.
      - role: Deciding criterion
        term: Body paragraph
        job: support
        weight: 4
        covers: [0, 1]
        purpose: Measures both on the point that the thesis depends on.
        moves:
          - name: Name the criterion
            term: topic sentence
            detail: Names the last question and says why it outweighs the others.
            starter: What matters most is …, because …
          - name: Measure the first
            detail: Follows one telling moment with the first subject.
            starter: With …, the test came when …
          - name: Measure the second
            detail: Follows the matching moment with the second.
            starter: When the same thing happened with …, …
          - name: Read the gap
            detail: Names the difference that accounts for both moments.
            starter: The two turned out differently because …
        breakingMistake: Tacking on the main point as one more item, no weightier than the rest.
      - role: Discovery
        term: Conclusion
        job: close
        weight: 3
        covers: [0, 1]
        purpose: Says what the pair reveals that neither subject would show alone.
        moves:
          - name: Add it up
            detail: Names the one pattern behind the separate findings.
            starter: 'All of these differences come from one thing: …'
          - name: Put it to use
            detail: Says who should choose which, or what one could learn from the other.
            starter: Someone who needs … should choose …
        breakingMistake: Ending on “each has pros and cons,” which leaves the findings unconnected.
  - id: block
    name: Block
    chooseWhen: The essay is short, or each subject makes sense only when it is seen whole.
    rows:
      - role: Pairing and thesis
        term: Introduction
        job: claim
        weight: 2
        covers: [0, 1]
        purpose: Names both subjects and the point, before they go their separate ways.
        moves:
          - name: Introduce the topic
            detail: Introduces both subjects and the occasion for comparing them.
            starter: I have spent time with both … and …
          - name: State the thesis
            term: thesis statement
            detail: Says what the reader should watch for in each.
            starter: Although … is more …, only …
        breakingMistake: Introducing only the first subject, so the second arrives as a change of topic.
      - role: Common ground
        term: Basis of comparison
        job: context
        weight: 1
        covers: [0, 1]
        purpose: Gives the reader the frame that both blocks will fill.
        moves:
          - name: Show what they share
            detail: States the likenesses once, so neither block has to repeat them.
            starter: The two have the same … and the same …
          - name: Preview the order
            detail: Names two or three criteria, few enough to remember.
            starter: They differ in …, … and …
        breakingMistake: Setting more criteria than a reader can remember from one block to the next.
      - role: First subject, whole
        term: Body paragraph
        job: support
        weight: 4
        covers: [0]
        repeats: A long block can run to several paragraphs, one for each criterion.
        purpose: Takes the more familiar subject through every criterion.
        moves:
          - name: Give its character
            term: topic sentence
            detail: Says in one sentence what this subject is like overall.
            starter: On the whole, … is …
          - name: Take each criterion
            detail: Answers the questions in the promised order, with a detail for each.
            starter: When it comes to …, it … As for …, it …
          - name: Plant a detail
            detail: Ends on the image or fact that the second block will answer.
            starter: What I remember best about it is …
        breakingMistake: Including everything you know, so the block holds points that will have no partner.
      - role: Second subject, whole
        term: Body paragraph
        job: support
        weight: 5
        covers: [1]
        repeats: As many paragraphs as the first block has, in the same order.
        purpose: Takes the other subject through the same criteria, looking back as it goes.
        moves:
          - name: Give its character
            term: topic sentence
            detail: Turns to the second subject and says how it stands to the first.
            starter: Unlike …, … is …
          - name: Take each criterion
            detail: Answers the same questions in the same order, using the same key words.
            starter: When it comes to …, this one …
          - name: Recall the first
            detail: Brings back the first subject’s matching details, so that the reader sees each pair.
            starter: While the first one only …, this one …
        breakingMistake: Never mentioning the first subject, so the essay falls into two separate reports.
      - role: Discovery
        term: Conclusion
        job: close
        weight: 3
        covers: [0, 1]
        purpose: Puts the subjects back together and says what the pair reveals.
        moves:
          - name: Add it up
            detail: Sets the most telling detail from each block side by side, and names the pattern.
            starter: Side by side, … and … show that …
          - name: Put it to use
            detail: Says what a reader can do with that pattern.
            starter: Anyone who chooses … should also …
        breakingMistake: Summarizing each block in turn and leaving the reader to do the comparing.
