title: The Rest of the Cloth
note: An invented essay. Its family, doctor and clinic are made up.
paragraphs:
  - text: >-
      {1|In Room 4 of the county eye clinic, my father was turning up the hem of the doctor’s spare coat to
      see how it had been sewn.} “Glue,” he said in Armenian, and let it drop. The clinic’s telephone
      interpreter had not picked up, so {2|I was there, thirteen years old and missing gym, to be his
      English}. He was a tailor, and he had come straight from the shop. {3|His yellow tape measure still hung
      around his neck}, and when I pointed at it he only straightened the ends.
    broken: >-
      The day I went to the eye clinic with my father, I learned that hiding the truth from people does not
      protect them. I was thirteen, and I was there to be his English.
    repaired: >-
      The day I went to the eye clinic with my father, he turned up the hem of the doctor’s coat to see how it
      was sewn. I was thirteen, and I was there to be his English.
    reason: >-
      Once the lesson is announced, the scenes can only confirm it. The repair gives the reader a man to watch
      and leaves the ending to be found.
  - text: >-
      {1|I had been interpreting for him since I was nine, and like him I had learned to trim things to fit.
      When the landlord said, “Pay by Friday or get out,” my father heard that Friday would be convenient. I
      thought I was very good at it.} But since winter he had been asking me to thread his needles, and twice
      a customer had brought back a crooked seam. {2|Four of us lived on what his eyes could do. That was what
      I was thinking about when the door opened.}
    broken: >-
      My father was born in Gyumri, the youngest of five, and he met my mother at a wedding. Now we sat
      waiting for the eye doctor’s news.
    repaired: >-
      My father had used me as his interpreter since I was nine, and I had learned to trim bad news to fit.
      Now we sat waiting for the eye doctor’s news.
    reason: >-
      Nothing later depends on the birthplace or the wedding. The repair spends the same space on the one
      habit that the climax will test.
  - text: >-
      Dr. Whitlock rolled her stool up close and showed us two printed circles, one of them nearly half black.
      She spoke to me. {1|“The sight he has lost in the right eye is not coming back,” she said. “The drops
      can’t repair it. They are to protect what he has left, and he will need them every night for the rest of
      his life, even though he won’t feel them doing anything.”} I understood every word. {2|I wanted him to
      take the drops, and I wanted him to go on looking the way he looked right then, with one ankle up on his
      knee.} {3|I turned to him and said, “She has some drops that will help.”}
    broken: >-
      The eye doctor came in with my father’s results. She said that the printer had jammed, and I turned to
      put that into Armenian.
    repaired: >-
      The eye doctor came in with my father’s results. She said that his lost sight was not coming back, and I
      turned to put that into Armenian.
    reason: >-
      A jammed printer asks nothing of the girl, so time passes and the pressure stays where it was. The lost
      sight forces her to choose between hurting him and misleading him.
  - text: >-
      He did not answer. {1|The stool creaked. He looked at the doctor, whose pen had stopped, and then at the
      black half of the circle. He lifted the tape measure off his neck and drew it out between his hands
      until his arms were wide.} {2|“She gave you this much,” he said. He slid his thumbs together until only
      a few numbers showed between them. “You gave me this much. Ani, where is the rest of my cloth?”} His
      voice was the quiet one he used with pins in his mouth. {3|I thought that if I said it in Armenian it
      would become true. In English it was only something a doctor had said, and we could leave it in the
      building.} I looked for a smaller way to say it and could not find one in either language. The tape hung
      there between his thumbs. {4|I asked Dr. Whitlock to start again, one sentence at a time, and I gave him
      each sentence whole.} When I came to “not coming back,” my voice cracked, and I said it a second time to
      be sure he had it. He took his ankle down from his knee. Then he turned to the doctor and asked her his
      first question of the day: “How do I keep the other one?”
    broken: >-
      I told my father only that the doctor had some drops. He noticed that I had left things out, so I told
      him the rest. It was very emotional.
    repaired: >-
      I told my father only that the doctor had some drops. He stretched his tape measure wide. “She gave you
      this much,” he said, and slid his thumbs together. “You gave me this much.” I asked the doctor to start
      again.
    reason: >-
      The minute that the whole essay was written for goes by in a summary, with a feeling named and its cause
      unseen. The repair plays the same minute as a scene.
  - text: >-
      {1|That night he stood the little bottle beside the alarm clock and made my mother watch him put the
      drops in. By Sunday he had moved his worktable so that the window was on his good side.} {2|The next
      time the landlord came, I translated all of it, including a word I was not allowed to say}. My father
      listened, nodded, and gave me a long answer about the broken radiator. I translated all of that too.
    broken: >-
      At the clinic I had finally translated every word for my father. The next week the landlord came, and
      while he was talking a fire broke out across the street.
    repaired: >-
      At the clinic I had finally translated every word for my father. The next week the landlord came, and I
      translated all of that too, including a word I was not allowed to say.
    reason: >-
      The fire starts a new story before the first has settled. The repair uses the same visit to show what
      the clinic changed.
  - text: >-
      {1|I am twenty-four now, and he still sews, slowly, with one good eye.} I know that no child should have
      been given that job, and I book him a trained interpreter. I also know what I did with the job while I
      had it. {2|I believed I was sparing him pain, but each thing I cut was a decision he never got to make.}
      Sometimes I wonder how many years he had been listening to long English and short Armenian before he
      said so. {3|He had the tape around his neck the whole time.}
    broken: >-
      As a child, I cut the bad news out of whatever I translated for my father. Now I know that honesty is
      the best policy.
    repaired: >-
      As a child, I cut the bad news out of whatever I translated for my father. Now I know that each thing I
      cut was a decision he never got to make.
    reason: >-
      “Honesty is the best policy” could end a story about a broken vase. The repaired thought could have come
      only from these events.
