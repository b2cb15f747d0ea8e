breaksWhen: The objection is raised and never answered.
arrangements:
  - id: classical
    name: Classical order
    chooseWhen: Your reader is undecided and willing to hear a case.
    rows:
      - role: Dispute and claim
        term: Introduction
        job: claim
        weight: 2
        purpose: Shows what people disagree about and takes one side.
        moves:
          - name: Show the problem
            term: hook
            detail: Puts one real sign of the problem in front of the reader.
            starter: Every week in …, you can see …
          - name: Name the dispute
            detail: Says what has to be decided and who is on each side.
            starter: Some people want …, while others say that …
          - name: State the thesis
            term: thesis statement
            detail: 'Makes your claim: who should do or believe what, and why.'
            starter: I believe that … should …, because …
        breakingMistake: Announcing the topic without taking a side, so the reasons have nothing to hold up.
      - role: Background
        term: Background paragraph
        job: context
        weight: 2
        purpose: Gives the few facts a newcomer needs in order to judge.
        moves:
          - name: Give the background
            detail: Reports the present rule or situation in words both sides would accept.
            starter: At present, the rule is that …
          - name: Say what has changed
            detail: Points to the event that makes the question worth asking now.
            starter: That worked well until …
        breakingMistake: Telling the subject’s whole history, including facts that no later paragraph uses.
      - role: First reason
        term: Body paragraph
        job: support
        weight: 3
        repeats: Once for each further reason, building toward the strongest.
        purpose: Wins some early agreement with the reason that is easiest to accept.
        moves:
          - name: State the reason
            term: topic sentence
            detail: Gives one reason that a reader can accept without first accepting the claim.
            starter: The first reason to … is that …
          - name: Give the evidence
            detail: Gives a count, record or observation and says where it came from.
            starter: According to …, the number of … is …
          - name: Tie it to the thesis
            detail: Explains why that evidence should affect the decision.
            starter: This matters to the decision because …
        breakingMistake: Offering the claim itself, reworded, as the reason to believe it.
      - role: Strongest reason
        term: Body paragraph
        job: support
        weight: 4
        purpose: Gives the most room to the reason that would be hardest to refuse.
        moves:
          - name: State the reason
            term: topic sentence
            detail: States a new reason and says why it matters more than the last.
            starter: A more serious reason is that …
          - name: Follow one case
            detail: Stays with one person or event long enough to show the cost.
            starter: Consider what happened to …, who needed to …
          - name: Name the assumption
            detail: Names the belief, shared with the reader, that makes the case count.
            starter: Most of us would agree that …
        breakingMistake: Making the first reason over again, so the argument grows longer and no stronger.
      - role: Best objection
        term: Counterargument
        job: turn
        weight: 3
        repeats: Once for each serious objection, each followed by its reply.
        purpose: Gives the other side its strongest case.
        moves:
          - name: Name the objector
            term: topic sentence
            detail: Says who disagrees and what they are responsible for.
            starter: The strongest objection comes from …, who …
          - name: State the objection
            detail: Puts the objection in its holder’s own terms, with their evidence.
            starter: They point out that …
          - name: Show what they protect
            detail: Names the good thing that could be lost if you get your way.
            starter: What they do not want to lose is …
        breakingMistake: Choosing a weak objection because it is easy to answer.
      - role: Reply
        term: Rebuttal
        job: claim
        weight: 4
        purpose: Meets that same objection and shows that the claim still stands.
        moves:
          - name: Concede a point
            detail: Says plainly which part of the objection is correct.
            starter: It is true that …
          - name: Answer the objection
            detail: Shows, with evidence, why that part does not settle the question.
            starter: However, this does not mean that …, because …
          - name: Refine the thesis
            detail: Adds the limit or condition that the objection has earned.
            starter: So … should still …, as long as …
        breakingMistake: Going back to your own reasons and leaving the objection unanswered.
      - role: Consequence
        term: Conclusion
        job: close
        weight: 2
        purpose: Shows what follows once the reader accepts the claim.
        moves:
          - name: Propose an action
            detail: Says who can act and what they can do first.
            starter: As a first step, … can …
          - name: Look further
            detail: Pictures the result, including something the opening could not yet see.
            starter: If this works, we could also ask …
        breakingMistake: Retreating to “both sides have a point” and giving up the claim.
  - id: rogerian
    name: Rogerian order
    chooseWhen: Your reader already disagrees, and you need to go on living or working together.
    rows:
      - role: Shared problem
        term: Introduction
        job: context
        weight: 2
        purpose: Describes a difficulty that both sides want solved.
        moves:
          - name: Show the problem
            term: hook
            detail: Says what is going wrong without saying who is to blame.
            starter: You and I have both seen that …
          - name: Name the stakes
            detail: Names a cost that falls on each side.
            starter: For you this means …, and for us it means …
        breakingMistake: Opening with your demand, so the reader starts defending before you have listened.
      - role: Their view
        term: Counterargument
        job: turn
        weight: 3
        repeats: Once for each group with a different view.
        purpose: Shows that you understand the reader’s position.
        moves:
          - name: State the objection
            term: topic sentence
            detail: Puts their position in words they would be willing to sign.
            starter: As I understand it, you believe that …
          - name: Show what they protect
            detail: Tells what they have seen or been through, and what it taught them to guard.
            starter: You have seen …, and you want to make sure that …
        breakingMistake: Slipping rebuttals into the summary, so their view is never heard whole.
      - role: Where they are right
        term: Concession
        job: turn
        weight: 2
        purpose: Marks out the ground on which their view holds.
        moves:
          - name: Concede a point
            term: topic sentence
            detail: Describes a situation in which you would decide as they do.
            starter: If …, I would make the same choice as you.
          - name: Name the shared value
            detail: Says what they are protecting that you also want to keep.
            starter: We both want …
        breakingMistake: Granting something so small that the final proposal can ignore it.
      - role: Your view
        term: Body paragraph
        job: claim
        weight: 4
        purpose: Sets your position beside theirs and shows where it holds.
        moves:
          - name: Link back
            term: topic sentence
            detail: Starts from the shared value, and points to a person or case that their view misses.
            starter: The same concern applies to …, who …
          - name: State the thesis
            term: thesis statement
            detail: Says what you believe, now that the reader can see why.
            starter: That is why I believe that …
          - name: Give the evidence
            detail: Gives facts of the kind that this reader already trusts.
            starter: Your own records show that …
        breakingMistake: Switching to attack, which takes back everything you have just granted.
      - role: Shared solution
        term: Conclusion
        job: close
        weight: 3
        purpose: Builds one proposal out of both positions.
        moves:
          - name: Propose an action
            detail: Describes an action that takes something from each view.
            starter: Could we try …, while keeping …?
          - name: Show what each keeps
            detail: Says what each side gains and what each gives up.
            starter: You would keep …, and we would give up …
        breakingMistake: Presenting your original demand, unchanged, and calling it a compromise.
