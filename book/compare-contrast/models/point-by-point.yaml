title: Chemistry, Twice
note: An invented essay. Its college, courses and people are made up.
paragraphs:
  - text: >-
      {1|I have taken Chemistry 101 twice at Pine Ridge College, online last fall and in a classroom this
      spring.} The first time, I withdrew in week nine. The second time, I earned a B. {2|My sister, who is
      about to enroll, assumes what I once did: online is the convenient one, and the classroom is where the
      teaching is better.} That does not explain my two results. {3|The two courses explained chemistry about
      equally well, but they differed in who had to notice that I was lost.}
    broken: >-
      I have taken Chemistry 101 both online and in a classroom. The two courses had many similarities, but
      they also had many differences.
    repaired: >-
      I have taken Chemistry 101 both online and in a classroom. The two courses explained things equally
      well, but they differed in who had to notice that I was lost.
    reason: >-
      Any two things have similarities and differences. Once the thesis names one of each, it tells the writer
      which criteria to include and which to save for last.
  - text: >-
      {1|It is a fairer match than most students get, because both courses were taught by Dr. Halvorsen, from
      the same textbook, with the same four exams.} Through both I worked thirty hours a week at a tire shop.
      I did have a head start the second time, but only on the early chapters, which I had already passed. I
      reached the hard part just as confused in March as I had been in October. That leaves three things to
      compare: {2|how each course used my time, how it explained an idea, and what it did when I got something
      wrong.}
    broken: The two chemistry courses make a fair match. Both had a teacher, a textbook and some exams.
    repaired: >-
      The two chemistry courses make a fair match. Both had the same teacher, the same textbook and the same
      four exams.
    reason: >-
      Nearly every course has a teacher and exams. Having the same ones is news, and it rules out a better
      teacher or easier exams as the explanation.
  - text: >-
      {1|Each course took about nine hours of my week, and the question was who chose the hours.} {2|Online, I
      chose. I watched lectures at midnight or on my lunch break, sitting on a stack of tires, and I never
      lost a shift. When a topic scared me, I could also move it to tomorrow, and I moved one video for eleven
      days.} {3|In the classroom, the college chose: Monday and Wednesday at eight, a forty-minute bus ride
      away. I had to trade two morning shifts for late ones, and when I missed a single Wednesday, my lab
      partner texted to ask where I was.} {4|The online schedule was much easier to live with, but only the
      fixed one let anybody see that I was falling behind.}
    broken: >-
      Online, I chose my own hours and watched lectures at midnight. In the classroom, on the other hand, the
      lab was very well equipped.
    repaired: >-
      Online, I chose my own hours and watched lectures at midnight. In the classroom, on the other hand, the
      college chose my hours and lectures began at eight.
    reason: >-
      A schedule cannot be compared with a lab, so “on the other hand” promises a contrast that never comes.
      In the repair, both sentences answer one question: who chose the hours?
  - text: >-
      {1|Once I did sit down, the two courses explained things about equally well.} I had expected the
      classroom to win here. {2|Online, Dr. Halvorsen balanced equations in tidy ten-minute videos that I
      could replay until every step was in my notes. She never ran out of time or stood in front of the
      answer.} {3|In the classroom, she balanced the same equations once, in a fading marker, and stopped
      whenever our faces went blank. Then she would try again with something homemade, such as two slices of
      bread plus one of cheese making one sandwich.} {4|The videos were, if anything, a little clearer, but I
      had to decide for myself when to hear a step again. In the classroom, she decided by watching us.}
    broken: >-
      Online, the teacher balanced equations in ten-minute videos that I could replay until I had every step.
      In the classroom, her lessons were fine too.
    repaired: >-
      Online, the teacher balanced equations in ten-minute videos that I could replay until I had every step.
      In the classroom, she balanced them once, in a fading marker, and stopped whenever our faces went blank.
    reason: >-
      “Fine too” gives the reader nothing to set against the videos. With the same close look at each lesson,
      the reader can see how they differ.
  - text: >-
      {1|Time and explanations mattered less than what happened when I was wrong, because a mistake in
      chemistry gets carried into every later chapter.} Both times, I made the same one. I compared chemicals
      by their weight in grams when I should have first converted to moles, which count the particles.
      {2|Online, the quiz put a red X beside my answer and offered another try. I decided that I had been
      careless with the calculator. There was a help forum, and Dr. Halvorsen answered it every day, but I had
      no question to post. I redid my arithmetic for three weeks and failed the second exam.} {3|In the
      classroom, she was walking between the tables, stopped behind my chair, and put one finger on my second
      line. “You’re weighing them,” she said. “Count them.” It took less than a minute, and I had not raised
      my hand.} {4|She was equally willing to help in both courses, but online her help had to be asked for,
      and I did not know that I needed it.}
    broken: >-
      One more difference is what happened when I was wrong. Online, I got a red X. In the classroom, the
      teacher showed me the line where I had slipped.
    repaired: >-
      The difference that mattered most is what happened when I was wrong, because a mistake in chemistry gets
      carried into every later chapter. Online, I got a red X. In the classroom, the teacher showed me the
      line where I had slipped.
    reason: >-
      The thesis rests on this criterion, yet “one more difference” lets the reader walk past it. The repair
      says that it outweighs the others, and why.
  - text: >-
      {1|The postponed video, the replay button and the red X all left the same job to me. I had to notice my
      own confusion, and a beginner is the person least able to do that.} In the classroom, a lab partner and
      a teacher shared the job without my asking. All winter I blamed my lack of discipline, although I had
      been disciplined enough to do the wrong thing for three weeks. My sister has a baby and no car, so she
      will take the course online, and I have not tried to talk her out of it. {2|I have told her to add the
      one part it leaves out. Every Friday she should show her written work to someone at the tutoring center,
      by video if she has to, especially in the weeks when she has no questions.}
    broken: >-
      The online course had a flexible schedule, a replay button and an automatic quiz. The classroom had a
      lab partner and a watchful teacher. In the end, each has its pros and cons.
    repaired: >-
      The online course had a flexible schedule, a replay button and an automatic quiz. The classroom had a
      lab partner and a watchful teacher. In the end, one left me to notice my own confusion, and the other
      noticed it for me.
    reason: >-
      “Pros and cons” could have been written before either course began. The repair finds the one pattern
      that runs through all the findings.
