title: A Letter About the Van
note: An invented essay, written as a letter to a town’s budget officer. The town, people and figures are made up.
paragraphs:
  - text: >-
      Dear Ms. Teague: {1|Last Sunday I counted two dozen cars outside our locked library, each with someone
      inside it borrowing the Wi-Fi. Harlow Mills needs more from that building than its budget will buy.} I
      sat behind you at the April council meeting, so I know that the shortage is hard on us both. {2|It
      leaves my neighbors doing their paperwork on their steering wheels, and it leaves you to be booed for
      reading out a number.}
    broken: >-
      Dear Ms. Teague: Our library needs to open on Sundays, and your budget office must stop standing in the
      way.
    repaired: >-
      Dear Ms. Teague: Our library is needed for more hours than it can pay for, and your budget office has
      been left to deliver the bad news.
    reason: >-
      A reader who is accused in the first line spends the rest of the letter preparing her answer. She can
      agree with every word of the repair, so she reads on.
  - text: >-
      {1|As I understand it, you believe that the town should not promise a new service until it knows which
      old one will pay for it.} Sunday afternoons would take three staff members at time and a half, or about
      $22,000 a year, and the only large item that the library could cut is the book van. {2|You were in the
      budget office when the mill closed. That year you had to shut the pool and end the senior lunches, and
      you made the telephone calls yourself. The van was the one thing you managed to save. It still goes to
      the nursing home and the outlying farms, whose people do not come to meetings or sign petitions, and
      somebody has to remember them.}
    broken: >-
      You believe that Sunday hours would cost $22,000, although that is a tiny sum for a town. You fear for
      the book van, which nobody has actually threatened.
    repaired: >-
      You believe that Sunday hours would cost $22,000. You fear for the book van, which is the only large
      item that the library could cut.
    reason: >-
      Each sentence starts to listen and then interrupts. With the interruptions gone, she hears her own view
      whole and knows that it has been understood.
  - text: >-
      {1|If the choice is between Sundays and the van, you are right, and I would vote with you.} My
      grandmother spent her last two years in that nursing home. She could not always tell you the month, but
      she knew which day the mysteries came. Our petition asked for new money without asking whose it was, and
      I signed it too quickly. {2|You and I both believe that no one in this town should be cut off from the
      library.}
    broken: >-
      You are right about one thing. Our petition for Sunday hours should have been handed in a week earlier.
    repaired: >-
      You are right about one thing. Our petition for Sunday hours should not be granted if it costs the
      nursing home its book van.
    reason: >-
      Admitting a late form costs the writer nothing, and the reader knows it. Admitting that the van comes
      first sets a condition that the final plan will have to meet.
  - text: >-
      {1|There is another group that is cut off, and it is easy to miss because its members look so able to
      get around. The warehouse day shift works from nine to six, Monday through Saturday, which covers every
      hour that the library is open.} They were not at the April meeting either. One of them, Renata Sokol,
      gave up seventy-six dollars in wages in February to come in on a Monday and print two pages for her
      son’s health insurance. {2|I believe that Sunday hours would do for these workers what the van does for
      the farms, and that the town owes them the same effort.} I know that you prefer counts to stories, so I
      asked the head librarian for his. {3|On an average Sunday afternoon last winter, forty-four devices
      connected from the parking lot. On Tuesday and Wednesday mornings, with the heat on and three people at
      work, about seven visitors come through the door. Evenings would be cheaper than Sundays, but your own
      report on the trial two years ago found them nearly empty, since the warehouse bus does not get back
      until half past seven.}
    broken: >-
      Warehouse workers are cut off from the library too. If you ever looked up from your spreadsheets, you
      would have seen them in the parking lot.
    repaired: >-
      Warehouse workers are cut off from the library too. I would never have known it if I had not seen them
      in the parking lot.
    reason: >-
      One insult tells the reader that the listening was only a trick. The repair reports the same fact as
      something that anyone might have missed.
  - text: >-
      {1|Could we open at noon on those two quiet days and spend the six hours saved on four Sunday ones? We
      could try it for a year, with a line in the motion saying that the van is not to be touched.} {2|You
      would keep the van and a level budget, at the price of a new staff schedule and some complaints from the
      morning regulars. We would get our Sundays, but we would give up the new money, and we would agree to
      close again if the door counts are poor.} You will see faults in this plan that I cannot, and I would
      like to hear them before the May meeting. If we can fix them, I will stand up and read out the numbers
      myself.
    broken: >-
      I suggest that we meet in the middle. The library will open on Sundays, and your office will find the
      $22,000.
    repaired: >-
      I suggest that we meet in the middle. The library will open on Sundays, and we will give up two weekday
      mornings so that your office need not find a dollar.
    reason: >-
      The first “middle” is exactly where the writer started. In the repair, the writer’s side gives something
      up, and the reader keeps what she was guarding.
