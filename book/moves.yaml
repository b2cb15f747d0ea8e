# The moves that two or more kinds share, each with its one meaning.

# Opening
Show the problem: Puts one real sign of a difficulty in front of the reader.
Show the outcome: Describes the result that the essay will explain.
Introduce the topic: Says exactly which thing or things the essay is about.
Set the scene: Puts the reader in the place where what follows can be found.
Give the usual view: Reports what most people think, before the essay questions it.
Name the stakes: Says what someone stands to gain or lose.
State the thesis: Gives the main point of the whole essay in a sentence.
Preview the order: Names what is coming, in the order it will come.
Give the background: Says how things stand or stood, as far as later paragraphs need it.
Plant a detail: Mentions something that a later paragraph will pick up.

# Developing
Link back: Opens on something that the last paragraph gave, and goes on from there.
Skip ahead: Jumps to a later time and says how things stand then.
Give the evidence: Offers a count, record or observation that a reader could check.
Introduce a case: Names the one person, thing or event that will be looked at.
Follow one case: Stays with one person or event long enough to show what happens.
Show how it works: Gives the steps by which one thing brings about another.
Slow the clock: Follows a few moments in small steps, one at a time.
Show what they share: Names what two things have in common, so that a difference can stand out.
Take it away: Shows what one thing contributes by saying what would happen without it.
Say what it shows: Draws a new point from the detail or case just given.
Tie it to the thesis: Explains how the evidence or case just given supports the main point.

# Facing doubt
State the objection: Gives, fairly, a reason that a reader might have for disagreeing.
Answer the objection: Shows why that same objection does not defeat the point.
Pose the hard case: Brings in a case that the essay’s own test does not easily settle.
Give a ruling: Decides the hard case and says what settles it.
Mark the limit: Says what the evidence or explanation does not cover.
Refine the thesis: Gives the main point again, changed by what the essay has found.

# Closing
Add it up: Brings separate findings together and says what they make as a whole.
Return to the opening: Comes back to something from the introduction, now better understood.
Put it to use: Says what the reader can now do, decide or understand differently.
Look further: Points to something beyond what the essay has covered.
End on an image: Stops on something seen, heard or felt, with no comment.
