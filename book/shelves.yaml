- id: start
  title: Start Here
  shortTitle: Start
  chapters: [what-an-essay-does, paragraphs-and-moves, choosing-a-shape]
- id: kinds
  title: The Nine Kinds
  shortTitle: Kinds
  chapters:
    - argumentative
    - compare-contrast
    - cause-effect
    - definition
    - descriptive
    - illustration
    - narrative
    - process
    - classification-division
- id: craft
  title: The Craft Underneath
  shortTitle: Craft
  chapters:
    - finding-ideas
    - thesis
    - order
    - paragraphs
    - evidence
    - reasoning
    - sources
    - introductions
    - conclusions
    - flow
    - sentences
    - words
    - revising
    - proofreading
- id: placement
  title: The Placement Essay
  shortTitle: Placement
  chapters:
    - placement-purpose
    - placement-readers
    - placement-question
    - placement-plan
    - placement-walkthrough
