title: The Parking Lot Branch
note: An invented essay. Its town, people and figures are made up.
paragraphs:
  - text: >-
      I work Sundays at the gas station across from the Harlow Mills library, and every week I watch its
      parking lot fill. {1|The building is locked, but people park close to the wall, where the Wi-Fi leaks
      through the brick, and do their paperwork on their steering wheels.} Next month {2|the town council will
      vote on a petition to add Sunday hours, which the budget office says we cannot afford.} {3|The council
      should open the library on Sunday afternoons, because the people who need it most cannot come at any
      other time.}
    broken: >-
      Next month the town council will vote on opening the library on Sundays. This essay will look at the
      different opinions on that question.
    repaired: >-
      Next month the town council will vote on opening the library on Sundays. It should vote yes, because the
      people who need the library most cannot come on any other day.
    reason: >-
      A tour of opinions gives the later paragraphs nothing to support, so they could come in any order. Once
      the writer takes a side, each of them has a job.
  - text: >-
      {1|The library is open from nine to six on weekdays and from nine to one on Saturdays.} It has twelve
      computers, the town’s only public printer and a librarian at the help desk. Its hours were set when most
      people here worked at the paper mill and went home at three. {2|The mill closed six years ago, and the
      warehouse that replaced it, a long bus ride out of town, runs its day shift from nine to six, Monday
      through Saturday. That shift covers every hour that the library is open.}
    broken: >-
      The library was founded in 1911 by a mill owner’s widow, and its roof has been replaced twice. It is
      open six days a week and never past six. The town’s new warehouse keeps people at work for all of those
      hours.
    repaired: >-
      The library is open six days a week and never past six. The town’s new warehouse keeps people at work
      for all of those hours.
    reason: >-
      No later paragraph needs the widow or the roof. With them gone, the reader can see the two facts on
      which the whole argument will draw.
  - text: >-
      {1|The plainest reason to open is that the visitors are already there.} I did not want to trust my view
      from the cash register, so I asked the head librarian, Mr. Osei, whether he had any records. {2|His
      network log shows that on an average Sunday afternoon last winter, forty-four devices connected from
      outside the building.} That was in weather cold enough to freeze the squeegees at our pumps. When a town
      adds a service, it usually has to guess whether anyone will come. {3|Here the council does not have to
      guess, because people who will sit in a cold car for one piece of the library will surely walk in for
      the rest of it.}
    broken: >-
      The library should open on Sundays, because Sunday is a day when it ought to be available. On an average
      Sunday, forty-four devices use its Wi-Fi from the parking lot.
    repaired: >-
      The library should open on Sundays, because the visitors are already there. On an average Sunday,
      forty-four devices use its Wi-Fi from the parking lot.
    reason: >-
      “Ought to be available” is the claim in other words, so whoever doubts one will doubt the other. A
      reader can agree that the visitors are there before agreeing about Sundays.
  - text: >-
      If those people only preferred Sunday, this would be a question of convenience. {1|It matters more than
      that, because for many of them a library closed on Sunday is closed all week.} {2|Renata Sokol packs
      boxes at the warehouse six days out of seven. In February she came into the station to ask if we had a
      printer. She needed to print, sign and scan one form to keep her son’s health insurance, and the
      machines that could do it were behind a window sixty feet away. We had no printer. On Monday she took an
      unpaid half day, which cost her seventy-six dollars, to print two pages that cost twenty cents.} Part of
      her rent goes to the property tax that bought those machines, just as part of mine does. I can drop in
      on a Tuesday, and she has to give up wages to get through the same door. {3|When everyone pays for a
      public service, everyone should have a real chance to use it.}
    broken: >-
      The full parking lot shows that people want the library on Sundays. An even stronger reason to open is
      that there is so much demand on that day.
    repaired: >-
      The full parking lot shows that people want the library on Sundays. An even stronger reason to open is
      that many of them pay for it and can come on no other day.
    reason: >-
      “Demand” is the full parking lot over again, so the argument still has only one reason. Fairness is a
      second, and it would hold even if the crowd were small.
  - text: >-
      {1|The strongest case against the petition comes from Lorraine Teague, the town’s budget officer, who
      has to make every department fit inside the same tax bill.} She does not doubt that people would come.
      {2|She points out that the library needs three staff members to open safely, that their contract raises
      their pay by half on Sundays, and that four hours a week would therefore cost about $22,000 a year.
      Evening hours, at ordinary pay, would cost a third less.} The library has neither sum to spare. {3|The
      only large item it could cut is the van that takes books to the nursing home and the outlying farms. She
      will not abandon people who cannot come at all for the sake of people who can come only on Sundays.}
    broken: >-
      The budget officer is against opening the library on Sundays. She seems to think that nobody reads
      anymore.
    repaired: >-
      The budget officer is against opening the library on Sundays. She points out that it would cost $22,000
      a year, and that the money would have to come from the book van.
    reason: >-
      Proving that people still read would be easy, and it would win no votes. The real obstacle is money, and
      the essay cannot answer it without stating it.
  - text: >-
      {1|Ms. Teague’s arithmetic is right, and so is her loyalty to the van.} If Sunday could only be bought
      that way, I would take my name off the petition. {2|Evenings are no way out, either. The library tried
      them two years ago, and almost nobody came, because the warehouse bus gets back at half past seven and
      its riders have children to feed. But Sunday need not be added on top of the old hours. At the higher
      pay, four Sunday hours cost the same as six ordinary ones. Opening at noon on Tuesdays and Wednesdays
      would free exactly those six, and the door counter shows that they are the quietest of the week, with
      about seven visitors a morning.} Those visitors would lose something, and I am sometimes one of them.
      Still, we would have three other weekday mornings to choose from, while Renata has no good hour all
      week. The petition asks for new money, and Ms. Teague has persuaded me that it should not. {3|The
      library should open on Sundays within its present budget, for a trial year, with the van left alone.}
    broken: >-
      It is true that the library has no money for extra hours. However, it is a wonderful resource, and many
      people would love to use it on Sundays.
    repaired: >-
      It is true that the library has no money for extra hours. However, it could pay for Sundays by giving up
      its two quietest mornings.
    reason: >-
      An objection about money needs a reply about money. Talking about popularity hands the opponent a good
      argument and lets it stand.
  - text: >-
      {1|The council can approve that trial at its May meeting and ask Mr. Osei to report the door counts next
      spring.} If I am wrong, the numbers will say so. {2|If I am right, I will look across the street next
      winter and see empty cars and lighted windows. That sight should make us curious about the clinic and
      the clerk’s office, which also keep the hours of a mill that is gone. We noticed the people shut out of
      the library only because its Wi-Fi happens to reach the parking lot. Once they are inside, we should ask
      who is waiting at the doors where nothing leaks through.}
    broken: >-
      The council votes on Sunday library hours in May. There are good points on both sides, and each member
      will have to decide alone.
    repaired: >-
      The council votes on Sunday library hours in May. There is a way to open at no extra cost, and each
      member should vote to try it for a year.
    reason: >-
      Six paragraphs have earned a decision, and “good points on both sides” hands it back. The repair keeps
      the claim and turns it into something that the council can do.
