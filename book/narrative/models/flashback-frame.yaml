title: The Short Version
note: An invented essay. Its family, clinic and pharmacy are made up.
paragraphs:
  - text: >-
      {1|I am stapling a bag shut at the pharmacy counter, ten minutes before closing, with six people in
      line.} The pharmacist has just explained a blood thinner to an old woman in a green coat: when to take
      it, what to avoid, which kinds of bleeding mean the emergency room. Her grandson, who is about ten,
      turns to her and says perhaps five words. {2|I ask what he told her. “That it will help,” he says, and
      my hand stops on the stapler.}
    broken: >-
      At my pharmacy counter, a boy turns a long warning into five words for his grandmother. I call an
      interpreter, she gets the whole warning, and they go home. It reminds me of something.
    repaired: >-
      At my pharmacy counter, a boy turns a long warning into five words for his grandmother. She reaches for
      the bag, and I have not yet let go of it. It reminds me of something.
    reason: >-
      Once the customers have gone home, the reader has no reason to return to the counter. The repair leaves
      a decision hanging for the whole length of the memory.
  - text: >-
      {1|“It will help” was my line, too.} {2|I was thirteen, in Room 4 of the county eye clinic, and I was
      missing gym to be my father’s English.} He was a tailor, and he had come straight from the shop with his
      yellow tape measure around his neck. I had been interpreting for him for four years. In that time no
      landlord had ever been rude to him and no teacher had ever been disappointed in me, at least not in
      Armenian.
    broken: >-
      The boy at my counter tells his grandmother that the pills will help. My father sits down, and the
      doctor comes in.
    repaired: >-
      The boy at my counter tells his grandmother that the pills will help. I said the same thing at thirteen,
      in an eye clinic. My father sat down, and the doctor came in.
    reason: >-
      With no signal, the father seems to have walked into the pharmacy. An age, a place and a change of tense
      tell the reader that the story has gone back in time.
  - text: >-
      {1|All I wanted that day was to take home the same father I had brought.} He was in a fine mood. He had
      been asking me to thread his needles since winter, but he had decided that he needed only glasses, and
      on the bus he had been choosing the frames. {2|Then Dr. Whitlock rolled up her stool and showed us two
      printed circles, one of them nearly half black. The sight he had lost in the right eye was not coming
      back, she said. Drops could protect what was left, but only if he used them every night for the rest of
      his life.} She talked for a full minute. Then they both looked at me, and I said, “She has some drops
      that will help.”
    broken: >-
      At the clinic, the doctor told me that my father’s lost sight would not return. I remembered being six
      and hearing him tell how, as a boy, he had watched his own father sew.
    repaired: >-
      At the clinic, the doctor told me that my father’s lost sight would not return. He was smiling at me,
      waiting to hear what she had said.
    reason: >-
      A memory inside a memory leaves the reader with too many times to keep track of. The repair stays in the
      clinic and moves toward the choice.
  - text: >-
      {1|The stool creaked. My father looked at the doctor, whose pen had stopped, and then for a long time at
      the black half of the circle. Out in the hall, someone was pushing a cart with a bad wheel. He lifted
      the tape measure off his neck and drew it out between his hands until his arms were wide.} {2|“She gave
      you this much,” he said. He slid his thumbs together until only a few numbers showed between them. “You
      gave me this much. Ani, where is the rest of my cloth?”} I said that the rest was mostly medical. He
      waited. I said that it was not very good cloth. “It is mine,” he said. My ears were burning, and I
      looked at the door, hoping that some grown person who spoke both languages would come through it. I
      thought that there must be such people, and that one of them would surely have been sent for. The cart
      went on down the hall. {3|I asked Dr. Whitlock to start again, one sentence at a time, and I gave him
      each sentence whole.} At “not coming back” my voice cracked, and I had to say it twice. {4|He nodded.
      Then he began to roll up the tape, very tightly, starting from the small numbers.}
    broken: >-
      My father held out his tape measure. “Where is the rest of my cloth?” he asked. As an adult, I can see
      that he was asserting his right to make informed decisions. I asked the doctor to start again.
    repaired: >-
      My father held out his tape measure. “Where is the rest of my cloth?” he asked. I looked at the door,
      but nobody came through it. I asked the doctor to start again.
    reason: >-
      The adult’s explanation pulls the reader out of the room at the moment of greatest pressure. The repair
      gives only what the girl saw and did.
  - text: >-
      {1|The stapler is still in my hand. The boy is watching me with a helpful, finished expression that I
      know from the inside,} and the man behind him has begun to sigh. {2|I put the bag down. “You did that
      fast,” I tell the boy. “It’s a lot to carry, though, and we have somebody whose job it is.” I ask which
      language, dial the interpreter line and call the pharmacist back. The call runs past closing time.} The
      grandmother holds the receiver with both hands, and it turns out that she has five questions, one of
      them about the aspirin she takes every morning. {3|Halfway through, I look around for her grandson. He
      has wandered over to the rack of sunglasses and is trying them on, one pair after another.}
    broken: >-
      The boy who is translating at my pharmacy counter waits while I remember the eye clinic. That day I
      finally told my father everything, and we took the bus home.
    repaired: >-
      The boy who is translating at my pharmacy counter waits while I remember the eye clinic. That day I
      finally told my father everything, and we took the bus home. Now, at the counter, I tell the boy that he
      can stop, and I call an interpreter.
    reason: >-
      Ending on the bus leaves the boy at the counter forever. The repair closes the frame, and what the
      writer does there shows what the memory taught her.
