# A word with several senses has an entry for each, told apart by a note in parentheses.
- term: academic integrity
  also: [academic honesty, honor code, cheating]
  everywhere: true
  meaning: A college’s rules about honest work, including what help you may use.
  example: Asking before you have a paragraph translated.
  chapter: revising
  section: Ask what help is allowed
- term: accommodations
  also: [disability services, extra time, dyslexia, ADHD]
  meaning: Adjustments to a test for a disability or health condition.
  example: Extra time or a screen reader.
  chapter: placement-purpose
  section: Your college’s rules are the ones that count
- term: active voice
  everywhere: true
  meaning: The form of a sentence in which the subject does the action.
  example: The city inspected the cables.
  chapter: sentences
  section: Give the action to someone
- term: ad hominem
  also: [personal attack]
  everywhere: true
  meaning: The fallacy of attacking a person and leaving the argument unanswered.
  example: The baker opposes the plan, but he’s just greedy.
  chapter: reasoning
  section: Know the common fallacies by name
- term: adjective
  also: [adj]
  everywhere: true
  meaning: A word that describes a noun and usually goes in front of it.
  example: “Broken” in “the broken elevator.”
  chapter: sentences
  section: Put a modifier beside what it describes
- term: adverb
  also: [adv]
  everywhere: true
  meaning: A word that tells how, when, where or how often.
  example: “Often” in “She often calls him.”
  chapter: sentences
  section: Put a modifier beside what it describes
- term: AI tool
  also: [generative AI, chatbot, ChatGPT, artificial intelligence]
  meaning: Software that writes or rewrites text, which each course allows, limits or forbids.
  example: “May I use an AI tool to correct my grammar, and how should I acknowledge it?”
  chapter: revising
  section: Ask what help is allowed
- term: analyze
  also: [analytical essay]
  meaning: To pick out the parts of something and show how they produce an effect or a meaning.
  example: “Pay us next time” treats a stranger as someone who will come back.
  chapter: choosing-a-shape
  section: “Analyze” asks how the parts work
- term: anecdote
  also: [personal example]
  everywhere: true
  meaning: A short account of something that happened to someone.
  example: Last Thursday I missed the bus and paid $24 for a taxi.
  chapter: evidence
  section: Each kind of evidence has a limited reach
- term: annotate
  also: [annotation, active reading]
  meaning: To write your questions and reactions in the margins of a reading.
  example: 'Beside a claim about fair schedules: “Not at my store.”'
  chapter: finding-ideas
  section: Gather before you judge
- term: annotated bibliography
  meaning: A list of sources with a short summary and judgment after each entry.
  example: 'After Okonjo’s entry: “Shows that walkers seek shade. Careful, but covers only one city.”'
  chapter: sources
  section: Cite in MLA style
- term: antecedent
  also: [pronoun agreement, pronoun-antecedent agreement, p-a agr]
  everywhere: true
  meaning: The noun that a pronoun stands for and should match.
  example: “The cooks” in “The cooks lost their keys.”
  chapter: proofreading
  section: Match the verb to its real subject
- term: APA style
  also: [APA, APA 7, American Psychological Association]
  everywhere: true
  meaning: The rules for citing sources in the social sciences and nursing, by author and year.
  example: (Okonjo, 2022, p. 12)
  chapter: sources
  section: Cite in APA style
- term: apostrophe
  also: [apos, poss, possessive]
  meaning: The mark that shows ownership or letters left out.
  example: The student’s desk, the students’ desks; “it’s” for “it is.”
  chapter: proofreading
  section: Check the marks that change meaning
- term: argumentative essay
  also: [persuasive essay, argument essay, position paper, convince, debate, take a side]
  meaning: An essay that makes a claim, gives a doubter reasons and answers the other side.
  example: The library should open on Sundays.
  chapter: argumentative
- term: article
  also: [art, definite article, indefinite article]
  meaning: One of the words “a,” “an” and “the,” which show whether the reader knows which one you mean.
  example: I bought a bike. The bike got wet.
  chapter: words
  section: Use “the” when the reader knows which one
- term: assumption
  also: [unstated premise]
  meaning: A belief that an argument needs and often leaves unsaid.
  example: A public service should be usable by everyone who pays for it.
  chapter: argumentative
  section: Every reason stands on an assumption
- term: audience
  also: [intended reader, aud]
  meaning: The people you are writing for.
  example: Council members who have seen the passenger counts but have never ridden the late bus.
  chapter: what-an-essay-does
  section: Your reader was not there
- term: awkward
  also: [awk, clumsy, rephrase]
  meaning: Hard to read on the first try, often because the actor or the action is hidden.
  example: “The making of an inspection was done” for “The city inspected.”
  chapter: sentences
  section: Give the action to someone
- term: background
  also: [context, background paragraph]
  meaning: The information that a reader needs before the essay’s main work can start.
  example: My shifts change weekly, and I have no say in them.
  chapter: order
  section: Give the most room to what matters most
- term: backing
  meaning: In the Toulmin model, the support given for a warrant that readers may doubt.
  example: The town’s own street plan puts walkers first.
  chapter: reasoning
  section: Back up the step itself
- term: bandwagon appeal
  also: [ad populum, appeal to popularity]
  meaning: The fallacy of treating popularity as proof.
  example: Every other town is closing a street, so we should too.
  chapter: reasoning
  section: Know the common fallacies by name
- term: basis of comparison
  meaning: What two subjects have in common, which makes it fair to ask them the same questions.
  example: Both courses teach the same material for the same credit.
  chapter: compare-contrast
- term: block
  also: [block method, subject-by-subject]
  meaning: An order of comparison that takes one subject through all the criteria, and then the other.
  example: All about the online course, then all about the classroom course.
  chapter: compare-contrast
  section: One grid gives you two orders
- term: block quotation
  also: [block quote, long quotation]
  everywhere: true
  meaning: A long quotation, indented half an inch and given without quotation marks.
  example: A passage of five lines or more in an MLA paper, or of forty words or more in an APA paper.
  chapter: evidence
  section: Fit a quotation into your own sentence
- term: body paragraph
  also: [supporting paragraph]
  everywhere: true
  meaning: A paragraph between the introduction and the conclusion that develops the essay’s point.
  example: The paragraph showing that students have nothing to eat during the break.
  chapter: paragraphs-and-moves
  section: Five paragraphs are scaffolding
- term: borderline case
  meaning: An example that has one of a definition’s traits only partly.
  example: A bar stool with a back two inches high.
  chapter: definition
  section: The edge is where a meaning is tested
- term: brainstorming
  also: [listing, come up with ideas]
  meaning: Listing ideas quickly, without judging them.
  example: Sore feet, the man with the coupons, same four of us every Saturday.
  chapter: finding-ideas
  section: Gather before you judge
- term: branching path
  meaning: A process whose next step depends on what the reader finds.
  example: If the hole is small, patch it; if the valve is torn, replace the tube.
  chapter: process
  section: Longer processes, circles and forks
- term: by history
  also: [etymology]
  meaning: A way to define that follows a word’s changes of meaning.
  example: “Friend” before and after social media.
  chapter: definition
  section: Defining by negation
- term: by negation
  also: [definition by negation]
  meaning: A way to define that says first what a thing is not.
  example: Forgiveness is not forgetting.
  chapter: definition
  section: Defining by negation
- term: capitalization
  also: [cap, caps, lc, capital letters]
  meaning: The use of capitals for a sentence’s first word, for “I” and for names.
  example: On Monday, the chef and I spoke Spanish.
  chapter: proofreading
  section: Give punctuation a reading of its own
- term: caret
  also: [^, insertion mark, missing word]
  meaning: The small pointed mark that shows where an added word goes.
  example: A caret between “waited” and “sheets,” with “for” written above it.
  chapter: placement-walkthrough
  section: Her last repairs are small
- term: causal chain
  also: [domino effect]
  everywhere: true
  meaning: An order in which each effect becomes the cause of the next.
  example: The flood brings mold, the mold drives out families, and the shop loses its customers.
  chapter: cause-effect
  section: The direction of the question decides the order
