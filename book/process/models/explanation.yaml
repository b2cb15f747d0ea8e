title: The Hole on Cannery Road
note: An invented essay. Its road and writer are made up, though this is how potholes form where winters freeze.
paragraphs:
  - text: >-
      {1|One morning in March, a hole the size of a roasting pan appeared on Cannery Road, and I found it with
      my front wheel.} I had ridden over the same spot the evening before. It seemed that the road had failed
      overnight, but the work had been going on under my tires since November. {2|A pothole is the last step
      in a winter-long process, in which water, frost and traffic turn a thin crack into a pit.}
    broken: >-
      Roads are always changing, and many things happen to them over the years. Potholes are part of this
      process.
    repaired: >-
      Roads can change a great deal in one winter. A pothole is the end of a process that starts in the fall,
      with a thin crack.
    reason: >-
      “Always changing” has no first stage and no last one, so the essay could begin or stop anywhere. The
      repair names both ends: a crack and a hole.
  - text: >-
      {1|A road has three layers. On top is a thin sheet of asphalt, under that is a bed of packed gravel, and
      under that is soil.} The bed carries the weight of the traffic. The asphalt is its raincoat, and keeps
      it dry until age opens a crack. {2|After that, all that is needed is rain and a temperature that keeps
      crossing the freezing point.}
    broken: >-
      A road is a layer of asphalt with a few cracks in it. The trouble starts when rain reaches the bed.
    repaired: >-
      A road is a layer of asphalt, with a few cracks in it, lying on a bed of gravel. The trouble starts when
      rain reaches the bed.
    reason: >-
      “The bed” turns up as though the reader had already met it. The repair puts the part in its place before
      anything happens to it.
  - text: >-
      {1|In the first stage, water gets under the road and lifts it.} {2|The autumn rain runs down through the
      crack and soaks the gravel and the soil. When the ground freezes, that water swells, just as it does in
      a can of soda forgotten in the freezer. The ice also draws more moisture up from the soil below, so it
      goes on thickening for as long as the cold lasts. It has nowhere to go but up, and it raises the asphalt
      into a low hump, which stretches the crack wider. Then comes a mild day. The ground thaws from the top
      down, so the melted ice cannot drain through the frozen soil beneath it. It stays where it is and turns
      the firm bed to something like oatmeal. The next freeze finds a wider crack and more water to work with,
      and it lifts the road a little farther.} {3|By the end of the winter, a stiff lid of asphalt is lying
      over a wet hollow, with almost nothing holding it up.}
    broken: >-
      Rain gets under the asphalt. Then it freezes. Then there is a hump in the road, and then there is a
      hollow.
    repaired: >-
      Rain gets under the asphalt. When it freezes, it swells and pushes the road into a hump. When that ice
      melts, it leaves a hollow where it stood.
    reason: >-
      A row of “thens” can be memorized without being understood. In the repair, each event is the reason for
      the next.
  - text: >-
      {1|The lid holds until it meets one wheel more than it can bear.} Asphalt is strong when it is pressed
      against something and weak when it is bent, and now every passing car bends it. Small cracks spread and
      join until the surface looks like an alligator’s back. {2|Then, at perhaps five in the morning, a loaded
      truck comes down to the cannery. Its front tire pushes the lid into the hollow, and the cracks snap
      through. Muddy water squirts up between the pieces, carrying some of the bed with it. Half a second
      later the rear tires catch the loose pieces and flick them toward the curb. Each vehicle that follows
      drops over the new edge and breaks off a little more, so that a gap as small as a saucer can be a foot
      wide by breakfast.} The truck gets the blame, but it only finishes the job. {3|Without the water, the
      bed would have stayed firm. Ten feet away, where there was no crack to let the rain in, the same truck
      does no harm at all.}
    broken: >-
      By March, the asphalt is lying over a hollow. Next, drive a heavy truck across it and be sure to knock
      out the loose pieces.
    repaired: >-
      By March, the asphalt is lying over a hollow. Next, a heavy truck drives across it and knocks out the
      loose pieces.
    reason: >-
      The commands suddenly put the reader to work making a pothole. In an explanation, the thing that acts is
      the subject of the sentence.
  - text: >-
      {1|That was the hole I met at seven, already filling with rain and soaking the bed around it for the
      next round.} A crew shoveled asphalt into it that week, and by May it was back. {2|I used to think that
      such crews were careless, but a quick patch only puts a new lid on the same wet hollow. The useful crew
      is the one that comes in September and dribbles tar along cracks in a road that looks fine.}
    broken: >-
      I began by asking where a pothole comes from. Water, frost and traffic, then, are the reason that road
      repair takes so much of a city’s budget.
    repaired: >-
      I began by asking where a pothole comes from. Water, frost and traffic, then, are the reason that a road
      can look whole one evening and have a hole in it by morning.
    reason: >-
      The essay promised a pothole and delivered a budget, which none of its stages explained. The repair
      arrives at the thing that the reader was shown at the start.
