title: The Step at Dunmore Pharmacy
note: An invented essay. Its town, businesses and people are made up.
paragraphs:
  - text: >-
      Our town has no locked gates or rude signs, and nobody in it has ever told my grandfather to go away. He
      is eighty-one and uses a power wheelchair. {1|Last year I ran errands with him every week, and I began
      keeping a list of the places where we had to turn around.} {2|Small design choices, made without any ill
      will, shut people out of ordinary life every day.}
    broken: Design is all around us, and it affects people in many ways. This essay will give some examples.
    sound: Small design choices, made without any ill will, shut people out of ordinary life every day.
    reason: Anything at all could be an example of “design affects people.” The sound version names a pattern that a case can fit or fail to fit.
  - text: >-
      {1|One block of Garnet Street is enough to show how common this is.} {2|The credit union has a round
      brass doorknob that his stiff fingers cannot turn. The café prints its menu in pale gray letters the
      size of rice grains. At the corner, the button for the walk signal stands in a flower bed, a foot beyond
      his reach.} Each of these probably looked fine to the person who chose it. {3|Each is a small choice,
      and each one shuts him out of something that I do without thinking.}
    broken: For example, many places are hard to use. Businesses often fail to consider their customers, and older people face all sorts of barriers.
    sound: The credit union has a round brass doorknob that his stiff fingers cannot turn.
    reason: The words “for example” are followed by three more generalizations. The reader has now heard the claim four times and has not seen it once.
  - text: >-
      I might have decided that this was a problem of old age and old streets, until {1|I saw it happen to a
      healthy nineteen-year-old on our college’s new website}. {2|My classmate Thuy Le tried to register for
      spring classes, and the form told her that a last name must have at least three letters. It asked her to
      enter a valid one. By the time the help desk answered, two days later, the only statistics section that
      fit her work schedule was full.} Some programmer had written that rule to catch typing mistakes. {3|It
      was the brass doorknob again: a small choice that worked for whoever made it, and shut out a person
      nobody had pictured.}
    broken: The shoe store on Garnet Street also has a doorknob that my grandfather cannot turn.
    sound: I might have decided that this was a problem of old age and old streets, until I saw it happen to a healthy nineteen-year-old on our college’s new website.
    reason: It is the same man, street and obstacle as before. A reader who thinks that the trouble is one old block has been given no reason to think again.
  - text: >-
      The case that I think about most is the smallest. {1|My grandfather gets his heart medicine at Dunmore
      Pharmacy, which has one step at its door, five inches high.} His chair cannot climb it and is too heavy
      for me to lift. {2|So he raps on the window with his ring, and waits until the pharmacist, Ms. Rahimi,
      can leave the counter. She brings the bag out to the sidewalk, in any weather, and she is always kind.
      Last October she brought out his first refill of a new pill and asked whether he had any questions. Two
      women from his church were standing at the bus stop, a few feet away. He said no.} He did have a
      question. The pills were sending him to the bathroom all night, and he was not going to say so in front
      of them. Inside the pharmacy, twenty feet from where he sat, there is a private booth for exactly that
      conversation. {3|Instead he quietly stopped taking the pills, and three weeks later he was in the
      hospital with his ankles swollen over his shoes.} The answer, when he finally got it, was to take them
      in the morning. I told Ms. Rahimi afterward, and she was horrified. In nine years, she said, nobody had
      ever complained about the step. {4|That is how such a choice survives. From inside the store, it looked
      as though he was being served.}
    broken: My grandfather has gone to Dunmore Pharmacy since he left the navy, where he was a cook. He still makes a wonderful fish stew, and last October the whole family came over for it.
    sound: Two women from his church were standing at the bus stop, a few feet away. He said no.
    reason: The navy and the stew belong to the man, but they have nothing to do with the step. The longest paragraph is where a reader most easily forgets what is being shown.
  - text: >-
      {1|Five examples from one town cannot show how many people are shut out, and I know that some barriers
      are costly to remove.} These five are fairly cheap. A lever handle, darker ink, a few paving stones, one
      changed line of code and a short ramp would deal with them all. {2|They have lasted because the people
      they shut out seldom make a scene. Those people wait outside or go home, and the people inside see a
      place that works for everyone who is there.} {3|So a place with no complaints is where I would look
      next. At the gym where I work, members sign in on a screen bolted five feet up the wall. My manager says
      that it has never been a problem, since none of our members uses a wheelchair.} I have asked him why he
      thinks that is.
    broken: These examples prove that designers never think about anyone else and that every building shuts people out.
    sound: Five examples from one town cannot show how many people are shut out, and I know that some barriers are costly to remove.
    reason: A reader who can think of one thoughtful designer can now dismiss the whole essay. The limit keeps the claim to a size that the examples can hold up.