- term: cause
  also: [causal analysis, why something happened]
  meaning: Something that helps to produce a result.
  example: The paving of a marsh, in an essay on why a street floods.
  chapter: cause-effect
- term: chronological order
  also: [time order]
  everywhere: true
  meaning: An order that follows time.
  example: The alarm, the drive, the shift.
  chapter: order
  section: Answer the question the reader has now
- term: circular reasoning
  also: [begging the question, circular argument]
  meaning: Giving the claim again, in different words, as its own reason.
  example: Cars don’t belong here, because this street is for walking.
  chapter: reasoning
  section: Give the claim something else to stand on
- term: citation
  also: [cite, cit, documentation, give credit, referencing]
  everywhere: true
  meaning: A short note that credits a source and lets the reader find the passage.
  example: People go out of their way for shade (Okonjo 12).
  chapter: sources
  section: Show where each voice begins and ends
- term: claim
  also: [assertion, position, stance]
  meaning: A statement that a sensible person might doubt until you support it.
  example: Stores should post schedules earlier.
  chapter: thesis
  section: Join a claim to its reason
- term: classical order
  also: [classical argument, Aristotelian argument]
  meaning: 'An argument for the undecided: claim, background, reasons, counterargument, rebuttal and conclusion.'
  example: A case for Sunday hours, addressed to the whole town.
  chapter: argumentative
  section: A wary reader needs agreement first
- term: classification essay
  also: [categorize]
  meaning: An essay that sorts many people, things or ideas into groups by one question.
  example: The types of customers in a checkout line.
  chapter: classification-division
- term: clause
  everywhere: true
  meaning: A group of words with its own subject and verb.
  example: “Although the bus is slow, it is cheap” has two.
  chapter: sentences
  section: Put the point in the independent clause
- term: clear case
  meaning: An example that has every trait in a definition.
  example: A backless, armless seat at a counter is plainly a stool.
  chapter: definition
  section: The edge is where a meaning is tested
- term: cliché
  also: [trite, overused phrase]
  everywhere: true
  meaning: A phrase so familiar that nobody pictures it.
  example: The rent costs an arm and a leg.
  chapter: words
  section: Cut the words that do no work
- term: climax
  also: [turning point]
  everywhere: true
  meaning: The moment of greatest pressure in a story, when someone chooses or something gives way.
  example: Her father notices the gap, and she tells him the rest.
  chapter: narrative
  section: A story needs pressure
- term: clustering
  also: [mind map, idea map, webbing]
  meaning: Putting a subject in the middle of a page and drawing lines out to whatever it suggests.
  example: “Work” leads to “schedule,” which leads to “Saturdays.”
  chapter: finding-ideas
  section: Gather before you judge
- term: colon
  meaning: The mark that follows a complete sentence and delivers what it promised.
  example: 'We lost one thing: the fish.'
  chapter: proofreading
  section: Give punctuation a reading of its own
- term: comma splice
  also: [CS, spliced sentence, comma fault]
  everywhere: true
  meaning: Two independent clauses joined with only a comma.
  example: The cook left a note, nobody read it.
  chapter: proofreading
  section: Show where each sentence ends
- term: common knowledge
  meaning: A widely known and undisputed fact, which needs no citation.
  example: Trees give shade.
  chapter: sources
  section: Show where each voice begins and ends
- term: compare and contrast
  also: [comparison essay, how things are alike]
  meaning: A kind of essay that holds two things to the same tests to find their likenesses and differences.
  example: An online course and a classroom course.
  chapter: compare-contrast
- term: complex sentence
  meaning: A sentence with one independent clause and at least one dependent clause.
  example: Because he walks with a cane, we carried up his groceries.
  chapter: sentences
  section: Let length follow meaning
- term: complication
  also: [inciting incident]
  meaning: The event that starts a story’s pressure.
  example: The doctor has bad news, and the daughter must translate it.
  chapter: narrative
  section: A story needs pressure
- term: compound sentence
  meaning: A sentence with two or more independent clauses and no dependent clause.
  example: The elevator stopped, and the crew never came.
  chapter: sentences
  section: Let length follow meaning
- term: concession
  also: [conceding, concede]
  everywhere: true
  meaning: An admission that an opposing point is correct.
  example: Shops do need deliveries, so delivery trucks should still be allowed.
  chapter: reasoning
  section: Give up what you cannot defend
- term: conclusion
  also: [concl, ending, closing paragraph, concluding paragraph, last paragraph, final paragraph, wrap up, finish an essay]
  meaning: The last part of an essay, which says what its findings add up to.
  example: The city can put the bench back before her next appointment.
  chapter: conclusions
- term: connotation
  also: [loaded word]
  everywhere: true
  meaning: The feeling of approval or blame that a word carries.
  example: “Thrifty” admires, and “stingy” blames.
  chapter: words
  section: Similar words lean different ways
- term: contraction
  meaning: Two words shortened into one with an apostrophe, which some instructors find too informal.
  example: “Don’t” for “do not.”
  chapter: words
  section: Fit the voice to the reader
- term: contributing condition
  also: [contributing cause, contributory cause]
  meaning: Something already in place that makes a result likelier or worse.
  example: Drains that are too small for a storm.
  chapter: cause-effect
  section: Causes lie at different depths
- term: coordinating conjunction
  also: [FANBOYS]
  everywhere: true
  meaning: 'One of seven words that can join independent clauses after a comma: for, and, nor, but, or, yet, so.'
  example: The cook left a note, but nobody read it.
  chapter: proofreading
  section: Show where each sentence ends
- term: coordination
  also: [coord]
  meaning: Joining two ideas as equals, with a word such as “and” or “but.”
  example: The bus is slow, but it is cheap.
  chapter: sentences
  section: Put the point in the independent clause
- term: corequisite
  also: [coreq, support class]
  everywhere: true
  meaning: A support class taken in the same term as the course that it helps with.
  example: First-year writing, plus extra hours each week with a teacher.
  chapter: placement-purpose
  section: Placement finds a starting point
- term: correlated
  also: [correlation]
  meaning: Rising and falling together, which does not show that one thing causes the other.
  example: Umbrellas and puddles appear together, and rain causes both.
  chapter: cause-effect
  section: Together does not mean because
- term: count noun
  also: [countable noun]
  meaning: A noun for something that can be counted, and so has a plural.
  example: A roof, two roofs.
  chapter: words
  section: Use “the” when the reader knows which one
- term: counterargument
  also: [objection, counterclaim, opposing view, naysayer, other side, opposite opinion]
  everywhere: true
  meaning: A reason to reject your claim, stated as its holder would put it.
  example: Opening on Sundays would cost money that the town does not have.
  chapter: argumentative
  section: Answer the person who is really there
- term: credible source
  also: [reliable source, evaluating sources, CRAAP test, trustworthy, trust a website, fake news, biased source, fact-check]
  meaning: A source whose author, method, date and motives give you reason to trust it.
  example: A study that names its author and says how she counted.
  chapter: sources
  section: Follow the claim back
- term: criterion
  also: [criteria, point of comparison]
  everywhere: true
  meaning: A question that you put to both subjects of a comparison.
  example: How soon do you get help when you are stuck?
  chapter: compare-contrast
- term: cycle
  meaning: A process that ends where it began.
  example: Water evaporates, falls as rain and evaporates again.
  chapter: process
  section: Longer processes, circles and forks
- term: dangling modifier
  also: [dm, dangling participle, dangler]
  everywhere: true
  meaning: A describing phrase whose person or thing is missing from the sentence.
  example: Carrying six bags, the stairs seemed endless.
  chapter: sentences
  section: Put a modifier beside what it describes
- term: definition essay
  also: [extended definition, what a word means]
  meaning: An essay that proposes a meaning for a disputed word and tests it on cases.
  example: An essay on what counts as forgiveness.
  chapter: definition
- term: denotation
  also: [literal meaning]
  meaning: What a word plainly names, apart from any feeling that it carries.
  example: “Thrifty” and “stingy” both name a person who spends little.
  chapter: words
  section: Similar words lean different ways
