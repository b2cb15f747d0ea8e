title: Two Notebooks
note: An invented essay. Its college, courses and people are made up.
paragraphs:
  - text: >-
      {1|I took Chemistry 101 twice at Pine Ridge College, online last fall and in a classroom this spring,}
      and I still have both notebooks. The fall one is beautiful. It has three colors of ink, and it stops in
      week nine, when I withdrew. The spring one is a mess, and it earned me a B. {2|The online course was the
      more comfortable place to study, but only the classroom could tell when the studying was not working.}
    broken: >-
      Last fall I took Chemistry 101 online. It was a comfortable place to study, but it could not tell when
      the studying was not working.
    repaired: >-
      Last fall I took Chemistry 101 online, and this spring I took it in a classroom. The online course was a
      comfortable place to study, but only the classroom could tell when the studying was not working.
    reason: >-
      In block order, the second subject does not get its turn until the essay is half over. Unless the
      opening names it, the reader takes it for a change of topic.
  - text: >-
      {1|Both courses had the same teacher, Dr. Halvorsen, the same textbook and the same four exams.} They
      differed in {2|who chose my hours, how an idea was explained, and what happened when I made a mistake.}
    broken: >-
      The two chemistry courses differed in their hours, cost, parking, explanations, homework, labs, class
      size and handling of mistakes.
    repaired: The two chemistry courses differed in their hours, explanations and handling of mistakes.
    reason: >-
      The reader has to remember every answer from the first block until its partner arrives in the second.
      Three will last that long, and eight will not.
  - text: >-
      {1|The online course was like a store that stays open all night with nobody at the counter.} {2|I chose
      my own hours, usually midnight, after my shift at the tire shop, with the laptop on the kitchen table
      and everyone else asleep. When a topic scared me I moved it to tomorrow, and I moved one video for
      eleven days. Ideas were explained in tidy ten-minute lessons, which I replayed until I had copied every
      step. Copying felt very much like understanding. When I made a mistake, the quiz put a red X beside my
      answer and offered another try.} I kept comparing chemicals by their weight when I should have been
      counting their particles, but an X does not say that. I blamed my calculator. I even bought a new one.
      {3|The last six pages of the fall notebook repeat the same error nineteen times, neatly, and all the
      handwriting on them is mine.}
    broken: >-
      Online, I chose my own hours. The website had a blue banner and a good phone app. Ideas were explained
      in short videos, and a mistake got a red X.
    repaired: Online, I chose my own hours. Ideas were explained in short videos, and a mistake got a red X.
    reason: >-
      The essay promised hours, explanations and mistakes. A reader will carry the banner and the app into the
      classroom block and find nothing there to match them.
  - text: >-
      {1|The classroom course was far less convenient, and it would not leave me alone.} {2|The college chose
      my hours: eight in the morning, a forty-minute bus ride from that kitchen table. There could be no
      hiding for eleven days. When I missed one Wednesday, my lab partner texted before nine to ask where I
      was. Ideas were explained once, in a fading marker, and I often wished for a replay button. But Dr.
      Halvorsen could see our faces, as no video could, and when they went blank she started over with an
      example about making sandwiches. When I made a mistake, it was the very same one, in the very same
      chapter. I had not raised my hand, because I thought I was doing well. She was just passing behind my
      chair.} {3|Where the quiz had looked only at my answer, she looked at the line where it went wrong. What
      had lasted for six pages in the fall lasted about a minute.} She explained it quietly, crossed out half
      of my work and wrote in the margin, “You’re weighing them. Count them.”
    broken: >-
      In the classroom, the college chose my hours. When I made a mistake, the teacher looked at the line
      where it went wrong.
    repaired: >-
      In the classroom, the college chose my hours, so there were no more midnight lectures. When I made a
      mistake, the teacher looked at the line where it went wrong, while the online quiz had looked only at my
      answer.
    reason: >-
      Without a backward glance, this block could be handed in as a separate report. Two short reminders of
      the online course turn it into a comparison.
  - text: >-
      {1|One notebook has nineteen tidy errors in my handwriting, and the other has five words in somebody
      else’s. A beginner cannot ask about a mistake that looks right, so somebody has to come and look without
      being asked.} All winter I thought that I had lacked discipline, but nobody without discipline could
      have filled those six pages. My sister starts the course next month, and with a baby and no car she will
      have to take it online. {2|I have told her to show her written work to a tutor every Friday, whether or
      not she has a question.} She asked to borrow my notes, and naturally she reached for the beautiful ones.
      I gave her the mess.
    broken: >-
      Online, I repeated one error nineteen times. In the classroom, the teacher corrected it with five words.
      Those were my two chemistry courses.
    repaired: >-
      Online, I repeated one error nineteen times, while in the classroom the teacher corrected it with five
      words. The difference is that in the classroom somebody looked at my work without being asked.
    reason: >-
      Two summaries in a row leave the last step to the reader. The repair joins them in one sentence and says
      what the gap between them means.
