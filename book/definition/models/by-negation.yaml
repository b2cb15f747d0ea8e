title: Four Thousand Dollars
note: An invented essay. Its family and their debts are made up.
paragraphs:
  - text: >-
      Nine years ago my cousin Denny borrowed four thousand dollars from my uncle Ray and four thousand from
      my mother, to buy a food truck. There was never any truck. {1|“Oh, I forgave him long ago,” Uncle Ray
      likes to say. “I never even think about it. Anyway, he was just a kid.”} The family considers Ray a
      saint. {2|I think that he has mixed up forgiveness with two easier things, forgetting and excusing.}
    broken: Forgiveness is not forgetting, and it is not excusing.
    repaired: >-
      “I forgave him,” my uncle says of the cousin who cheated him. “I never think about it, and he was just a
      kid.” But forgiveness is not forgetting, and it is not excusing.
    reason: >-
      With nobody holding the wrong meanings, the writer seems to be arguing with an empty room. One real
      speaker shows that the confusion exists.
  - text: >-
      {1|Forgiveness is most often confused with forgetting, and it is easy to see why.} We say “forgive and
      forget” in one breath, and both end with a person who is no longer angry. {2|But last month I found my
      seventh-grade diary, in which I swear to hate a girl named Paige until I die. It does not say what she
      did, and I have no idea. If I met her tomorrow I would be perfectly friendly. It would be strange to
      admire me for this. I lost my anger as I lose umbrellas, and if somebody reminded me of the facts I
      might pick it right up again.} {3|What is missing is a choice. Forgetting happens to you, and forgiving
      has to be something that you do.}
    broken: >-
      Many people think that forgiving is the same as forgetting. They are wrong, because the two are
      completely different.
    repaired: >-
      Many people think that forgiving is the same as forgetting. But I have forgotten what my seventh-grade
      enemy did, and I never chose to let it go. It simply fell out of my head.
    reason: >-
      “Completely different” only repeats that the meaning is wrong. A case of forgetting without forgiving
      lets the reader see it, and shows what is missing: a choice.
  - text: >-
      {1|Excusing is much harder to tell from forgiving, because it is also a choice, and it uses the same
      words. When my coworker Imani leaves me alone with the lunch rush and I decide to say, “It’s all right,”
      a listener could not know which one I am doing.} {2|Suppose that she was late because her son had an
      asthma attack. Then “It’s all right” means that I have looked at the facts and found that she did
      nothing wrong. She has an excuse, and she would be insulted if I offered to forgive her. Now suppose
      that she was late because she felt like finishing a movie and knew that I would cover. There is no
      excuse to find. If I want to go on excusing her, I will have to make one up, as my uncle does when he
      says that Denny was just a kid. Denny was thirty-four.} Only here, where the excuses run out, is there
      any work for forgiveness to do. {3|Excusing lacks the judgment that a wrong was done. To forgive people,
      you first have to blame them.}
    broken: >-
      Forgetting is not forgiving, because it can happen without a choice. Excusing is not forgiving either,
      because people sometimes excuse without really choosing to.
    repaired: >-
      Forgetting is not forgiving, because it can happen without a choice. Excusing is not forgiving either,
      because even when it is chosen, it denies that any wrong was done.
    reason: >-
      Two rejections for one reason leave the writer with a single clue. The repair finds a second trait, and
      the boundary tightens.
  - text: >-
      I now have two clues. {1|From forgetting I learned that forgiveness must be chosen, and from excusing I
      learned that it must admit the wrong.} The two pull against each other, since the more clearly you see
      what was done to you, the less you feel like choosing. That is why the real thing is rare.
      {2|Forgiveness is a decision to stop collecting a debt that you still believe you were owed.}
    broken: >-
      Forgiveness must be chosen, and it must admit the wrong. It is, then, neither forgetting nor excusing,
      but something much deeper.
    repaired: >-
      Forgiveness must be chosen, and it must admit the wrong. It is, then, a decision to stop collecting a
      debt that you still believe you were owed.
    reason: >-
      “Something much deeper” could not decide a single case. The repair names a larger group, decisions, and
      says which decision this is.
  - text: >-
      I have seen it once. {1|My mother kept Denny’s IOU on the refrigerator for six years, and she left any
      room that he entered. Then one Sunday, for reasons she has never told me, she took it down and drove to
      his apartment. “You lied to me, and it was a rotten thing to do,” she said. She handed him the paper.
      “Dinner is at six.” She can still tell you the amount, and she would not lend him bus fare. But she has
      never brought it up again, and he has a regular chair at our table.} {2|Uncle Ray has only excused Denny
      and tried to forget him, which may be why he is always busy on Sundays.} The family still thinks of my
      mother as the hard one.
    broken: >-
      My mother truly forgave the cousin who took her money. As the years passed it slipped her mind, and now
      he comes to dinner.
    repaired: >-
      My mother truly forgave the cousin who took her money. She told him that it was a rotten thing to do and
      handed back his IOU, and now he comes to dinner.
    reason: >-
      A debt that slips the mind has been forgotten, which is the first meaning that the essay threw out. In
      the repair she names the wrong and makes a choice, so only the new meaning fits.
