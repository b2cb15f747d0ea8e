title: Walter’s Circle
note: An invented essay. Its people and figures are made up.
paragraphs:
  - text: >-
      The county has a form for people who look after a sick parent. It lists the tasks, such as bathing,
      feeding and giving medicine, with a box beside each for the minutes. {1|But caring for a parent takes
      far more time than the tasks add up to.} I could give a dozen brief examples, and they would look just
      like the form. {2|To see where the rest of the time goes, it is better to watch one person, my uncle
      Walter.}
    broken: >-
      Caring for a parent takes more time than the tasks add up to, falls mostly on daughters and is handled
      better in other countries. My uncle Walter’s life shows this.
    repaired: >-
      Caring for a parent takes more time than the tasks add up to. My uncle Walter’s life shows this.
    reason: >-
      One man in one town can show nothing about daughters or other countries. The repair keeps the one part
      of the claim that his case can support.
  - text: >-
      {1|Walter is fifty-eight and repairs lawn mowers in his garage. Three years ago his mother, my
      grandmother, had a stroke and moved into his dining room. Her mind is sharp, but she cannot stand up
      without an arm to pull on.} He filled in the county’s form honestly, and his total was two hours and ten
      minutes a day. {2|Last summer I slept on their sofa for six weeks, and I saw what the form had missed.}
    broken: >-
      My uncle Walter was born on a dairy farm, played trombone in high school and spent twelve years selling
      tires. For the past three years he has looked after his mother, who had a stroke.
    repaired: >-
      My uncle Walter is fifty-eight and works at home. For the past three years he has looked after his
      mother, who had a stroke.
    reason: >-
      The farm and the trombone have nothing to do with where a caregiver’s time goes. The repair gives only
      what the reader will need in order to follow his day.
  - text: >-
      {1|The first thing I learned is that no task comes alone.} On the form, “morning medicine” is five
      minutes. {2|One Tuesday I followed those five minutes from the beginning. The pills must be taken with
      food, so at seven Walter made oatmeal. The food must be eaten sitting up, so he moved her from the bed
      to the chair, waiting halfway until the room stopped spinning. She feeds herself with her left hand,
      slowly, and he will not take the spoon from her, because it is the last job she has. Then he counted out
      the pills and found only two of the blue ones left. The pharmacy kept him on hold and told him to call
      the doctor. The doctor’s office kept him on hold and told him to call the pharmacy. When he finally
      raised the garage door, it was twenty past nine, and a customer had come and gone.} Walter had not lied
      to the county. Handing his mother the pills did take five minutes. {3|But the task sat in the middle of
      more than two hours of preparing and waiting, and the form has no box for those.}
    broken: >-
      On Tuesday my uncle made oatmeal, moved his mother to her chair, gave her the pills and spent an hour on
      hold. Then he opened his repair shop.
    repaired: >-
      On Tuesday my uncle made oatmeal, moved his mother to her chair, gave her the pills and spent an hour on
      hold. A task that counts as five minutes had taken more than two hours.
    reason: >-
      Going on to the next event turns the example into a diary. The repair stops to say what the morning
      shows about a caregiver’s time.
  - text: >-
      {1|It took me a month to see that the care also fills the hours when Walter is doing nothing for her at
      all.} {2|I had noticed that he shops at the small, expensive grocery, and that he has changed to a
      barber he does not like. His fishing rods had cobwebs on them. One Saturday, when she had been fed and
      was happily insulting a baseball game, I suggested that we drive out to the lake. He took me into the
      garage and showed me a town map with a circle drawn on it in pencil. She had slid out of her chair once
      while he was across town, he said, and had lain on the floor for most of an hour. The circle was
      everywhere that he could get home from in ten minutes. The grocery and the barber were inside it. The
      lake was outside, and so was a woman named Carol, whom he had been seeing before the stroke. My
      grandmother did not need him once that afternoon.} {3|The time that care takes, then, includes all the
      time when it might be needed. By that count, Walter’s total is twenty-four hours.}
    broken: >-
      Care also fills the hours when my uncle has no task to do. Our neighbor has a similar problem, since her
      father phones her at work all day.
    repaired: >-
      Care also fills the hours when my uncle has no task to do. He has given up fishing, since the lake is
      more than ten minutes from his mother’s chair.
    reason: >-
      The neighbor arrives just as the reader was about to learn something new about Walter, and neither case
      gets shown. The repair stays with him and goes deeper.
  - text: >-
      {1|Walter may seem a special case, since he is a worrier and has no partner to take a turn.} I thought
      so until I listened to his support group, which meets by video. {2|Of the six other members, four were
      married and three had paid help. When he mentioned his circle, nobody asked what he meant. They gave
      their own numbers: fifteen minutes, twenty, five. One woman’s circle was the range of a baby monitor.}
    broken: >-
      My uncle never goes more than ten minutes from his mother. He may seem unusual, but I am sure that other
      caregivers are just the same.
    repaired: >-
      My uncle never goes more than ten minutes from his mother. He may seem unusual, but the six other
      caregivers in his support group each named a limit of their own.
    reason: >-
      “I am sure” asks the doubter to take the writer’s word. Six more people, even in one sentence, are a
      reason to think that Walter is not alone.
  - text: >-
      {1|This fall the county, going by its form, granted Walter an aide for half an hour each morning.} He is
      grateful, and he spends it on hold. {2|People who care for a parent lose their time in ways that a list
      of tasks cannot show, so help with the tasks gives little of it back. What they need is someone else to
      be the one who is nearby.} That mostly takes a free Saturday and a willingness to watch baseball.
    broken: >-
      The county now sends my uncle an aide for half an hour a day. Her name is Bernice, and my grandmother is
      teaching her about baseball.
    repaired: >-
      The county now sends my uncle an aide for half an hour a day. Like others who care for a parent, he has
      been given help with the tasks, when what he lacks is the freedom to leave.
    reason: >-
      Ending on Bernice makes this an essay about one family. The repair steps back out to the people for whom
      Walter has been standing in.
