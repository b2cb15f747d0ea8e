title: Why Heron Street Floods
note: An invented essay. Its street, people and records are made up.
paragraphs:
  - text: >-
      My aunt Noor keeps her washing machine on cinder blocks. {1|Her end of Heron Street has flooded seven
      times in the past ten years.} The latest was in June, when I helped her bail out the basement. {2|Yet in
      her first twenty years there it never flooded once, and Quarry Street, one block over and just as low,
      still stays dry.} The same rain falls on both. {3|Sudden storms set off the floods and a blocked drain
      makes them worse, but the deepest cause is a parking lot, half a mile uphill, that used to be a marsh.}
    broken: Floods have troubled people all over the world since ancient times. Why do they happen?
    repaired: Floods have troubled one end of Heron Street seven times in ten years. Why do they happen?
    reason: >-
      Floods in general have no single explanation, so the writer could never finish the search. One street
      and ten years make a question that evidence can answer.
  - text: >-
      {1|Most of the neighbors blame the apartment building on the corner, which opened the spring before the
      first flood.} Their theory is that sixty new households overloaded the pipes, and the timing makes it
      easy to believe. I believed it too. {2|But if the building were the cause, its water would have to reach
      the street’s storm drain.} I asked at the public works office, where an engineer named Mr. Baptiste
      unrolled the plans for me. {3|The building’s sinks and showers empty into a separate sewer, and its roof
      drains the other way, toward the river. None of its water comes down Heron Street.} The building merely
      arrived at about the same time as the floods, and it was the change that everyone could see from the
      porch.
    broken: >-
      The apartment building opened in April, and the street first flooded in August. Clearly, then, the
      building caused the flooding.
    repaired: >-
      The apartment building opened in April, and the street first flooded in August. But the building drains
      the other way, toward the river, so it cannot have caused the flooding.
    reason: >-
      Two dates show only which came first, and treating them as proof is the post hoc fallacy. The repair
      asks whether the water had a route, and finds that the search must go on.
  - text: >-
      {1|What sets off each flood is a short, violent storm.} My aunt writes the floods on her calendar, and
      all seven fell on days when the airport recorded more than an inch of rain in an hour. {2|Rain that fast
      reaches the low end of the street more quickly than the drain can swallow it, so it rises over the curb
      and runs down her basement steps.} {3|However, the airport recorded such storms just as often in her
      twenty dry years. The storms explain which days the street floods, but they cannot explain why the
      flooding began.}
    broken: >-
      All seven floods on Heron Street came during violent storms. The storms explain the flooding completely.
    repaired: >-
      All seven floods on Heron Street came during violent storms. The storms explain which days it floods,
      but not why the same storms used to leave it dry.
    reason: >-
      Calling the question settled makes the next two paragraphs look unnecessary. The repair gives the
      trigger its share and names what is still unexplained.
  - text: >-
      {1|The storms do more harm because the street’s one drain is usually half blocked.} Until six years ago
      the city cleared it every season, and now the crew comes once a year. When I looked in May, I could see
      only four of the grate’s nine slots. {2|The first rush of a storm sweeps leaves and wrappers down the
      gutter and presses them flat against the bars, so water that could have drained away is already standing
      in the street when the worst arrives.} For a while I thought this was the whole answer. Then my aunt
      told me about the storm two summers ago, when she had raked the grate clean that very morning. {3|With
      the drain clear, her basement took three inches of water instead of the usual eight. That is a large
      difference, but the basement still flooded.}
    broken: >-
      The street’s one drain is seldom cleaned. In a storm, this definitely plays a role in the flooding.
    repaired: >-
      The street’s one drain is seldom cleaned. In a storm, old leaves are pressed flat against its bars, and
      the water that cannot get through rises over the curb.
    reason: >-
      “Plays a role” claims a connection without showing one. In the repair, the reader can watch the storm
      and the drain act together.
  - text: >-
      {1|Even a clean drain gets more water than it was built for, because the hill above it has lost its
      marsh. Mr. Baptiste showed me the place on the city’s old map, marked with little tufts of grass: twelve
      acres, paved for the Northgate shopping center eleven years ago.} {2|The marsh used to hold a storm like
      a sponge and let it go over several days. Asphalt holds almost nothing, so the same rain now leaves the
      hill in minutes, pours into the old marsh ditch, and enters a pipe that was sized for a trickle. That
      pipe runs under Heron Street. A clear grate helps for the first few minutes of a storm. Then the hill’s
      water fills the pipe, and the street’s own rain has nowhere to go.} In June I saw water coming up
      through the bars, carrying a Northgate receipt. Unlike the apartments, the parking lot has both the
      right date and a route to my aunt’s door. {3|It explains why the floods began when they did, and also
      why Quarry Street escapes: the drain there is just as neglected, but it feeds a different pipe.}
    broken: >-
      Behind the storms and the blocked drain lies a deeper cause. Heron Street floods because modern society
      has no respect for nature.
    repaired: >-
      Behind the storms and the blocked drain lies a deeper cause. Heron Street floods because the marsh that
      once held back its water was paved for a parking lot.
    reason: >-
      Society is the same one block over, where the basements are dry. The paved marsh can explain why this
      street floods and the next one does not.
  - text: >-
      The three causes do not deserve equal blame. {1|The storm picks the day and the drain adds to the depth,
      but the lost marsh is why there is a flood at all.} {2|I cannot say exactly how much water the lot sends
      down, because nobody has measured it,} and one raked grate is a small experiment. Still, I know enough
      to think that the neighbors’ petition for more drain cleaning asks for too little. At best it would win
      them shallower floods. {3|To be dry, they need a holding pond at Northgate that does what the marsh once
      did for free.} The people who park up there have no idea that they are connected to anyone’s basement.
      Until this summer, my aunt did not know it either, and she has been buying her cinder blocks from the
      hardware store on that lot.
    broken: >-
      The flooding has three causes: the storms, the blocked drain and the lost marsh. All of them are
      important.
    repaired: >-
      The flooding has three causes. The storm picks the day and the blocked drain adds to the depth, but the
      lost marsh is why there is a flood at all.
    reason: >-
      The essay dug down through three levels, and “all of them are important” flattens them into a list.
      Ranking them tells the reader whether to buy a rake or build a pond.
