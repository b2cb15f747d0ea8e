breaksWhen: The objection is raised and never answered.
arrangements:
  - id: classical
    name: Classical order
    chooseWhen: Your reader is undecided and willing to hear a case.
    rows:
      - role: Dispute and claim
        job: claim
        weight: 2
        purpose: Shows what people disagree about and takes one side.
        moves:
          - name: Show the trouble
            detail: Puts one real sign of the problem in front of the reader.
          - name: Name the dispute
            detail: Says what has to be decided and who is on each side.
          - name: State your claim
            detail: Says in one sentence who should do or believe what, and why.
        breakingMistake: Announcing the topic without taking a side, so the reasons have nothing to hold up.
      - role: Background
        job: context
        weight: 2
        purpose: Gives the few facts a newcomer needs in order to judge.
        moves:
          - name: Say how things stand
            detail: Reports the present rule or situation in words both sides would accept.
          - name: Say what has changed
            detail: Points to the event that makes the question worth asking now.
        breakingMistake: Telling the subject’s whole history, including facts that no later paragraph uses.
      - role: First reason
        job: support
        weight: 3
        repeats: Once for each further reason, building toward the strongest.
        purpose: Wins some early agreement with the reason that is easiest to accept.
        moves:
          - name: State the reason
            detail: Finishes the sentence “My claim is right because…”
          - name: Show the evidence
            detail: Gives a count, record or observation and says where it came from.
          - name: Tie it to the claim
            detail: Explains why that evidence should affect the decision.
        breakingMistake: Offering the claim itself, reworded, as the reason to believe it.
      - role: Strongest reason
        job: support
        weight: 4
        purpose: Gives the most room to the reason that would be hardest to refuse.
        moves:
          - name: Raise the stakes
            detail: States a new reason and says why it matters more than the last.
          - name: Follow one case
            detail: Stays with one person or event long enough to show the cost.
          - name: State the principle
            detail: Names the belief, shared with the reader, that makes the case count.
        breakingMistake: Making the first reason over again, so the argument grows longer and no stronger.
      - role: Best objection
        job: turn
        weight: 3
        repeats: Once for each serious objection, each followed by its reply.
        purpose: Gives the other side its strongest case.
        moves:
          - name: Name the objector
            detail: Says who disagrees and what they are responsible for.
          - name: State their case
            detail: Puts the objection in its holder’s own terms, with their evidence.
          - name: Show what they protect
            detail: Names the good thing that could be lost if you get your way.
        breakingMistake: Choosing a weak objection because it is easy to answer.
      - role: Reply
        job: claim
        weight: 4
        purpose: Meets that same objection and shows that the claim still stands.
        moves:
          - name: Grant what is true
            detail: Says plainly which part of the objection is correct.
          - name: Answer the point
            detail: Shows, with evidence, why that part does not settle the question.
          - name: Adjust the claim
            detail: Adds the limit or condition that the objection has earned.
        breakingMistake: Going back to your own reasons and leaving the objection unanswered.
      - role: Consequence
        job: close
        weight: 2
        purpose: Shows what follows once the reader accepts the claim.
        moves:
          - name: Name the next step
            detail: Says who can act and what they can do first.
          - name: Show what follows
            detail: Pictures the result, including something the opening could not yet see.
        breakingMistake: Retreating to “both sides have a point” and giving up the claim.
  - id: rogerian
    name: Rogerian order
    chooseWhen: Your reader already disagrees, and you need to go on living or working together.
    rows:
      - role: Shared problem
        job: context
        weight: 2
        purpose: Describes a difficulty that both sides want solved.
        moves:
          - name: Describe the problem
            detail: Says what is going wrong without saying who is to blame.
          - name: Show who it touches
            detail: Names a cost that falls on each side.
        breakingMistake: Opening with your demand, so the reader starts defending before you have listened.
      - role: Their view
        job: turn
        weight: 3
        repeats: Once for each group with a different view.
        purpose: Shows that you understand the reader’s position.
        moves:
          - name: State their position
            detail: Puts it in words they would be willing to sign.
          - name: Trace their reasons
            detail: Tells what they have seen or been through that led them there.
        breakingMistake: Slipping rebuttals into the summary, so their view is never heard whole.
      - role: Where they are right
        job: turn
        weight: 2
        purpose: Marks out the ground on which their view holds.
        moves:
          - name: Give a case they win
            detail: Describes a situation in which you would decide as they do.
          - name: Name the shared value
            detail: Says what they are protecting that you also want to keep.
        breakingMistake: Granting something so small that the final proposal can ignore it.
      - role: Your view
        job: claim
        weight: 4
        purpose: Sets your position beside theirs and shows where it holds.
        moves:
          - name: Start from that value
            detail: Points to a person or case that their view cares about and misses.
          - name: State your position
            detail: Says what you believe, now that the reader can see why.
          - name: Show your evidence
            detail: Gives facts of the kind that this reader already trusts.
        breakingMistake: Switching to attack, which takes back everything you have just granted.
      - role: Shared solution
        job: close
        weight: 3
        purpose: Builds one proposal out of both positions.
        moves:
          - name: Propose a plan
            detail: Describes an action that takes something from each view.
          - name: Show what each keeps
            detail: Says what each side gains and what each gives up.
        breakingMistake: Presenting your original demand, unchanged, and calling it a compromise.