- term: dependent clause
  also: [subordinate clause]
  everywhere: true
  meaning: A clause that cannot stand alone, often beginning with “although,” “because” or “when.”
  example: “Although the bus is cheap” in “Although the bus is cheap, it is slow.”
  chapter: sentences
  section: Put the point in the independent clause
- term: descriptive essay
  also: [description, describe a place, describe a person]
  meaning: An essay that shows a place, person or thing through details chosen to leave one impression.
  example: A bakery before dawn.
  chapter: descriptive
- term: develop
  also: [dev, elaborate, expand, be specific, PEEL, MEAL plan, too vague, too general, too short, make it longer, add detail, need more words]
  meaning: To take the reader close enough to see a point happen, and then say what it shows.
  example: From “offices close early” to the form that rode in a van for nine days.
  chapter: paragraphs
  section: Go down to the detail and come back
- term: development
  also: [elaboration, underdeveloped]
  meaning: A rubric’s word for staying with one idea until it has been shown and explained.
  example: One reason, the morning that proved it, and what that morning shows.
  chapter: placement-readers
  section: One developed reason does more than five mentions
- term: dialogue
  meaning: The words that people say in a story, rebuilt as faithfully as memory allows.
  example: “She gave you this much,” he said.
  chapter: narrative
  section: Importance sets the pace
- term: difference
  also: [distinguishing features, differentia]
  meaning: What separates a defined thing from everything else in its group.
  example: “With no back or arms” in the definition of a stool.
  chapter: definition
  section: Name the group, then the difference
- term: directions
  also: [how-to essay, directional process, instructions]
  meaning: A process essay written so that the reader can do something.
  example: Find the hole, seal it and put the tire back.
  chapter: process
- term: dispute
  meaning: A hook that reports a disagreement that the essay will join.
  example: Parents blame the mayor, and the mayor blames teenagers.
  chapter: introductions
  section: Choose a hook that leads to the thesis
- term: division essay
  also: [division and analysis]
  meaning: An essay that takes a single thing apart and shows how its parts work together.
  example: The parts of one grocery store.
  chapter: classification-division
- term: DOI
  also: [digital object identifier]
  meaning: A permanent link that identifies an article and goes at the end of its entry.
  example: An address that begins with “https://doi.org/” on an article’s first page.
  chapter: sources
  section: Cite in MLA style
- term: dominant impression
  also: [main impression, mood]
  everywhere: true
  meaning: The quality that you most want the reader of a description to feel and remember.
  example: The calm of a bakery before it opens.
  chapter: descriptive
- term: dropped quotation
  also: [DQ, floating quotation, unintegrated quotation, quote sandwich, integrating quotes, dropped quote]
  meaning: A quotation set down alone, with no words of yours to introduce it.
  example: Nobody leaves early. “Remain until the kitchen is clean.”
  chapter: evidence
  section: Fit a quotation into your own sentence
- term: editing
  also: [line editing]
  meaning: Improving the sentences and words of a draft whose ideas are settled.
  example: “Felt bad” becomes “felt watched.”
  chapter: revising
- term: effect
  also: [consequence, impact]
  meaning: A result that a cause helps to produce.
  example: Flooded basements, after a marsh is paved.
  chapter: cause-effect
- term: ellipsis
  also: [ellipses]
  meaning: Three spaced periods that show where you cut words from a quotation.
  example: “The last bus . . . leaves at 10:40,” with “from downtown” cut.
  chapter: evidence
  section: Fit a quotation into your own sentence
- term: equal examples
  meaning: An order of illustration that gives each case a paragraph of its own.
  example: Three inventions that began as mistakes.
  chapter: illustration
  section: One sustained example goes deeper
- term: essay
  meaning: A short piece of writing that makes one point and helps a reader see why it holds.
  example: Four pages showing a town council why the late bus matters.
  chapter: what-an-essay-does
- term: et al.
  meaning: “And others,” used after the first author’s name when a work has three or more.
  example: (Brandvold et al. 47)
  chapter: sources
  section: Cite in MLA style
- term: ethos
  also: [character, writer’s credibility]
  meaning: The reader’s sense that the writer is informed and fair.
  example: I drive downtown myself and would lose my parking place.
  chapter: reasoning
  section: Earn trust, and let the reader care
- term: evidence
  also: [support, proof, facts, prove a point]
  meaning: Anything that a reader can examine in deciding whether to believe you.
  example: A taxi receipt, a bus timetable or a line from a book.
  chapter: evidence
- term: example
  also: [instance]
  meaning: A single case that shows a generalization at work.
  example: A web form rejects a two-letter last name.
  chapter: illustration
- term: explanation (of a process)
  also: [informational process]
  meaning: A process essay written so that the reader can understand how something happens.
  example: How a crack becomes a pothole.
  chapter: process
- term: explanation (of evidence)
  also: [analysis, commentary]
  meaning: The sentences that tell a reader how your evidence supports your claim.
  example: The shift ends after the last bus, so I had to pay to get home.
  chapter: evidence
  section: Say how the detail proves the point
- term: exposition
  meaning: The background that a reader needs near the start of a story.
  example: I had been interpreting for him since I was nine.
  chapter: narrative
  section: A story needs pressure
- term: fallacy
  also: [logical fallacy, faulty logic]
  everywhere: true
  meaning: A faulty inference that is common enough to have a name.
  example: Two shoppers liked my plan, so everyone wants it.
  chapter: reasoning
- term: falling action
  also: [resolution, denouement]
  meaning: What follows the climax of a story and shows its results.
  example: The weeks after she tells him the truth.
  chapter: narrative
  section: A story needs pressure
- term: false dilemma
  also: [either-or fallacy, false dichotomy]
  everywhere: true
  meaning: Presenting two options as the only ones when there are more.
  example: Either we raise fares or we cut routes.
  chapter: reasoning
  section: Look for the third road
- term: first person
  also: [using I]
  meaning: Writing as “I” or “we,” which suits many essays; the custom differs by course.
  example: I bike to college every day.
  chapter: words
  section: Fit the voice to the reader
- term: five-paragraph essay
  also: [five-paragraph theme]
  everywhere: true
  meaning: A school pattern with an introduction, three body paragraphs and a conclusion.
  example: A thesis, one paragraph for each of three reasons, and an ending.
  chapter: paragraphs-and-moves
  section: Five paragraphs are scaffolding
- term: flashback
  also: [frame story]
  everywhere: true
  meaning: A scene from an earlier time than the one in which the essay opened.
  example: A waiting room today gives way to one from ten years ago.
  chapter: narrative
  section: A flashback frame joins two times
- term: flow
  also: [coherence, cohesion, coh, choppy, hard to follow, smooth]
  meaning: The feeling that each sentence follows from the one before.
  example: A pothole begins with a crack. The crack lets in rainwater.
  chapter: flow
- term: focus
  meaning: Answering the question and staying with your answer.
  example: Every sentence helps to show that a weekend job is worth having.
  chapter: placement-readers
  section: Six qualities show on the page
- term: fragment
  also: [frag, sentence fragment, incomplete sentence, SF, start with because]
  meaning: Part of a sentence punctuated as if it were whole.
  example: Because the freezer was off.
  chapter: proofreading
  section: Show where each sentence ends
- term: freewriting
  everywhere: true
  meaning: Writing steadily without stopping to correct anything.
  example: Saturday again, why always me, and Rosa too, she has been there six years.
  chapter: finding-ideas
  section: Gather before you judge
- term: generalization
  everywhere: true
  meaning: A statement that something is true across many cases.
  example: Small design choices decide who can take part.
  chapter: illustration
- term: genre
  meaning: A familiar form of writing, with customs that its readers expect.
  example: A letter to the editor, a lab report or a review.
  chapter: what-an-essay-does
  section: An essay moves someone
- term: global error
  also: [serious error, meaning unclear, ESL, ELL, second language]
  meaning: An error that makes the reader stop and guess at the meaning.
  example: “He assisted half of his classes” for “He attended half of his classes.”
  chapter: placement-readers
  section: Readers mind some errors more than others
