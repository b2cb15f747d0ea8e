title: Ten Inches Away
note: An invented essay. Its building and people are made up.
paragraphs:
  - text: >-
      {1|A neighbor, most of us would say, is anyone who lives close by.} {2|By that measure nobody is more my
      neighbor than the man in 2B. His bed is ten inches from mine, with a wall between, and I could not pick
      him out of a line at the bus stop.} This never bothered me until my knee surgery last winter, when a
      nurse asked whether I had a neighbor who would know if I fell. {3|My answer would decide whether I could
      go home that night}, and she was clearly asking about more than a wall.
    broken: >-
      The dictionary says that a neighbor is someone who lives near you. That is true of the man in the next
      apartment, whose bed is ten inches from mine.
    repaired: >-
      The dictionary says that a neighbor is someone who lives near you. Yet I would not even recognize the
      man in the next apartment, whose bed is ten inches from mine.
    reason: >-
      If the usual meaning works, the essay is finished in its first sentence. One case that it gets wrong
      gives the next five paragraphs a problem to solve.
  - text: >-
      I have had time since then to work out what she meant. {1|Neighbors are found among the people who share
      your street or building,} but the address only makes a person eligible. {2|A neighbor is a person who
      shares your place, notices how you are doing and acts on it unasked.} {3|I am leaving aside the
      religious sense, in which every human being is my neighbor.} I respect that as a way to live, but the
      nurse had one line on her form, and she needed a name.
    broken: >-
      An address is not enough to make a neighbor. A neighbor is a person who touches your life in some way,
      large or small.
    repaired: >-
      An address is not enough to make a neighbor. A neighbor is a person who shares your street or building,
      notices how you are doing and acts on it unasked.
    reason: >-
      “Touches your life” takes in dentists, cousins and singers on the radio. The repair leaves people out,
      so there can be a near miss and a hard case.
  - text: >-
      {1|The meaning has three parts: sharing a place, noticing and acting unasked.} None of them can be
      spared. {2|Take away the shared place and you have my friend Yesenia, who can hear in one “hello” that
      something is wrong, but who lives two buses away and will never smell smoke in my hallway. Take away the
      noticing and you have a well-meaning nuisance, like the couple who once left me a plate of walnut
      cookies after I had twice mentioned my allergy. Take away the acting and you have a spectator, the face
      at the window that knows exactly how long your car has had a flat tire.} {3|People often want to add a
      fourth part, friendliness. They picture waving, and long talks by the mailboxes. Friendliness is
      pleasant, but a neighbor can do the whole job without it.} I know this because of the woman upstairs.
    broken: >-
      I have said that a neighbor shares your place, notices and acts unasked. The meaning therefore has three
      parts: being cheerful, keeping a tidy doorway and staying for years.
    repaired: >-
      I have said that a neighbor shares your place, notices and acts unasked. The meaning therefore has three
      parts: the sharing, the noticing and the acting.
    reason: >-
      Cheerfulness and tidy doorways were never in the definition, so the reader now holds two and cannot tell
      which one the cases must pass. The repair takes its traits from the meaning already given.
  - text: >-
      {1|The best neighbor I have is Mrs. Dragan in 3A, who does not like me.} She has complained about my
      music, my bicycle and my onions. {2|But on my third morning home from the hospital, she came down and
      banged on the door because she had not heard my shower run. I was on the bathroom floor, unhurt and
      unable to get up. She fetched the landlord’s key, hauled me onto a chair and told me that the place was
      filthy.} {3|She shares my building so closely that she knows its pipes. She noticed a silence, and she
      acted when nobody had asked her to.} I had given the nurse her name, guessing that anyone who could hear
      my music would hear me fall.
    broken: >-
      Mrs. Dragan, who lives upstairs, is a true neighbor. She is a wonderful person with a heart of gold.
    repaired: >-
      Mrs. Dragan, who lives upstairs, is a true neighbor. She noticed one morning that my shower had not run,
      and she came down unasked to bang on my door.
    reason: >-
      The praise would fit an aunt or a teacher equally well. A case marks the center of the word only when
      the reader can see each trait in it.
  - text: >-
      {1|My landlord, Mr. Pruitt, looks like a better candidate.} He is far nicer than Mrs. Dragan, and he
      always remembers my name. {2|He lives on the ground floor, and he notices everything.} He saw my
      crutches on the first day and said that he hoped the front steps would not be too much for me, with all
      the ice. Then he went inside. When I sent a written request, he salted the steps within the hour, as the
      lease requires. {3|Mr. Pruitt will do whatever he is properly asked to do, and he does nothing unasked.
      That makes him a good landlord, and it stops him just short of being a neighbor.}
    broken: >-
      Not everyone is a neighbor. A stranger overseas does not share my building, has never noticed me and has
      done nothing for me.
    repaired: >-
      Not everyone is a neighbor. My landlord shares my building and notices everything, but he does nothing
      for me until he is asked.
    reason: >-
      The stranger lacks all three traits, so ruling him out teaches nothing about the edge. The landlord
      lacks exactly one.
  - text: >-
      {1|The hard case is Amos, our mail carrier. He saw my letters piling up and began bringing them to the
      second floor, which is no part of his job. Yet he sleeps in another town, and he comes here only because
      he is paid to.} Does he share our street? He has walked it five days a week for twenty years, and he
      knows which gate sticks and whose dog has died. {2|I count him in. Sharing a place means spending your
      days where another person’s troubles can be seen, and Amos has seen more of this street than I have.}
      {3|But if a man can become a neighbor without living here, then I can live here without becoming one.
      The word names something I would have to do, and so far the man in 2B has no neighbor on my side of the
      wall.} He has been coughing since Tuesday. This morning I bought lemons and honey, and when I hear him
      get up, I am going to knock.
    broken: >-
      Our mail carrier notices our troubles and helps unasked, but he lives in another town. Is he a neighbor?
      The word means something different to everyone.
    repaired: >-
      Our mail carrier notices our troubles and helps unasked, but he lives in another town. Is he a neighbor?
      I count him in, because a man who has walked a street for twenty years shares it.
    reason: >-
      The essay spent five paragraphs building a test. Refusing to use it on the one hard case tells the
      reader that it does not work. The repair decides, and names the trait that settles it.
