title: The Shoe That Looked Fine
note: An invented essay. Its store and people are made up, though running shoes are built this way.
paragraphs:
  - text: >-
      At the store where I work, we keep {1|a running shoe that has been sawed in half. Its task was to get a
      foot safely through some eight hundred landings a mile.} {2|Divided by the job that each layer does,} it
      has three parts: {3|an upper that holds, an outsole that grips and a midsole that cushions.}
      {4|Customers judge a shoe by the two parts that they can see, but its life depends on the third.}
    broken: 'A running shoe has three main parts: the upper, the outsole and the trail shoe.'
    repaired: 'A running shoe has three main parts: the upper, the outsole and the midsole.'
    reason: >-
      A trail shoe is a kind of running shoe, with an upper and an outsole of its own. In the repair, each
      item is a part, and together they make one shoe.
  - text: >-
      {1|The part that sells the shoe is the upper, which is everything above the sole: the cloth, the tongue,
      the laces and the stiff cup behind the heel.} People choose it for its color, but {2|its job is to keep
      the foot over the middle of the sole. It is knitted loosely at the toes, which spread and sweat, and
      tightly at the sides, where the laces pull it around the arch like a bandage. The cup keeps the heel
      from sliding off the back.} {3|Anyone who has run for a bus in flip-flops knows what it is to go without
      an upper. The sole is still there, but it lands in one place and the foot in another, and the toes wear
      themselves out trying to hold on.}
    broken: >-
      The upper is the cloth top of a running shoe. It is tightly knitted at the sides and comes in orange,
      silver and blue.
    repaired: >-
      The upper is the cloth top of a running shoe. It is tightly knitted at the sides so that it can hold the
      foot over the sole.
    reason: >-
      The shoe was to be divided by jobs, and a list of colors gives this part none. The repair links how it
      is made to what it does.
  - text: >-
      {1|On the opposite side of the shoe from the upper is the outsole, the sheet of dark rubber that meets
      the road.} On our sawed shoe it is hardly thicker than two coins. {2|While the upper grips the foot, the
      outsole grips the ground. Its grooves give water somewhere to go, and its rubber is tough enough to be
      scraped along concrete for months. Rubber is also heavy, so the makers put it mainly where a runner
      lands and pushes off.} {3|One of our regulars, Mr. Tanaka, once peeled off a loose outsole and ran on
      the bare foam. He reported that the shoe was wonderfully light until he reached a wet crosswalk, and
      that the people who helped him up were very kind.}
    broken: >-
      The shoe’s first part is the upper, which includes the cloth and the laces. Its second part is the
      plastic tip of the lace.
    repaired: >-
      The shoe’s first part is the upper, which includes the cloth and the laces. Its second part is the
      outsole, the rubber that meets the road.
    reason: >-
      The tip of a lace is a piece of a piece of the upper, so it has been counted already. The outsole is a
      separate part of the same rank.
  - text: >-
      {1|Between these two lies the midsole, an inch of foam that most people take for the side of the
      outsole.} Only the saw shows that it is most of the shoe. {2|The upper is glued to its top and the
      outsole to its bottom, and neither can soften a landing. The foam does that with countless tiny bubbles,
      which flatten under the runner’s weight and spring back before the next step. After some hundreds of
      miles, they spring back less.} Nothing tears, and nothing looks different except for a few fine wrinkles
      along the edge. {3|A runner whose midsole has gone flat comes in saying that the road feels harder
      lately. She blames her age or her training, and never the shoes, because they still look fine.}
    broken: >-
      The upper holds the foot, and the outsole grips the road. That is how a running shoe softens every
      landing.
    repaired: >-
      The upper holds the foot, and the outsole grips the road. Between them, a foam midsole flattens and
      springs back. That is how a running shoe softens every landing.
    reason: >-
      Holding and gripping do not add up to a soft landing, so something has been left in the box. With the
      midsole restored, the parts account for what the whole does.
  - text: >-
      {1|In a single stride, all three parts do their work in about a quarter of a second. The outsole catches
      the road and stops. The foot would slide on, but the upper holds it, so its weight goes straight down
      into the midsole, which sinks and then rises as the runner rolls forward and the outsole grips again to
      push off.} Because they work together, no part can be improved alone. {2|A thicker, softer midsole is
      more comfortable, but it wobbles like a mattress, so the upper must be firmer and the outsole wider, and
      soon the shoe is heavy.} Every pair on our wall is a different settlement of that quarrel. {3|So when a
      customer holds up an old shoe and shows me the clean cloth and the good tread, I ask how far it has
      gone. Then I have her put it on one foot, with a new one of the same model on the other, and jog to the
      sock rack and back.} She usually returns with a slight limp and a look of surprise.
    broken: A running shoe, then, has an upper, an outsole and a midsole. Each has its own job.
    repaired: >-
      A running shoe, then, has an upper, an outsole and a midsole. In one stride, the outsole catches the
      road and the upper holds the foot in place, so that the midsole can take its weight.
    reason: >-
      “Each has its own job” leaves three pieces lying side by side. The repair sets them moving, and the
      reader sees a shoe again.