- term: grounds
  also: [data]
  meaning: In the Toulmin model, the evidence offered for a claim.
  example: Strollers go into the road on Market Street.
  chapter: reasoning
  section: Back up the step itself
- term: hanging indent
  meaning: A layout in which every line of an entry but the first moves in half an inch.
  example: The authors’ last names stand out along the left margin.
  chapter: sources
  section: Cite in MLA style
- term: hasty generalization
  also: [overgeneralization, jumping to conclusions]
  everywhere: true
  meaning: The fallacy of drawing a large conclusion from too few cases.
  example: Two shoppers liked my plan, so the whole town wants it.
  chapter: reasoning
  section: Know the common fallacies by name
- term: higher-order concerns
  also: [HOCs, global revision]
  meaning: An essay’s point and paragraphs, which you repair before its wording and errors.
  example: Cutting a paragraph before you fix its commas.
  chapter: revising
  section: Move the walls before you paint
- term: homophone
  also: [homonym, commonly confused words, then or than, sound alike, mixed-up words]
  meaning: A word that sounds like another and differs in spelling and meaning.
  example: Their, there and they’re.
  chapter: proofreading
  section: Slow your eyes down
- term: hook
  also: [attention grabber, attention getter, opener, lead, opening sentence, catchy opening, boring opening]
  meaning: The opening lines that catch a reader’s interest and lead toward the thesis.
  example: The pool was full of clean water all summer, and nobody was allowed in.
  chapter: introductions
  section: Choose a hook that leads to the thesis
- term: hyphen
  also: [hyph]
  meaning: The short mark that joins words acting as one description before a noun.
  example: A ten-hour shift.
  chapter: proofreading
  section: Give punctuation a reading of its own
- term: illustration essay
  also: [example essay, exemplification]
  meaning: An essay that makes a general statement believable with cases.
  example: Several everyday designs that shut someone out.
  chapter: illustration
- term: implied thesis
  also: [implicit thesis]
  everywhere: true
  meaning: A point that an essay makes clear although no sentence states it.
  example: A story shows a kind lie doing harm, and never says that honesty is better.
  chapter: thesis
  section: Let the draft correct it
- term: in-text citation
  also: [parenthetical citation]
  everywhere: true
  meaning: A citation inside your paragraph that points to an entry in the list at the end.
  example: (Okonjo 12) in MLA style; (Okonjo, 2022, p. 12) in APA style.
  chapter: sources
  section: Cite in MLA style
- term: inclusive language
  also: [bias-free language, sexist language, gender-neutral language]
  meaning: Wording that calls people what they call themselves and assumes nothing about who holds a role.
  example: “Managers set their hours” in place of “A manager sets his hours.”
  chapter: words
  section: Fit the voice to the reader
- term: independent clause
  also: [main clause, complete sentence]
  everywhere: true
  meaning: A clause that can stand alone as a sentence.
  example: The bus is cheap.
  chapter: sentences
  section: Put the point in the independent clause
- term: inference
  everywhere: true
  meaning: A step from what you know to what you conclude.
  example: The buses are losing money, so fares must go up.
  chapter: reasoning
- term: introduction
  also: [intro, opening paragraph, introductory paragraph, start an essay, begin an essay, first paragraph, beginning]
  meaning: The opening of an essay, which gives the subject, raises a question and usually answers it.
  example: A locked pool, the reason that everyone assumed, and a thesis about lifeguards.
  chapter: introductions
- term: introductory comma
  also: [intro comma, introductory element]
  meaning: The comma after a word, phrase or dependent clause that leads up to the independent clause.
  example: While we were cooking, the inspector arrived.
  chapter: proofreading
  section: Give punctuation a reading of its own
- term: inventory
  meaning: A description that lists everything, so that nothing matters more than anything else.
  example: There are twelve chairs, a clock, a table and a plant.
  chapter: descriptive
  section: The impression chooses the details
- term: irregular verb
  also: [verb form, vf, vb]
  meaning: A verb whose past tense or past participle is not made by adding “-ed.”
  example: They go, they went, they have gone.
  chapter: flow
  section: Change tense only when the time changes
- term: key term
  also: [keyword, repetition]
  meaning: A word for one of the main things in your essay, kept the same throughout.
  example: A patch stays a “patch” and does not become a “treatment.”
  chapter: flow
  section: Keep the same name for the same thing
- term: kind
  also: [mode, rhetorical mode, pattern of development, type of essay]
  meaning: A way of building an essay to answer one sort of question.
  example: “Why has it survived?” calls for cause and effect.
  chapter: choosing-a-shape
- term: label
  also: [telling]
  meaning: A word that reports your conclusion and keeps back the details that led to it.
  example: “Cozy” in “The bakery was cozy.”
  chapter: descriptive
  section: Senses do what labels cannot
- term: landing
  also: [checkpoint]
  meaning: The end of a stage, where the reader can safely stop and check the work.
  example: You should now have a flat tube with a circle on it.
  chapter: process
  section: Steps group into stages
- term: larger group
  also: [class, genus]
  meaning: The familiar category in which a definition places its word.
  example: “Seat” in “A stool is a seat with no back or arms.”
  chapter: definition
  section: Name the group, then the difference
- term: leading kind
  also: [dominant mode]
  meaning: The kind that sets the order and the ending of an essay that mixes several.
  example: An argument that borrows one paragraph of story is still an argument.
  chapter: choosing-a-shape
  section: Kinds mix, and one of them leads
- term: lens
  also: [lens essay, keyhole comparison]
  meaning: An unequal comparison that uses one subject as a way to look at the other.
  example: A tire shop’s training supplies the question to ask of an online course.
  chapter: compare-contrast
  section: More criteria, and other shapes
- term: likenesses, then differences
  meaning: An order of comparison that spends half the essay on common ground before it turns.
  example: How a debit card resembles a credit card, and then how it differs.
  chapter: compare-contrast
  section: More criteria, and other shapes
- term: limits
  also: [assignment requirements, word count, word limit, page limit, due date]
  meaning: The phrases in an assignment that set its subject, length and material.
  example: “In about 800 words” and “use your own observations.”
  chapter: choosing-a-shape
  section: The wording holds the clues
- term: linked vignettes
  also: [vignette]
  meaning: Short separate scenes joined by one repeated object or question.
  example: Three scenes, years apart, with the same tape measure in each.
  chapter: narrative
  section: Longer stories, and stories in pieces
- term: literary analysis
  also: [close reading]
  meaning: An essay that shows how the details of a story or poem build its meaning.
  example: The narrator never names her father, which keeps him at a distance.
  chapter: choosing-a-shape
  section: “Analyze” asks how the parts work
- term: literary present
  meaning: The present tense, used for what a text says or a character does.
  example: The author argues that patching wastes money.
  chapter: flow
  section: Change tense only when the time changes
- term: local error
  also: [minor error, surface error, small mistakes, does spelling count]
  meaning: An error that leaves the meaning clear.
  example: A job teach you to speak with people.
  chapter: placement-readers
  section: Readers mind some errors more than others
- term: logos
  also: [logic]
  meaning: The appeal to reasons and evidence.
  example: The sidewalk fits only one person.
  chapter: reasoning
  section: Earn trust, and let the reader care
- term: mechanics
  also: [conventions, punctuation rules]
  meaning: A rubric’s word for punctuation, capitals and spelling.
  example: A missing comma, or “monday” for “Monday.”
  chapter: proofreading
  section: Give punctuation a reading of its own
- term: mechanism
  meaning: The steps by which a cause produces its effect.
  example: Rain runs off the pavement, fills the drain and backs up into basements.
  chapter: cause-effect
  section: Every link needs a how
- term: metaphor
  also: [figure of speech]
  everywhere: true
  meaning: A comparison that speaks of one thing as if it were another.
  example: The loaves are sleeping children.
  chapter: descriptive
  section: Senses do what labels cannot
- term: misplaced modifier
  also: [mm]
  meaning: A describing phrase that stands beside the wrong word.
  example: We sent a letter to the landlord covered in signatures.
  chapter: sentences
  section: Put a modifier beside what it describes
