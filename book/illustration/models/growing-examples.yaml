title: The Step at Dunmore Pharmacy
note: An invented essay. Its town, businesses and people are made up.
paragraphs:
  - text: >-
      Our town has no locked gates or rude signs, and nobody in it has ever told my grandfather to go away. He
      is eighty-one and uses a power wheelchair. {1|Last year I ran errands with him every week, and I began
      keeping a list of the places where we had to turn around.} {2|Small design choices, made without any ill
      will, shut people out of ordinary life.}
    broken: >-
      Running errands with my grandfather has made me notice small design choices. This essay will give some
      examples of them.
    repaired: >-
      Running errands with my grandfather has made me notice small design choices. Without any ill will, they
      shut people out of ordinary life.
    reason: >-
      Any doorknob on earth is an example of a design choice. The repair names a pattern that a case can fit
      or fail to fit.
  - text: >-
      {1|Three of these choices stop him on a single block of Garnet Street.} {2|The credit union has a round
      brass doorknob that his stiff fingers cannot turn. The café prints its menu in pale gray letters the
      size of rice grains. At the corner, the button for the walk signal stands in a flower bed, a foot beyond
      his reach.} Each of these probably looked fine to the person who chose it. {3|Each is a small choice,
      and each one shuts him out of something that I do without thinking.}
    broken: >-
      Small design choices shut my grandfather out. For example, many businesses are hard to use, and older
      people face all sorts of barriers.
    repaired: >-
      Small design choices shut my grandfather out. For example, the credit union has a doorknob that he
      cannot turn, and the café has a menu that he cannot read.
    reason: >-
      “For example” is followed by two more generalizations, so the reader hears the claim three times and
      never sees it. A stranger could go and find the doorknob and the menu.
  - text: >-
      {1|I might have decided that this was a problem of old age and old streets, until I saw it happen to a
      healthy nineteen-year-old on our college’s new website.} {2|My classmate Thuy Le tried to register for
      spring classes, and the form told her that a last name must have at least three letters. It asked her to
      enter a valid one. By the time the help desk answered, two days later, the only statistics section that
      fit her work schedule was full.} Some programmer had written that rule to catch typing mistakes. {3|It
      was the brass doorknob again: a small choice that worked for whoever made it, and shut out a person
      nobody had pictured.}
    broken: >-
      Small design choices shut my grandfather out of the shops on Garnet Street. The pattern reaches further,
      too. One more shop on that street has a doorknob that he cannot turn.
    repaired: >-
      Small design choices shut my grandfather out of the shops on Garnet Street. The pattern reaches further,
      too. Our college’s new website rejects my classmate Thuy Le because her last name is too short.
    reason: >-
      With the same man on the same street, a reader can still blame one old block. The repair changes both
      the person and the place, and the pattern survives.
  - text: >-
      {1|The choice that did the most harm is one step, five inches high, at the door of Dunmore Pharmacy,
      where my grandfather gets his heart medicine.} His chair cannot climb the step and is too heavy for me
      to lift. {2|So he raps on the window with his ring, and waits until the pharmacist, Ms. Rahimi, can
      leave the counter. She brings the bag out to the sidewalk, in any weather, and she is always kind. Last
      October she brought out his first refill of a new pill and asked whether he had any questions. Two women
      from his church were standing at the bus stop, a few feet away. He said no. He did have a question. The
      pills were sending him to the bathroom all night, and he was not going to say so in front of them.
      Inside the pharmacy, twenty feet from where he sat, there is a private booth for exactly that
      conversation.} {3|Instead he quietly stopped taking the pills, and three weeks later he was in the
      hospital with his ankles swollen over his shoes.} The answer, when he finally got it, was to take them
      in the morning. I told Ms. Rahimi afterward, and she was horrified. In nine years, she said, nobody had
      ever complained about the step. {4|That is how such a choice survives. From inside the store, it looked
      as though he was being served.}
    broken: >-
      One step keeps my grandfather’s wheelchair out of the pharmacy, so he gets his pills on the sidewalk.
      Last October, two women from his church were standing nearby. They had both been at his birthday dinner,
      where he made a wonderful fish stew.
    repaired: >-
      One step keeps my grandfather’s wheelchair out of the pharmacy, so he gets his pills on the sidewalk.
      Last October, two women from his church were standing nearby. He would not ask a private question in
      front of them, so he went home without the answer.
    reason: >-
      The stew belongs to the man, but it has nothing to do with the step. In the repair, the same two women
      show what being kept outside has cost him.
  - text: >-
      {1|Five examples from one town cannot show how many people are shut out, and I know that some barriers
      are costly to remove.} These five are fairly cheap. A lever handle, a reprinted menu, a few paving
      stones, one changed line of code and a short ramp would deal with them all. {2|They have lasted because
      the people they shut out seldom make a scene. Those people wait outside or go home, and the people
      inside see a place that works for everyone who is there.} {3|So a place with no complaints is where I
      would look next. At the gym where I work, members sign in on a screen bolted five feet up the wall. My
      manager says that it has never been a problem, since none of our members uses a wheelchair.} I have
      asked him why he thinks that is.
    broken: >-
      I have described five barriers in one town. They prove that every designer is thoughtless and every
      building shuts people out.
    repaired: >-
      I have described five barriers in one town. They cannot tell us how many others there are, but they show
      how easily one goes unnoticed.
    reason: >-
      A reader who knows one thoughtful designer can dismiss “every,” and the essay with it. The repair keeps
      the claim to a size that five examples can hold up.
