title: Lane Six
note: An invented essay. Its store, customers and figures are made up.
paragraphs:
  - text: >-
      On a Saturday, {1|about two hundred customers come through my lane at Brandt’s Market}. I was trained to
      treat them all alike, and for a month I annoyed most of them. Things improved when I began asking myself
      one question as each cart rolled up: {2|what does this person most want from me?} I have found only
      three answers. {3|Sprinters want speed, Auditors want accuracy, and Visitors want company.} {4|A cashier
      has to tell them apart, because good service for one is bad service for the other two.}
    broken: Many customers come through my checkout lane. Three kinds are Sprinters, Auditors and Visitors.
    repaired: >-
      Many customers come through my checkout lane. Sorted by what they most want from me, they are Sprinters,
      who want speed, Auditors, who want accuracy, and Visitors, who want company.
    reason: >-
      With no sorting question, the reader cannot tell why there are three types or whether any are missing.
      In the repair, each type is one answer to the same question.
  - text: >-
      {1|Sprinters want me to take as little of their day as possible.} {2|You can spot them by their hands
      and eyes. The card is out before the first item is scanned, and they are looking at the door.} {3|My
      fastest is a nurse who comes in at ten to seven with a yogurt and a banana, bar codes already facing me.
      In a year she has said perhaps forty words, all of them “thanks.” I once asked how her morning was
      going, and she looked at me as if I had stepped in front of her car.} {4|The kind thing to do for a
      Sprinter is to keep quiet and move my hands.}
    broken: >-
      The first type of customer is the Sprinter. Sprinters want good service and would like to get home at
      some point.
    repaired: >-
      The first type of customer is the Sprinter. Sprinters want speed above all, and will give up
      conversation and even a discount to get it.
    reason: >-
      Everyone in the store wants good service, so nobody is left for the other two types. The repair draws a
      line that some customers fall outside.
  - text: >-
      {1|Auditors will gladly give up speed, because what they want is the right total.} {2|Their hands hold
      coupons or a list, and their eyes never leave my screen.} {3|Mrs. Adeyemi, who feeds five people on one
      paycheck, adds up her cart as she shops and knows the answer before I do. When the register charged her
      full price for sale rice, she caught it before the bag had reached the end of the belt. I was a little
      insulted, until she explained that the two dollars was somebody’s lunch.} {4|For an Auditor I slow down,
      turn the screen outward and say each discount aloud.}
    broken: >-
      Sprinters are the customers who want speed. The second type is the customers who bring small children.
    repaired: >-
      Sprinters are the customers who want speed. The second type is the customers who want the right total,
      however long it takes.
    reason: >-
      The question has slipped from what people want to whom they bring, so a father in a hurry belongs in two
      paragraphs. The repair asks the first question again and gets a new answer.
  - text: >-
      {1|Visitors want a minute of being known, and the groceries are partly an excuse.} {2|Their hands are
      empty, since the wallet will not appear until I ask for it, and their eyes are on my face.} They will
      pass an open lane to wait in mine. {3|Teo, who drives a tow truck alone all night, buys one can of cat
      food every morning when a case would be cheaper. I have followed that cat through two operations. If I
      ring him up in ten seconds, he leaves looking as though he has been shortchanged.} {4|With a Visitor I
      ask one real question, and I try to remember the answer until next time.}
    broken: >-
      Some customers want speed, and some want accuracy. Last come the Others, who include talkers, tourists
      and anyone buying a balloon.
    repaired: >-
      Some customers want speed, and some want accuracy. Last come the Visitors, who want a minute of company.
    reason: >-
      Talkers, tourists and balloon buyers give no shared answer to the sorting question, so nothing true can
      be said of them all. The Visitors have an answer of their own.
  - text: >-
      {1|For a long time I could not place Mr. Finch. He brings coupons and disputes a price on every trip,
      like an Auditor, yet he waits for my lane, like a Visitor.} I considered giving him a category of his
      own. Then one day he questioned the price of tea, and to save time I took off the fifty cents without
      checking. An Auditor would have been satisfied. Mr. Finch looked so let down that {2|I went back to my
      question. What did he want? He had won fifty cents and lost the conversation. Later he told me that his
      wife used to clip the coupons, and that they had argued happily about prices all their married life.}
      {3|He is a Visitor who knows only one way to start talking. My signs can mislead, and when they disagree
      I go by what disappoints a person.} These days I defend the price of tea for a full minute before I give
      in.
    broken: >-
      Mr. Finch disputes prices like a customer who wants accuracy, yet he lingers like one who wants company.
      Some people just do not fit into categories.
    repaired: >-
      Mr. Finch disputes prices like a customer who wants accuracy, yet he lingers like one who wants company.
      When I gave in quickly he looked let down, so company is what he comes for.
    reason: >-
      The system meets its one test and gives up, which throws doubt on the three paragraphs before. The
      repair looks for better evidence and places him.
  - text: >-
      {1|Side by side, the three types show a pattern. Each is guarding whatever they have least of: time,
      money or company.} Brandt’s posts one number for each cashier, items scanned per minute, and so it
      counts only what I do for Sprinters. Next spring it will replace four lanes with machines. {2|The store
      should keep enough of us to do the work that its number misses.} A machine may suit the nurse, and Mrs.
      Adeyemi can watch its screen as well as mine, but it will not argue with Mr. Finch about tea.
    broken: >-
      My customers want speed, accuracy or company. Of the three types, I like the ones who want company best.
    repaired: >-
      My customers want speed, accuracy or company. Each of the three types is guarding whatever it has least
      of: time, money or someone to talk to.
    reason: >-
      Naming a favorite needs only one of the types. The repaired ending needs all three, because the pattern
      shows only when they are side by side.