- term: mixed construction
  also: [mixed, faulty sentence structure]
  meaning: A sentence that starts on one grammatical plan and ends on another.
  example: By taking the stairs hurts his knee.
  chapter: sentences
  section: Put a modifier beside what it describes
- term: MLA heading
  also: [MLA format, title page]
  meaning: 'Four lines at the top left of the first page: your name, your instructor’s, the course and the date.'
  example: Corwin Ashby / Professor Delgado / English 101 / 14 October 2025
  chapter: sources
  section: Set up the first page in MLA format
- term: MLA style
  also: [MLA, MLA 9, Modern Language Association]
  everywhere: true
  meaning: The rules for citing sources that most English courses use, by author and page.
  example: (Okonjo 12)
  chapter: sources
  section: Cite in MLA style
- term: modifier
  also: [mod]
  everywhere: true
  meaning: A word or phrase that describes something else in the sentence.
  example: “Carrying six bags” in “Carrying six bags, I climbed the stairs.”
  chapter: sentences
  section: Put a modifier beside what it describes
- term: move
  also: [rhetorical move]
  meaning: One small action inside a paragraph that helps it do its job.
  example: State the reason, show a case, say why the case matters.
  chapter: paragraphs-and-moves
  section: Small parts sit inside larger ones
- term: narrative essay
  also: [personal narrative, narration, personal essay, my life, tell a story, memoir, memory]
  meaning: An essay that tells what happened so that the reader sees a change and why it mattered.
  example: The day a girl stopped softening the news that she interpreted for her father.
  chapter: narrative
- term: near miss
  meaning: An example that has all but one of a definition’s traits.
  example: A dining chair has no arms, but it has a back.
  chapter: definition
  section: The edge is where a meaning is tested
- term: noncount noun
  also: [uncountable noun, mass noun]
  meaning: A noun that takes neither “a” nor a plural ending.
  example: Advice, homework, information.
  chapter: words
  section: Use “the” when the reader knows which one
- term: nonrestrictive
  also: [nonrestrictive clause, nonessential clause]
  meaning: Giving only extra information, and so set off with commas.
  example: The head cook, who came in late, must stay.
  chapter: proofreading
  section: Check the marks that change meaning
- term: noun
  meaning: A word that names a person, place, thing or idea.
  example: Tenant, hallway, elevator, decision.
  chapter: sentences
  section: Give the action to someone
- term: object
  also: [direct object]
  meaning: The person or thing that a verb acts on, or that follows a preposition.
  example: “The landlord” in “The tenant called the landlord.”
  chapter: sentences
  section: Put a modifier beside what it describes
- term: objective report
  also: [objective description]
  meaning: A description in which measurements replace feelings.
  example: The rash is red, dry and four centimeters across.
  chapter: descriptive
  section: A walking tour moves the vantage
- term: off topic
  also: [off prompt, does not answer the question]
  meaning: About something other than the question, even if the subject is the same.
  example: A story about failing, when the question was whether failure teaches.
  chapter: placement-question
  section: Stay inside the question
- term: one place at two hours
  meaning: An order of description that follows the same route twice to show a change.
  example: A bus station at eight in the morning and at midnight.
  chapter: descriptive
  section: A walking tour moves the vantage
- term: opinion essay
  meaning: A placement essay in which you take a position and support it from what you know.
  example: Should teenagers have jobs?
  chapter: placement-purpose
  section: Three formats ask for different things
- term: order of importance
  also: [emphatic order, climactic order, which point first]
  meaning: An order that climbs from the smallest point to the most serious, or the reverse.
  example: Lost money, lost sleep, a daughter’s only recital.
  chapter: order
  section: Answer the question the reader has now
- term: organization
  also: [org, jumps around, disorganized, out of order, arrange ideas]
  meaning: What goes together in an essay, what comes first and what gets the most room.
  example: All the notes on money, then those on sleep, then those on family.
  chapter: order
- term: outline
  also: [sentence outline]
  meaning: A list, in order, of what each paragraph must show.
  example: Changing hours cost me money. They cost me sleep. They cost my family most.
  chapter: order
  section: Put like with like
- term: padding
  also: [wordy, wordiness, redundant, filler, rep, be concise, too long, make it shorter, shorten, rambling, fluff, extra words]
  meaning: Wording that can be removed without losing any meaning.
  example: “Due to the fact that” for “because.”
  chapter: words
  section: Cut the words that do no work
- term: paragraph
  meaning: A group of sentences that work on one point and do one job for the essay.
  example: Six sentences showing that the campus closes too early for evening students.
  chapter: paragraphs
- term: paragraph break
  also: [¶, new paragraph]
  meaning: The start of a new paragraph, which belongs where the job changes.
  example: The problem has been shown, and the next sentence proposes a fix.
  chapter: paragraphs
  section: Break where the job changes
