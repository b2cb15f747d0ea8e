title: The Water Was Gone by Morning
note: An invented essay. Its street, people and figures are made up.
paragraphs:
  - text: >-
      {1|Five years ago, on the ninth of September, Heron Street had the only one of its floods that ever
      climbed out of the basements and into the living rooms.} It was on the news for forty seconds. Nobody
      was hurt, the reporter said, and the water was gone by morning. {2|That one night ruined some carpets
      and moved a bus route, but its worst effect could not have been filmed: it left the owners with houses
      that they cannot sell.}
    broken: >-
      Five years ago, Heron Street had its worst flood. It happened because a marsh had been paved and a drain
      had been neglected.
    repaired: >-
      Five years ago, Heron Street had its worst flood. It ruined carpets, moved a bus route and left the
      owners unable to sell their houses.
    reason: >-
      “Because” points backward and promises an essay about causes. The repair faces the way that the
      following paragraphs will travel.
  - text: >-
      {1|Before that night, a wet basement was the street’s private joke, and people kept their good things
      upstairs. The Number 9 bus ran the whole length of the street every twenty minutes. A house there
      usually sold in about a month, as one did on Quarry Street, a block over.} Not everything was going
      well. {2|The bus had already lost its Sunday service, and house sales were beginning to slow all over
      the city.} I do not blame the flood for either.
    broken: >-
      To see what the flood did to Heron Street’s bus service and house sales, we must look back. The street
      was named for a bird, and it once had gas lamps.
    repaired: >-
      To see what the flood did to Heron Street’s bus service and house sales, we must look back. The street
      had a bus every twenty minutes, and its houses sold in about a month.
    reason: >-
      The bird and the lamps belong to the past, but the flood changed neither. The repair gives two measures
      that later paragraphs can take again.
  - text: >-
      {1|The families at the low end felt it first, and by noon the next day their carpets and furniture were
      lying on the curb.} Muddy water had stood on the ground floors for six hours, and nothing soft could be
      saved. {2|From my aunt Noor’s block alone, the city hauled away the carpets of fourteen houses, nine
      sofas and a piano. Her share of the damage came to $6,000.} This was the part that everyone understood.
      A church brought fans, cousins came with tools, and by Thanksgiving most of the rooms looked better than
      before.
    broken: >-
      The flood ruined the carpets in fourteen houses. My aunt’s was green wool. The one next door was beige
      and nearly new, and the one beyond that had a pattern of roses. All were replaced by Thanksgiving.
    repaired: The flood ruined the carpets in fourteen houses. All were replaced by Thanksgiving.
    reason: >-
      Every reader knows that floods spoil carpets. One count is enough, and it saves the space for effects
      that the reader could not have guessed.
  - text: >-
      {1|The flood also took the bus away from people who never got their feet wet.} Larch Court, a building
      for retired people, stands at the high end of the street, and most of its tenants slept through the
      storm. {2|But at the low end, the water had washed the gravel out from under the pavement. The city’s
      engineers patched the hollow and closed that block to heavy vehicles, so the Number 9 was sent around by
      Mill Avenue. The stop outside Larch Court became a stop half a mile away.} It stayed there for two
      years, until the road was rebuilt. Mr. Ostrowski, who walks with two canes, had been riding to the chess
      tables in the park every afternoon. He told me that he learned to play against his phone.
    broken: >-
      The flood reached people at the dry end of the street, too. A month after it, the elevator in their
      building broke down.
    repaired: >-
      The flood reached people at the dry end of the street, too. It weakened the road so badly that their bus
      had to be sent another way.
    reason: >-
      The elevator failed after the flood, and nothing shows that it failed because of it. The repair chooses
      a change that can be traced to the water, step by step.
  - text: >-
      {1|Five years later, the carpets and the bus are back, but the fourteen houses are almost impossible to
      sell.} Six have been put on the market, and only one has found a buyer. My aunt, who meant to retire
      near her daughter, has lowered her price three times. {2|Nobody had ever reported a wet basement, but a
      wet living room meant an inspector, and the inspector’s report put the block on the city’s flood map.
      Now a bank will not lend on those houses unless the buyer takes out flood insurance, at about $300 a
      month. Young couples admire my aunt’s new floor, go home to do the arithmetic, and do not call. No
      repair that she can make will take her off the map.} {3|I wondered whether I was only seeing the slow
      market that has troubled the whole city. But Quarry Street has the same brick houses, the same school
      and the same market, and it stayed dry. Seven houses have been offered there since the flood, and all
      seven sold within three months.}
    broken: >-
      Since the flood, five of the six houses offered on Heron Street have failed to sell. Soon the whole
      block will be abandoned, crime will move in, and the city itself will begin to die.
    repaired: >-
      Since the flood, five of the six houses offered on Heron Street have failed to sell. Their owners are
      still living in them, and my aunt has lowered her price three times.
    reason: >-
      This is a slippery slope: each disaster is only possible, yet each is treated as certain to bring the
      next. The repair stays with what has happened, which is serious enough.
  - text: >-
      {1|The carpets cost the street one autumn, and the bus cost Larch Court two years. The unsold houses
      matter most, because that loss has no end date.} Yet nearly all the help went to the carpets. {2|The
      city’s report lists the flood as minor, and it was written after ten days. A city that wants to know
      what a flood costs should send someone back after five years.} My aunt would be glad to talk. She will
      be at the same address.
    broken: >-
      The flood cost a building its bus and left fourteen families with houses that they cannot sell. All in
      all, it brought the street closer together.
    repaired: >-
      The flood cost a building its bus and left fourteen families with houses that they cannot sell. All in
      all, it did its worst harm long after the water had gone.
    reason: >-
      Nothing in the essay shows neighbors growing closer, so that verdict comes from nowhere. The repair
      draws its judgment from the effects that were traced.
