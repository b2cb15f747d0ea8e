title: Chemistry, Twice
note: An invented essay. Its college, courses and people are made up.
paragraphs:
  - text: >-
      {1|I have taken Chemistry 101 twice at Pine Ridge College, online last fall and in a classroom this
      spring.} The first time, I withdrew in week nine. The second time, I earned a B. My sister, who is about
      to enroll, assumes what I once did: {2|online is the convenient one, and the classroom is where the
      teaching is better.} That does not explain my two results. {3|The two courses explained chemistry about
      equally well, but they differed in who had to notice that I was lost.}
    broken: Online and classroom chemistry have many similarities, but they also have many differences.
    sound: The two courses explained chemistry about equally well, but they differed in who had to notice that I was lost.
    reason: The broken thesis is true of any pair, so it cannot tell the writer which criteria to include or which to save for last.
  - text: >-
      It is a fairer match than most students get. {1|Both courses were taught by Dr. Halvorsen, from the same
      textbook, with the same four exams.} Through both I worked thirty hours a week at a tire shop. I did
      have a head start the second time, but only on the early chapters, which I had already passed. I reached
      the hard part just as confused in March as I had been in October. That leaves three things to compare:
      {2|how each course used my time, how it explained an idea, and what it did when I got something wrong.}
    broken: Both courses are about chemistry. Both have a teacher and students, and both give grades at the end.
    sound: Both courses were taught by Dr. Halvorsen, from the same textbook, with the same four exams.
    reason: The reader knew the broken likenesses already. The sound ones do a job, since they rule out a better teacher or easier exams as the explanation.
  - text: >-
      {1|Each course took about nine hours of my week, and the question was who chose the hours.} {2|Online, I
      chose. I watched lectures at midnight or on my lunch break, sitting on a stack of tires,} and I never
      lost a shift. When a topic scared me, I could also move it to tomorrow, and I moved one video for eleven
      days. {3|In the classroom, the college chose: Monday and Wednesday at eight, a forty-minute bus ride
      away.} I had to trade two morning shifts for late ones, and when I missed a single Wednesday, my lab
      partner texted to ask where I was. {4|The online schedule was much easier to live with, but only the
      fixed one let anybody see that I was falling behind.}
    broken: Online, I could watch lectures at midnight or on my lunch break. The classroom, on the other hand, had a very well-equipped lab.
    sound: 'In the classroom, the college chose: Monday and Wednesday at eight, a forty-minute bus ride away.'
    reason: One course is measured by its schedule and the other by its equipment. “On the other hand” promises a contrast, but the two facts never meet.
  - text: >-
      {1|Once I did sit down, how clearly did each course explain things?} Here I expected the classroom to
      win, and it did not. {2|Online, Dr. Halvorsen balanced equations in tidy ten-minute videos that I could
      replay until every step was in my notes.} She never ran out of time or stood in front of the answer.
      {3|In the classroom, she balanced the same equations once, in a fading marker, and stopped whenever our
      faces went blank.} Then she would try again with something homemade, such as two slices of bread plus
      one of cheese making one sandwich. {4|The videos were, if anything, a little clearer, but I had to
      decide for myself when to hear a step again. In the classroom, she decided by watching us.}
    broken: The videos were ten minutes long, with captions, clear diagrams and a button for replaying each step. The classroom lectures were fine too.
    sound: In the classroom, she balanced the same equations once, in a fading marker, and stopped whenever our faces went blank.
    reason: “Fine too” gives the reader nothing to set against the videos. With one side nearly empty, the paragraph has become a description of a single course.
  - text: >-
      Time and explanations mattered less than {1|what happened when I was wrong, because a mistake in
      chemistry gets carried into every later chapter.} Both times, I made the same one. I compared chemicals
      by their weight in grams when I should have first converted to moles, which count the particles.
      {2|Online, the quiz put a red X beside my answer and offered another try.} I decided that I had been
      careless with the calculator. There was a help forum, and Dr. Halvorsen answered it every day, but I had
      no question to post. I redid my arithmetic for three weeks and failed the second exam. {3|In the
      classroom, she was walking between the tables, stopped behind my chair, and put one finger on my second
      line.} “You’re weighing them,” she said. “You need to count them.” It took less than a minute, and I had
      not raised my hand. {4|She was equally willing to help in both courses, but online her help had to be
      asked for, and I did not know that I needed it.}
    broken: Another difference is feedback, which was automatic online and personal in class. Parking is also different.
    sound: Time and explanations mattered less than what happened when I was wrong, because a mistake in chemistry gets carried into every later chapter.
    reason: The thesis rests on this criterion, yet “another difference” ranks it level with parking. The reader passes the essay’s main point without knowing it.
  - text: >-
      {1|The postponed video, the replay button and the red X all left the same job to me. I had to notice my
      own confusion, and a beginner is the person least able to do that.} In the classroom, a lab partner and
      a teacher shared the job without my asking. All winter I blamed my lack of discipline, although I had
      been disciplined enough to do the wrong thing for three weeks. My sister has a baby and no car, so she
      will take the course online, and I have not tried to talk her out of it. {2|I have told her to add the
      one part it leaves out. Every Friday she should show her written work to someone at the tutoring center,
      by video if she has to, especially in the weeks when she has no questions.}
    broken: Online and classroom courses both have pros and cons, and the right choice depends on the person.
    sound: The postponed video, the replay button and the red X all left the same job to me.
    reason: The broken ending could have been written before either course began. It uses none of the three findings, when the essay’s last job is to join them.