- term: parallel structure
  also: [parallelism, //, not parallel]
  everywhere: true
  meaning: The same grammatical form for ideas that are equal, as in a list.
  example: I spent the weekend reading, drafting, and revising.
  chapter: sentences
  section: Keep a list on one track
- term: paraphrase
  also: [in your own words, reword]
  everywhere: true
  meaning: One passage restated in your own words and sentences, at about the same length.
  example: Summer sun can make a street unusable on foot (Okonjo 12).
  chapter: sources
  section: Choose how closely to reproduce it
- term: passage
  meaning: The part of a prompt that gives you something to read and think about.
  example: A paragraph arguing that most failures teach nothing.
  chapter: placement-question
  section: Separate the passage from the task
- term: passive voice
  also: [pass, PV]
  everywhere: true
  meaning: The form of a sentence in which the subject receives the action.
  example: The elevator was built in 1962.
  chapter: sentences
  section: Give the action to someone
- term: past participle
  everywhere: true
  meaning: The form of a verb that follows “have,” “has” or “had,” and that the passive voice uses.
  example: “Broken” in “The ice had broken the pavement.”
  chapter: flow
  section: Change tense only when the time changes
- term: patchwriting
  also: [mosaic plagiarism, too close to the source]
  everywhere: true
  meaning: Keeping a source’s sentence and replacing its words one at a time.
  example: “On hot afternoons, pedestrians” becomes “On warm days, walkers.”
  chapter: sources
  section: Rebuild the sentence when you paraphrase
- term: pathos
  also: [emotion, emotional appeal]
  meaning: The reader’s feeling for what is at stake.
  example: A father steers a stroller into traffic.
  chapter: reasoning
  section: Earn trust, and let the reader care
- term: peer review
  also: [peer editing, peer response, workshop, feedback, classmate’s comments]
  meaning: Classmates’ reading of one another’s drafts.
  example: A classmate says your point back to you and marks where she got lost.
  chapter: revising
  section: Ask a reader where the trouble is
- term: placeholder
  also: [expletive, there is, there are]
  meaning: The word “there” when it fills the subject’s usual place; the verb agrees with what follows.
  example: There was a decision. There were two decisions.
  chapter: sentences
  section: Give the action to someone
- term: placement
  also: [placement test, placement exam, writing assessment, entrance exam, English test]
  meaning: The way a college decides which writing course you should take first.
  example: School records, an essay or a guided choice.
  chapter: placement-purpose
- term: plagiarism
  also: [plag, copying, copy and paste]
  everywhere: true
  meaning: Presenting someone else’s words or ideas as your own.
  example: Copying a sentence without quotation marks, even with a citation after it.
  chapter: sources
  section: Rebuild the sentence when you paraphrase
- term: point
  also: [main idea, central idea]
  meaning: What you are saying about your subject, in a full sentence.
  example: Bus cuts will strand night workers.
  chapter: what-an-essay-does
  section: A point has a direction
- term: point-by-point
  also: [alternating method]
  meaning: An order of comparison in which each paragraph takes one criterion and both subjects.
  example: The cost of both courses, then the help in both.
  chapter: compare-contrast
  section: One grid gives you two orders
- term: post hoc
  also: [false cause, post hoc ergo propter hoc]
  everywhere: true
  meaning: The fallacy of taking “after” to mean “because of.”
  example: The floods began after the apartments opened, so the apartments caused them.
  chapter: cause-effect
  section: Together does not mean because
- term: preposition
  also: [prep]
  everywhere: true
  meaning: A small linking word such as “of,” “in” or “from,” often fixed by the word before it.
  example: “Afraid of him,” not “afraid from him.”
  chapter: placement-readers
  section: Readers mind some errors more than others
- term: pressure
  also: [conflict, tension]
  meaning: The push in a story that comes from wanting something that is getting harder to have.
  example: She wants to spare her father, but this news is too important to soften.
  chapter: narrative
  section: A story needs pressure
- term: prewriting
  also: [invention]
  meaning: The work of finding and sorting ideas before you draft.
  example: Listing everything that you remember from last week’s shifts.
  chapter: finding-ideas
- term: primary source
  meaning: A firsthand account or an original work.
  example: A researcher’s own article about the pedestrians she counted.
  chapter: sources
  section: Follow the claim back
- term: process essay
  also: [process analysis, explain how, step by step]
  meaning: An essay that follows a series of steps from a starting point to a result.
  example: How to patch a bicycle tube.
  chapter: process
- term: prompt
  also: [essay question, writing prompt]
  meaning: The whole text that you are given to write from.
  example: A passage about failure, followed by instructions.
  chapter: placement-question
- term: pronoun
  also: [pro, pron]
  everywhere: true
  meaning: A word that stands in for a noun.
  example: “It” in “The box fell, and it broke.”
  chapter: proofreading
  section: Match the verb to its real subject
- term: pronoun case
  also: [case, I or me, who or whom]
  meaning: The form that a pronoun takes for its job, such as “I” for a subject and “me” for an object.
  example: The cook and I mopped. She thanked the cook and me.
  chapter: proofreading
  section: Match the verb to its real subject
- term: pronoun reference
  also: [ref, vague pronoun, unclear antecedent]
  meaning: The link from a pronoun to its noun, which should allow only one reading.
  example: 'Unclear: “I took the fish out of the freezer and threw it away.”'
  chapter: proofreading
  section: Match the verb to its real subject
- term: proofreading
  also: [proofread, check for mistakes, find errors, grammar check]
  meaning: The last check of a piece of writing, for errors.
  example: Reading one line at a time and finding “the the.”
  chapter: proofreading
- term: purpose
  also: [aim]
  meaning: The change that you hope to make in what your reader believes, understands or notices.
  example: To persuade the council to keep the late bus.
  chapter: what-an-essay-does
  section: An essay moves someone
- term: puzzle
  meaning: A hook that sets side by side two facts that should not both be true.
  example: A full pool, and no one in it.
  chapter: introductions
  section: Choose a hook that leads to the thesis
- term: qualifier
  also: [hedge]
  everywhere: true
  meaning: A word that sets the size or certainty of a claim.
  example: “Most” in “Most late-shift workers pay for a ride.”
  chapter: evidence
  section: Claim as much as you have shown
- term: quotation
  also: [quote, direct quotation]
  meaning: A source’s exact words, inside quotation marks.
  example: Okonjo calls a sidewalk without shade “a closed road” (12).
  chapter: sources
  section: Choose how closely to reproduce it
- term: quotation marks
  also: [quote marks]
  meaning: The marks around someone’s exact words; periods and commas go inside the closing one.
  example: The handbook says, “Remain until the kitchen is clean.”
  chapter: evidence
  section: Fit a quotation into your own sentence
- term: range
  meaning: The distance between your examples, in place, people or form.
  example: One case from a street and another from a website.
  chapter: illustration
  section: Range persuades more than number
- term: ranking
  meaning: An ordering of types by a stated measure.
  example: Kinds of lies, from the least to the most harmful.
  chapter: classification-division
  section: More types, and types in a line
- term: rebuttal
  also: [refutation, refute]
  everywhere: true
  meaning: Your reply to a counterargument.
  example: Moving the quietest weekday hours to Sunday would cover the cost.
  chapter: argumentative
  section: Answer the person who is really there
- term: record
  meaning: A document made for everyday use that can serve as evidence.
  example: The staff schedule and the bus timetable.
  chapter: evidence
  section: Each kind of evidence has a limited reach
- term: red herring
  meaning: The fallacy of changing the subject.
  example: Why discuss sidewalks when the school roof leaks?
  chapter: reasoning
  section: Know the common fallacies by name
- term: References
  also: [reference list, reference page]
  meaning: The alphabetical list of sources at the end of an APA paper.
  example: 'An entry begins with the author and date: Okonjo, M. (2022). Shade and the summer pedestrian.'
  chapter: sources
  section: Cite in APA style
- term: reflection
  also: [significance]
  meaning: The writer’s later account of what an experience meant.
  example: I had thought that leaving things out was a kindness.
  chapter: narrative
  section: Two selves speak
- term: register
  also: [formality, inf, too informal, slang, academic voice, formal tone, colloquial, casual, sound professional]
  meaning: The level of formality that suits a reader and an occasion.
  example: “ugh, wet again” to a friend; “The bike rack needs a roof” to a manager.
  chapter: words
  section: Fit the voice to the reader
- term: research question
  meaning: A question that guides a search for sources and that the essay will answer.
  example: How do grocery stores decide who works weekends?
  chapter: finding-ideas
  section: Narrow until you can go and look
- term: response to a reading
  also: [summary and response, reading response, text-based essay, respond to an article]
  meaning: An essay that gives an author’s point and then agrees, disagrees or judges the reasoning.
  example: Summarize Vance’s view, and explain whether you agree.
  chapter: placement-purpose
  section: Three formats ask for different things
- term: restrictive
  also: [restrictive clause, essential clause]
  meaning: Needed to tell which people or things you mean, and so written without commas.
  example: The cooks who came in late must stay.
  chapter: proofreading
  section: Check the marks that change meaning
- term: reverse outline
  also: [backward outline]
  everywhere: true
  meaning: An outline made after drafting, with one note for the point of each paragraph.
  example: The notes for paragraphs two and four turn out to say the same thing.
  chapter: revising
  section: Outline what you actually wrote
- term: revise
  also: [revision, rewrite, second draft, final draft, improve a draft]
  meaning: To reconsider what a draft says and how it is built.
  example: Making the last sentence the thesis and rebuilding the paragraphs around it.
  chapter: revising
- term: rhetorical analysis
  meaning: An essay that shows how a speech, article or advertisement works on its audience.
  example: The ad opens with a crying baby so that parents are worried before they see the price.
  chapter: choosing-a-shape
  section: “Analyze” asks how the parts work
- term: rhetorical appeals
  also: [rhetorical triangle, persuasive appeals]
  meaning: 'The three supports of persuasion: logic, character and emotion.'
  example: A measurement, an honest admission and a stroller in the road.
  chapter: reasoning
  section: Earn trust, and let the reader care
- term: rhetorical situation
  also: [rhetorical context]
  meaning: The writer, audience, purpose and occasion of a piece of writing, taken together.
  example: A kitchen worker writes to the council to save her bus, a week before the vote.
  chapter: what-an-essay-does
  section: An essay moves someone
- term: rising action
  also: [plot, narrative arc]
  meaning: The events that raise a story’s pressure on the way to its climax.
  example: She softens the news, and her father begins to suspect it.
  chapter: narrative
  section: A story needs pressure
- term: Rogerian
  also: [Rogerian argument, common ground]
  everywhere: true
  meaning: An order of argument that states the other side fairly first and builds on what both sides want.
  example: A letter that begins with what the budget officer is right to protect.
  chapter: argumentative
  section: A wary reader needs agreement first
- term: root cause
  also: [remote cause, underlying cause]
  meaning: The earlier change or decision that gives the other causes their force.
  example: The marsh that once held the rain was paved.
  chapter: cause-effect
  section: Causes lie at different depths
- term: rubric
  also: [scoring guide, grading criteria, score, grade]
  everywhere: true
  meaning: A written description of the qualities that readers look for.
  example: Focus, order, support, sentences, correctness and thinking.
  chapter: placement-readers
- term: run-on
  also: [RO, run-on sentence, fused sentence, FS]
  everywhere: true
  meaning: Two independent clauses with no mark or joining word between them.
  example: The freezer was off the fish spoiled.
  chapter: proofreading
  section: Show where each sentence ends
- term: running head
  also: [header, page header]
  meaning: In MLA format, your last name and the page number at the top right of every page.
  example: Ashby 1
  chapter: sources
  section: Set up the first page in MLA format
- term: scene (as a hook)
  also: [opening anecdote]
  meaning: A hook that shows one moment in a few sentences.
  example: A boy stands at a locked gate with his towel around his neck.
  chapter: introductions
  section: Choose a hook that leads to the thesis
- term: scene (in a narrative)
  meaning: Storytelling that moves about as fast as life, with what people said and did.
  example: The stool creaked. He lifted the tape measure off his neck.
  chapter: narrative
  section: Importance sets the pace
- term: scholarly source
  also: [peer-reviewed article, academic source]
  meaning: A work by a researcher that other experts checked before it was published.
  example: A journal article found in the college library’s database.
  chapter: sources
  section: Follow the claim back
- term: scope
  also: [too broad, narrow a thesis, topic too big]
  meaning: How much a thesis claims, which has to fit the essay’s length and evidence.
  example: “Work is unfair” is too large for four pages on schedules.
  chapter: thesis
  section: Make it the size of the essay
- term: secondary source
  meaning: A work that reports on or interprets another source.
  example: A news story about a researcher’s article.
  chapter: sources
  section: Follow the claim back
- term: self-placement
  also: [directed self-placement, guided self-placement, DSP]
  meaning: Placement in which the college shows you its courses and helps you choose.
  example: Comparing a sample assignment with what you have written before.
  chapter: placement-purpose
  section: Three formats ask for different things
- term: semicolon
  everywhere: true
  meaning: The mark that joins two closely related independent clauses.
  example: The power failed; the fish spoiled.
  chapter: proofreading
  section: Give punctuation a reading of its own
- term: sense by sense
  meaning: An order of description that gives each sense its turn.
  example: The lights of a night fair, then its noise, then its smells.
  chapter: descriptive
  section: A walking tour moves the vantage
- term: sensory detail
  also: [imagery, showing, 'show, don’t tell', five senses, vivid detail]
  everywhere: true
  meaning: Something seen, heard, smelled, tasted or felt, put on the page in place of a label.
  example: A hum that comes up through my boots.
  chapter: descriptive
  section: Senses do what labels cannot
- term: sentence variety
  also: [var, sentence fluency, choppy sentences, sentence length, short sentences, long sentences]
  meaning: A mixture of sentence lengths and patterns that follows the meaning.
  example: Two long sentences, and then “He stayed inside nine days.”
  chapter: sentences
  section: Let length follow meaning
- term: serial comma
  also: [Oxford comma, commas in a series]
  meaning: The comma before the final “and” or “or” in a list of three or more.
  example: Fish, peas, and ice.
  chapter: proofreading
  section: Give punctuation a reading of its own
- term: shape
  also: [structure, essay structure]
  meaning: The path that an essay’s paragraphs take from where the reader starts to the point.
  example: Who rides, why they have no other way home, and why any of us could join them.
  chapter: what-an-essay-does
  section: An essay moves someone
- term: shift in person
  also: [pronoun shift, point of view shift, POV, second person, using you]
  meaning: A needless change among “I,” “you” and “they.”
  example: Drivers should slow down, or you will bend a wheel.
  chapter: flow
  section: Change tense only when the time changes
- term: signal phrase
  also: [attributive tag, lead-in, attribution]
  everywhere: true
  meaning: A few words that name a source and show where the borrowing begins.
  example: “Okonjo found that” or “According to Okonjo.”
  chapter: sources
  section: Show where each voice begins and ends
- term: simile
  also: [figurative language]
  everywhere: true
  meaning: A comparison made with “like” or “as.”
  example: The loaves lie like children at nap time.
  chapter: descriptive
  section: Senses do what labels cannot
- term: simple sentence
  meaning: A sentence with one independent clause and no other clause.
  example: He stayed inside nine days.
  chapter: sentences
  section: Let length follow meaning
- term: slippery slope
  everywhere: true
  meaning: The fallacy of predicting a chain of results as if each possible step were certain.
  example: The shop has closed, so the street will empty, so the school will shut.
  chapter: cause-effect
  section: The direction of the question decides the order
- term: sorting principle
  also: [principle of classification, basis of classification, organizing principle]
  meaning: The one question that a classification puts to every member.
  example: What does this customer want from the cashier?
  chapter: classification-division
- term: source
  also: [internet, online research]
  meaning: Any work by someone else that you take words, facts or ideas from.
  example: A book, a journal article, a web page or an interview.
  chapter: sources
- term: spatial order
  everywhere: true
  meaning: An order that moves from place to place.
  example: The door, the counter, the ovens at the back.
  chapter: order
  section: Answer the question the reader has now
- term: spectrum
  also: [continuum]
  meaning: A line of cases that differ only in amount, with no natural breaks.
  example: Customers, from the silent to the most talkative.
  chapter: classification-division
  section: More types, and types in a line
- term: spelling error
  also: [sp, misspelling, typo]
  meaning: A word written with the wrong letters, easiest to find by reading slowly.
  example: “Freazer” for “freezer.”
  chapter: proofreading
  section: Slow your eyes down
- term: spreading effects
  also: [effects essay]
  meaning: An order that ties several separate results to one event.
  example: One flood leads to a rerouted bus and to unsold houses.
  chapter: cause-effect
  section: The direction of the question decides the order
- term: square brackets
  also: [brackets]
  meaning: The marks around words that you add to a quotation.
  example: “They [the dishwashers] leave last.”
  chapter: evidence
  section: Fit a quotation into your own sentence
- term: stage
  meaning: A group of steps that reach one small goal together.
  example: All the steps that find the hole.
  chapter: process
  section: Steps group into stages
- term: step
  meaning: One action in a process.
  example: Circle the hole with a pen.
  chapter: process
  section: Steps group into stages
- term: straight chronology
  meaning: An order of narrative that starts at the beginning and never steps back.
  example: An accident at work, minute by minute.
  chapter: narrative
  section: Longer stories, and stories in pieces
- term: straw man
  also: [strawman]
  everywhere: true
  meaning: A foolish version of the opposing view, made up because it is easy to answer.
  example: My opponents think that nobody should read on weekends.
  chapter: argumentative
  section: Answer the person who is really there
- term: subject (of a sentence)
  also: [subj]
  meaning: The person or thing that a verb tells about.
  example: “The cable” in “The cable snapped.”
  chapter: sentences
  section: Give the action to someone
- term: subject (of an essay)
  also: [topic]
  meaning: What you are writing about, before you have said anything about it.
  example: Work, or more narrowly, the schedule at one grocery store.
  chapter: finding-ideas
  section: Narrow until you can go and look
  usedIn: [what-an-essay-does]
- term: subject-verb agreement
  also: [s-v agr, agr, SVA, s-v]
  meaning: The matching of a verb to its subject, singular with singular and plural with plural.
  example: The box of frozen peas is leaking.
  chapter: proofreading
  section: Match the verb to its real subject
- term: subjects (of a comparison)
  meaning: The things being compared.
  example: The online course and the classroom course.
  chapter: compare-contrast
- term: subordination
  also: [sub]
  meaning: Putting the lesser of two ideas in a dependent clause.
  example: Although the bus is slow, it is cheap.
  chapter: sentences
  section: Put the point in the independent clause
- term: summary (in a narrative)
  meaning: Storytelling that covers a long time in a few words.
  example: For four years I went to every appointment.
  chapter: narrative
  section: Importance sets the pace
- term: summary (of a source)
  also: [summarize]
  meaning: The main point of a passage or a whole work, given briefly in your own words.
  example: Okonjo shows that shade shapes where people walk.
  chapter: sources
  section: Choose how closely to reproduce it
  usedIn: [placement-question]
- term: supporting details
  also: [specifics, concrete details]
  meaning: The facts, events and examples that back up a topic sentence.
  example: Classes start at six, but the advising office closes at five.
  chapter: paragraphs
  section: Go down to the detail and come back
- term: survey
  also: [poll, statistics, percentages]
  meaning: The answers of a group of people to the same question.
  example: Thirteen of twenty workers say that they pay for a ride home.
  chapter: evidence
  section: Each kind of evidence has a limited reach
- term: sustained example
  also: [extended example]
  meaning: A single case that fills the body of an essay.
  example: One household, followed closely, shows where a caregiver’s hours go.
  chapter: illustration
  section: One sustained example goes deeper
- term: synonym
  meaning: A word with nearly the same meaning as another.
  example: “Thrifty” and “frugal.”
  chapter: words
  section: Similar words lean different ways
- term: synthesis
  also: [synthesize, so what, restate the thesis]
  meaning: Combining several points to reach one that none of them makes alone.
  example: Riders cannot stand for long, the wait is long and there is one bus, so the clinic is out of reach.
  chapter: conclusions
  section: Put the findings together
- term: task
  also: [task words, command words]
  meaning: The part of a prompt that tells you what to do.
  example: Summarize Vance’s view. Then explain whether you agree.
  chapter: placement-question
  section: Separate the passage from the task
- term: tense
  also: [verb tense, vt]
  meaning: The form of a verb that places its action in time.
  example: They fill, they filled, they had filled.
  chapter: flow
  section: Change tense only when the time changes
- term: tense shift
  also: [tense consistency, wrong tense]
  meaning: A change of tense where the time has not changed.
  example: The truck arrived, and two workers sweep out the hole.
  chapter: flow
  section: Change tense only when the time changes
- term: thesis
  also: [theses]
  everywhere: true
  meaning: The main point of an essay, which everything else in it helps to show.
  example: The view that stores should post their schedules earlier.
  chapter: thesis
- term: thesis statement
  also: [main claim, central claim, weak thesis, arguable thesis]
  everywhere: true
  meaning: The sentence or two that state an essay’s main point, often at the end of the introduction.
  example: Large stores should post schedules two weeks ahead, because parents must book childcare.
  chapter: thesis
- term: tie-back
  also: [link to the thesis]
  meaning: A sentence that says how a case shows your generalization.
  example: Nobody meant to keep her out, but the form did.
  chapter: illustration
  section: Every example needs a string
- term: timed writing
  also: [in-class essay, essay exam, impromptu essay, time management, running out of time, time limit, write fast]
  meaning: An essay planned, drafted and checked in one sitting.
  example: A placement essay or an exam answer.
  chapter: placement-plan
- term: title
  also: [name an essay, call an essay]
  meaning: The name of an essay, which gives its subject and hints at its point.
  example: A Full Pool and No Lifeguards
  chapter: introductions
  section: Choose a hook that leads to the thesis
- term: tone
  meaning: The attitude that a reader hears in your words.
  example: “Cozy” sounds fond of a room, and “cramped” sounds tired of it.
  chapter: words
- term: too narrow
  meaning: Said of a definition that misses cases that do belong.
  example: “A stool is a seat with three legs” leaves out those with four.
  chapter: definition
  section: A definition can miss in two directions
- term: too wide
  meaning: Said of a definition that catches cases that do not belong.
  example: “A stool is something to sit on” lets in sofas.
  chapter: definition
  section: A definition can miss in two directions
- term: topic sentence
  also: [TS, controlling idea]
  everywhere: true
  meaning: The sentence that states the point of its paragraph, usually the first.
  example: Our campus shuts down before its evening students arrive.
  chapter: paragraphs
  section: A topic sentence makes a promise
- term: Toulmin model
  also: [Toulmin argument, Toulmin method]
  meaning: A way to lay out an argument as claim, grounds, warrant and backing, with its limits and exceptions.
  example: Strollers go into the road (grounds), and safety comes first (warrant), so close the street (claim).
  chapter: reasoning
  section: Back up the step itself
- term: trait
  also: [defining characteristic]
  meaning: A feature that something must have to deserve a word.
  example: A gift must be given with no payment expected.
  chapter: definition
  section: The model essay
- term: trait by trait
  meaning: A way to define that gives each required feature a paragraph.
  example: Each part of informed consent, with an example.
  chapter: definition
  section: Defining by negation
- term: transition
  also: [trans, connector, linking word, signpost, transitional phrase, connect paragraphs, connect ideas, link paragraphs]
  everywhere: true
  meaning: A word or phrase that tells how the coming sentence or paragraph relates to the last.
  example: Patching is cheap. However, it rarely lasts.
  chapter: flow
  section: Use the transition that names the turn
- term: trigger
  also: [immediate cause]
  meaning: The event that sets off a result.
  example: One night of heavy rain.
  chapter: cause-effect
  section: Causes lie at different depths
- term: type
  also: [category]
  meaning: One of the groups in a classification.
  example: Customers who want only speed.
  chapter: classification-division
- term: unity
  also: [paragraph focus, two ideas in a paragraph]
  meaning: The quality of a paragraph whose every sentence serves its one point.
  example: The price of parking is cut from a paragraph on closing times.
  chapter: paragraphs
- term: vantage
  also: [vantage point]
  meaning: The spot where the writer of a description stands.
  example: Just inside the bakery’s door.
  chapter: descriptive
- term: verb
  meaning: The word in a clause that says what happens or what is.
  example: “Snapped” in “The cable snapped.”
  chapter: sentences
  section: Give the action to someone
- term: walking tour
  also: [moving vantage point]
  meaning: A description in which the writer moves and each paragraph is a stop.
  example: A street market, from the first stall to the last.
  chapter: descriptive
  section: A walking tour moves the vantage
- term: warrant
  meaning: In the Toulmin model, the assumption that ties the evidence to the claim.
  example: Safety on foot matters more than a convenient drive.
  chapter: reasoning
  section: Back up the step itself
- term: word choice
  also: [diction, wc, vocabulary, big words]
  meaning: The picking of one word over another for its exact meaning and its feeling.
  example: “Saved” in place of “hoarded” or “retained.”
  chapter: words
- term: word form
  also: [wf]
  meaning: The shape that a word takes as a noun, verb, adjective or adverb.
  example: I have confidence, so I am confident.
  chapter: placement-readers
  section: Readers mind some errors more than others
- term: word order
  also: [wo, syntax]
  meaning: The sequence of words in a sentence, which in an English statement is normally subject, verb, object.
  example: “She often calls him,” not “She calls often him.”
  chapter: sentences
  section: Put a modifier beside what it describes
- term: working thesis
  also: [tentative thesis, change my mind]
  everywhere: true
  meaning: A best guess at your point that lets you begin, and that the draft may correct.
  example: “It is nicer for workers” later becomes “parents must book childcare.”
  chapter: thesis
  section: Let the draft correct it
- term: Works Cited
  also: [bibliography]
  everywhere: true
  meaning: The alphabetical list of sources at the end of an MLA paper.
  example: 'An entry begins with the author: Okonjo, Miriam. “Shade and the Summer Pedestrian.”'
  chapter: sources
  section: Cite in MLA style
- term: writer’s block
  also: [getting started, stuck, no ideas, procrastination, blank page]
  meaning: Being unable to begin or go on, often from judging sentences before you have ideas.
  example: Typing a first sentence and deleting it, again and again.
  chapter: finding-ideas
- term: writing center
  also: [writing lab, tutoring, who can help]
  meaning: A college service where a tutor will read and discuss a draft with you.
  example: A tutor reads your draft and shows you where she got lost.
  chapter: revising
  section: Ask a reader where the trouble is
- term: writing process
  also: [stages of writing, first draft, rough draft]
  meaning: 'The stages that writers move through and return to: prewriting, drafting, revising, editing and proofreading.'
  example: A gap in the second draft sends you back to your notes.
  chapter: finding-ideas
- term: wrong word
  also: [ww]
  meaning: A real word that is not the one you meant, which a spelling checker may accept.
  example: A note form the cook.
  chapter: proofreading
  section: Slow your eyes down
