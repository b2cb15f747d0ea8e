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
    broken: Library hours are a much-debated subject in Harlow Mills. This essay will look at the different opinions about Sundays.
    sound: The council should open the library on Sunday afternoons, because the people who need it most cannot come at any other time.
    reason: The broken version promises a tour of opinions. With no claim to support or attack, the next six paragraphs could come in any order.
  - text: >-
      {1|The library is open from nine to six on weekdays and from nine to one on Saturdays.} It has twelve
      computers, the town’s only public printer and a librarian at the help desk. Those hours were set when
      most people here worked at the paper mill and went home at three. {2|The mill closed six years ago, and
      the warehouse that replaced it runs its day shift from nine to six, Monday through Saturday.} That shift
      covers every hour that the library is open.
    broken: The library was founded in 1911 by a mill owner’s widow. Its east wing was added in 1958, and the roof has been replaced twice.
    sound: The mill closed six years ago, and the warehouse that replaced it runs its day shift from nine to six, Monday through Saturday.
    reason: No later paragraph needs the widow or the roof. The warehouse shift explains why the old hours have stopped working, and both reasons will draw on it.
  - text: >-
      The plainest reason to open is that {1|the visitors are already there.} I did not want to trust my view
      from the cash register, so I asked the head librarian, Mr. Osei, whether he had any records. {2|His
      network log shows that on an average Sunday afternoon last winter, forty-four devices connected from
      outside the building.} That was in weather cold enough to freeze the squeegees at our pumps. When a town
      adds a service, it usually has to guess whether anyone will come. {3|Here the council does not have to
      guess, because people who will sit in a cold car for one piece of the library will surely walk in for
      the rest of it.}
    broken: The plainest reason to open on Sundays is that Sunday is a day when the library really ought to be open.
    sound: The plainest reason to open is that the visitors are already there.
    reason: The broken reason is the claim in other words, so anyone who doubted the claim will doubt this too. A reader can check whether the visitors are there without first agreeing about Sundays.
  - text: >-
      If those people only preferred Sunday, this would be a question of convenience. {1|It matters more than
      that, because for many of them a library closed on Sunday is closed all week.} Renata Sokol packs boxes
      at the warehouse six days out of seven. In February she came into the station to ask if we had a
      printer. {2|She needed to print, sign and scan one form to keep her son’s health insurance, and the
      machines that could do it were behind a window sixty feet away.} We had no printer. On Monday she took
      an unpaid half day, which cost her seventy-six dollars, to print two pages that cost twenty cents. Part
      of her rent goes to the property tax that bought those machines, just as part of mine does. I can drop
      in on a Tuesday, and she has to give up wages to get through the same door. {3|When everyone pays for a
      public service, everyone should have a real chance to use it.}
    broken: Even more important, there is a lot of demand. Plenty of people come by on Sundays, and the parking lot is often full.
    sound: It matters more than that, because for many of them a library closed on Sunday is closed all week.
    reason: The full parking lot was the first reason. Repeating it leaves the argument with only one. The sound version adds a second reason, fairness, which would hold even if the crowd were small.
  - text: >-
      The strongest case against the petition comes from {1|Lorraine Teague, the town’s budget officer, who
      has to make every department fit inside the same tax bill.} She does not doubt that people would come.
      {2|She points out that the library needs three staff members to open safely, that their contract raises
      their pay by half on Sundays, and that four hours a week would therefore cost about $22,000 a year.} The
      library has no such sum to spare. The only item of that size it could cut is the van that takes books to
      the nursing home and the outlying farms. {3|She is unwilling to help people who cannot come on weekdays
      by abandoning people who cannot come at all.}
    broken: Some people are against Sunday hours because they think nobody reads anymore and libraries are a waste of space.
    sound: She points out that the library needs three staff members to open safely, that their contract raises their pay by half on Sundays, and that four hours a week would therefore cost about $22,000 a year.
    reason: Nobody on the council holds the broken view. Defeating it would leave the real obstacle, the money, exactly where it was.
  - text: >-
      {1|Ms. Teague’s arithmetic is right, and so is her loyalty to the van.} If Sunday could only be bought
      that way, I would take my name off the petition. But her figure assumes that the new hours must be added
      on top of the old ones, and they could be moved instead. At the higher pay, four Sunday hours cost the
      same as six ordinary ones. {2|Opening at noon on Tuesdays and Wednesdays would free exactly those six
      hours, and the door counter shows that they are the quietest of the week, with about seven visitors a
      morning.} Those visitors would lose something, and I am sometimes one of them. Still, we would have
      three other weekday mornings to choose from, while Renata has no good hour all week. The petition asks
      for new money, and Ms. Teague has persuaded me that it should not. {3|The library should open on Sundays
      within its present budget, for a trial year, with the van left alone.}
    broken: Cost is certainly a concern. However, the library is a wonderful resource, and many people would love to use it on Sundays.
    sound: Opening at noon on Tuesdays and Wednesdays would free exactly those six hours, and the door counter shows that they are the quietest of the week, with about seven visitors a morning.
    reason: The objection was about money, and the broken reply talks about popularity. The essay has now given its opponent a good argument and let it stand.
  - text: >-
      {1|The council can approve that trial at its May meeting and ask Mr. Osei to report the door counts next
      spring.} If I am wrong, the numbers will say so. If I am right, they should make us curious about the
      clinic and the clerk’s office, which also keep the hours of a mill that is gone. {2|We noticed the
      people shut out of the library only because its Wi-Fi happens to reach the parking lot. Once they are
      inside, we should ask who is waiting at the doors where nothing leaks through.}
    broken: In the end, there are good points on both sides, and everyone must make up their own mind about Sunday hours.
    sound: The council can approve that trial at its May meeting and ask Mr. Osei to report the door counts next spring.
    reason: Six paragraphs have earned a decision, and the broken ending hands it back. The reader is left where the essay began.
