title: What Closed Pereira’s
note: An invented essay. Its street, shop, people and figures are made up.
paragraphs:
  - text: >-
      {1|The worst flood in the history of Heron Street stopped half a block short of Pereira’s corner shop.
      Mr. Pereira did not lose so much as a box of crackers. Two years later he pulled down the shutter for
      good and taped a thank-you note to it.} I had worked there on Saturdays, and I wanted to know what we
      had done wrong. {2|I now think that the flood closed the shop after all, by leaving behind mold that
      drove its best customers away.}
    broken: >-
      One September, Heron Street flooded. The water stopped short of the corner shop. A number of things
      happened over the next two years.
    repaired: >-
      One September, Heron Street flooded. The water stopped short of the corner shop. Yet the flood closed
      that shop within two years, by leaving mold that drove the customers away.
    reason: >-
      A reader who does not know the destination cannot tell why the next paragraph is about wet walls. With
      both ends in view, every link is a step toward something.
  - text: >-
      {1|The trouble begins on the night of the flood, because until then Heron Terrace was a dry place to
      live, with a waiting list.} The Terrace is a row of thirty-two rented homes that runs downhill from the
      shop, and the water got into the lower sixteen. {2|It stood only ankle deep, but the walls there are
      made of wallboard, which draws up water as a sugar cube draws up tea. By morning the boards were soaked
      to knee height, and so was the padding behind them. The owner sent a crew within the week. They laid new
      floors and, to save opening the walls, covered the stains with two coats of glossy paint. The rooms
      looked new, and the water was now sealed inside the walls.}
    broken: >-
      The story of the shop’s closing begins in 1890, when the first houses were built on low ground beside a
      cart track.
    repaired: >-
      The story of the shop’s closing begins on the night of the flood, when water soaked into the walls of
      sixteen homes nearby.
    reason: >-
      The shop did well for most of the years after 1890, so they explain nothing. The repair starts at the
      last moment when all was well.
  - text: >-
      {1|The water sealed inside the walls turned them into a farm for mold.} {2|Mold needs moisture, warmth
      and something to eat. The paper backing of the wallboard was the food, and in October, when the tenants
      closed their windows and turned on the heat, they supplied the warmth. It grew where nobody could see it
      until it came out along the baseboards in black freckles.} Dolores Quaye, in Number 27, showed me
      photographs. She scrubbed the same corner with bleach every Sunday, and by Friday the spots were back,
      because she could reach only the outside of the wall. In February a city inspector cut a square out of
      her bedroom and then went door to door. He found mold in all sixteen homes.
    broken: >-
      The wet walls were painted over. And then the tenants turned on the heat, and then there was mold.
    repaired: >-
      The wet walls were painted over, so they could not dry. When the tenants turned on the heat, the walls
      became warm as well as damp, which is just what mold needs.
    reason: >-
      “And then” gives the order of events and no reason for it. The repair shows each event making the next
      one possible.
  - text: >-
      {1|I believe that the mold drove the families out, but this is the step that I doubted longest, because
      the rent went up that same spring.} Sixty dollars a month is reason enough to move, and renters come and
      go in any year. The owner’s office told me that this was all that had happened. {2|However, the rent
      rose for the whole Terrace, and only half of the Terrace had mold. If rent were the cause, both halves
      should have emptied alike. By the end of the summer, two of the sixteen dry homes had been given up, and
      thirteen of the sixteen moldy ones. I reached five of those thirteen families by telephone. Every one
      mentioned the smell or a child’s cough before I asked, and four are paying more where they live now.
      People do not run from a rent increase to a higher rent.} I cannot speak for the eight families that I
      did not find, and one or two might have gone anyway. But the inspector would not let their homes be
      rented again without repairs, so thirteen families left, and nobody came in their place.
    broken: >-
      The rent went up that spring, and thirteen families moved out of the moldy half of Heron Terrace.
      Obviously, they left because of the mold.
    repaired: >-
      The rent went up that spring, and thirteen families moved out of the moldy half of Heron Terrace. Only
      two left the dry half, where the rent rose just as much, so most of the thirteen probably left because
      of the mold.
    reason: >-
      “Obviously” hurries past a rival cause that the reader has already spotted. The repair stops to test it,
      and the rest of the chain can hang on the result.
  - text: >-
      {1|Those thirteen families had been the difference between a living and a loss for Mr. Pereira.} Few of
      them had cars, so they had bought from him what other people buy at the supermarket. {2|His account book
      shows that they spent about $900 a week, a fifth of all he took in. His own rent and electricity did not
      fall by a fifth. Milk began to expire on the shelf, so he ordered less, and customers who twice found no
      milk stopped coming for anything else. He let me go at New Year’s, with an apology and a bag of oranges,
      and he paid the bills from his savings until September.} {3|Then, two years after the flood that never
      touched him, he pulled down the shutter and taped up his note.}
    broken: >-
      The thirteen families who left had bought a fifth of everything the corner shop sold. Losing them
      destroyed the economy of the whole east side.
    repaired: >-
      The thirteen families who left had bought a fifth of everything the corner shop sold. Losing them closed
      the shop.
    reason: >-
      The links lead to one shop, and they explain nothing about half a city. The repair claims only the
      result that the evidence has reached.
  - text: >-
      Nobody on Heron Street could have stopped the rain, and nobody can blame a parent for moving. {1|But
      there was one morning when a person stood in a wet room and chose paint.} {2|If the crew had cut away
      the bottom two feet of wallboard and run fans for a week, there would probably have been no mold, and I
      might still be working Saturdays.} The city could require that after every flood. Mr. Pereira had
      insured everything in his shop, but what he needed was a rule about other people’s walls.
    broken: >-
      A landlord painted over wet walls, mold grew, and the corner shop’s customers moved away. From the
      moment the rain began, the shop was doomed.
    repaired: >-
      A landlord painted over wet walls, mold grew, and the corner shop’s customers moved away. If the walls
      had been opened and dried, the shop might be there today.
    reason: >-
      “Doomed” hides the fact that somebody made a choice. The repair finds the link that could have broken,
      which is where a reader could act next time.
