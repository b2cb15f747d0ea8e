title: Mind the Atlases
note: An invented essay. Its bookshop and people are made up.
paragraphs:
  - text: >-
      {1|The door of Abara’s Used Books opens only halfway, because of the books behind it. A card taped to
      the glass says, “Push, then think thin.”} There is no counter in sight. {2|Anyone who wants to pay has
      to find Mrs. Abara, who sits upstairs at the very back,} and some customers have needed most of an
      afternoon. {3|It is the most cheerful mess in town, a shop where the books seem to have been left in
      charge.}
    broken: >-
      The bookshop’s door opens only halfway. Inside are a crowded front room, a staircase, one surprisingly
      tidy shelf and an owner who turns out to know where everything is.
    repaired: >-
      The bookshop’s door opens only halfway. Somewhere inside, upstairs and at the very back, sits the owner.
    reason: >-
      With every stop given away at the door, the reader has no reason to walk in. The repair says only where
      the route will end.
  - text: >-
      {1|One sideways step past the door, the noise of the street goes out like a match, and the air smells of
      cardboard and weak vanilla.} The front room must have walls, but I have never seen them. {2|On the left,
      paperbacks rise from banana boxes in waist-high stacks that lean on one another like friends leaving a
      party. On the right, an armchair has been given over to cookbooks, which sit in it up to the shoulders.
      Straight ahead, under a sign that says GARDENING, are a dozen murder mysteries and a guide to raising
      twins.} The floor slopes, and whenever a bus goes by, something somewhere slides gently off something
      else.
    broken: >-
      The front room smells of vanilla, and its paperbacks lean like friends leaving a party. Later there will
      be stairs that squeak in different notes and a desk with a dictionary for a leg.
    repaired: >-
      The front room smells of vanilla, and its paperbacks lean like friends leaving a party. Beside them, an
      armchair is filled to the shoulders with cookbooks.
    reason: >-
      The stairs and the desk have been spent before the walk reaches them. The repair uses only what is
      within reach, and leaves the later stops something to show.
  - text: >-
      {1|Behind the gardening sign, a staircase climbs to the right.} It was built for two people to pass, but
      atlases have taken half of every step, and the bulb is so dim that I go up mostly by ear and hand.
      {2|Each stair squeaks on a different note, so that a customer coming down in a hurry plays a little
      tune. Where the railing should be, my fingers travel over spines: rough cloth, cool leather, the
      tackiness of old tape. On the ninth step they sink into something warm, and it sneezes.} This is the
      cat, who sleeps on South America. Near the top, a loose map lifts in the draft and pats each visitor on
      the head.
    broken: >-
      The bookshop’s front room is stacked with paperbacks. A cat is asleep on an atlas on the ninth step.
    repaired: >-
      The bookshop’s front room is stacked with paperbacks. Behind them a staircase climbs to the right, and a
      cat is asleep on an atlas on the ninth step.
    reason: >-
      The reader is on the ninth step of a staircase that was never mentioned. A few words of direction join
      the two pictures into one building.
  - text: >-
      {1|At the head of the stairs, around a corner, is one perfect shelf. Thirty books about birds stand on
      it in order of height, their edges as level as a ruler, without a speck of dust.} A typed label reads,
      “Mr. Abara’s. Not for sale.” His reading glasses lie folded at one end. People lower their voices here.
      {2|So Mrs. Abara does know how to keep a shelf. The happy confusion downstairs begins to look like
      something that she has allowed, as a widow might leave a radio on.}
    broken: >-
      In the middle of the messy shop is one spotless shelf, which holds the books of the owner’s late
      husband. Past it are more funny heaps of paperbacks.
    repaired: >-
      In the middle of the messy shop is one spotless shelf, which holds the books of the owner’s late
      husband. Past it, the heaps of paperbacks look less like carelessness and more like company.
    reason: >-
      Going straight back to the joke leaves a sad shelf and a funny shop that do not fit together. The repair
      lets the corner change how the rest looks.
  - text: >-
      From the bird shelf, a last narrow aisle leads to the back window, and there the walk ends. {1|Mrs.
      Abara sits in two cardigans at a desk with a dictionary for one leg. On it lies a single open account
      book.} {2|Its corners have worn as round and soft as a pillow’s. Every line holds a title in tiny green
      handwriting, and after each title comes an address: “armchair, near the bottom,” or “ninth stair, under
      cat.” When a book slides, she crosses out the old address and writes in the new one. Some have moved
      five or six times. The earliest pages are in a different hand, square and black, and give only shelf
      numbers.} A man ahead of me asks for a book on beekeeping. She runs a finger down one page and tells him
      that it is holding the door. {3|From beside her chair I can see back along the aisle, past the glasses
      and down the stairwell to a corner of the banana boxes, every leaning stack of it known by name. The man
      starts down, and the stairs play their tune.}
    broken: >-
      The walk through the untidy bookshop ends at the back, in a small room where the owner keeps a mop and
      some spare light bulbs.
    repaired: >-
      The walk through the untidy bookshop ends at the back, at a desk where the owner keeps a list of exactly
      where every book has landed.
    reason: >-
      The mop is there only because its room came last. The list changes the meaning of everything on the way,
      which makes it worth walking to.
