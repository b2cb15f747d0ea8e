title: Twenty Minutes on the Curb
note: An invented essay. Its people and places are made up, though the repair is the usual one for a tire with an inner tube.
paragraphs:
  - text: >-
      {1|The first time my bicycle had a flat, I pushed it three miles to my shift at the cannery} and lost an
      hour’s pay. At lunch a forklift driver named Odalys turned it upside down and showed me what I am about
      to show you. {2|In about twenty minutes, with a patch that costs less than a bus fare, you can make a
      punctured tube hold air again.} {3|You will find the hole, seal it, and put the wheel back together.}
    broken: First, push a lever under the edge of the tire. Next, hook it onto a spoke.
    sound: In about twenty minutes, with a patch that costs less than a bus fare, you can make a punctured tube hold air again.
    reason: The steps begin before the reader knows where they lead. A beginner cannot tell what is being made, how long it takes or whether it is the job they need.
  - text: >-
      Lay out {1|a pump with a gauge, two tire levers, a pen, a rag and a patch kit}. The kit should hold
      patches, sandpaper and glue. {2|The levers are flat plastic sticks for lifting the tire over the rim,
      the metal hoop of the wheel. The tube is the soft ring inside the tire, and the valve is the stem where
      air goes in.} Bicycles differ, so use the maker’s guide to {3|take off the wheel and let any remaining
      air out of the valve} before you begin.
    broken: All you need is a pump and a patch kit.
    sound: Lay out a pump with a gauge, two tire levers, a pen, a rag and a patch kit.
    reason: The very first step calls for levers. The reader learns this on the curb, with the wheel already off.
  - text: >-
      {1|Your first goal is to find the hole and whatever made it.} {2|Slide one lever under the edge of the
      tire and pry that edge over the rim. Put the second lever in beside it and run it around} until one
      whole side of the tire is loose. Unscrew the valve’s cap, and its nut if it has one. Push the valve
      through the rim and pull out the tube. Pump the tube until it is plump, then pass it slowly in front of
      your lips, which can feel a leak too small to hear. Draw a circle around the spot, wider than a patch.
      Now comes the step that Odalys did so quickly I missed it. {3|The thorn or glass may still be in the
      tire, ready to puncture your mended tube or your finger. Wipe the rag around the inside until it snags,
      and pull out what you find.} If nothing snags on two slow trips around, the thorn has probably dropped
      out. Let the air out again. {4|You should now have a flat tube with a circle on it, and a clean tire.}
    broken: Feel for the leak and circle it. You should have pumped some air in before this, after taking the tube out.
    sound: Pump the tube until it is plump, then pass it slowly in front of your lips, which can feel a leak too small to hear.
    reason: The sentences run in the opposite order to the work. A reader who acts on each as it comes is searching for air from an empty tube that is still inside the tire.
  - text: >-
      {1|Before you open the glue, know that a patch laid on wet glue will slide off, and you will have wasted
      it.} This is hard to believe, because most glue you have used worked the other way. I ruined two patches
      while Odalys ate her sandwich and watched. Spit and skin oil weaken the bond too, so never blow on the
      glue or test it with a finger. {2|Sand the rubber inside your circle until it loses its shine. Squeeze
      out a pea of glue and spread it thinly, a little wider than the patch. Then put the tube down and wait
      about five minutes.} Tilt the tube toward the light. {3|Wet glue is glossy, and glue that is ready looks
      dull all over}, like a dry spot on a sidewalk. When you see that, peel the foil from a patch, holding it
      by the edge. Center the side that the foil covered on the hole, and press with both thumbs for a full
      minute, working from the middle outward. Leave the clear film on top where it is. Now bend the tube
      gently and look at the border of the patch. It should bend with the rubber. {4|If an edge lifts, pull
      the patch off, go back to the sandpaper} and start again with a new one. More glue under the old one
      will not save it.
    broken: Spread the glue and press on the patch. Be sure that the glue has dried first, or the patch will be ruined.
    sound: Before you open the glue, know that a patch laid on wet glue will slide off, and you will have wasted it.
    reason: People follow directions one sentence at a time. This warning reaches them with their thumbs already on the patch.
  - text: >-
      {1|With the patch holding}, give the tube two or three strokes of air, just enough to make it round.
      Leave the levers on the ground, because they can pinch a new hole. {2|Drop the valve through its hole in
      the rim and tuck the rest of the tube inside the tire. Roll the loose edge of the tire back over the rim
      with your palms. Go once around the wheel to see that no tube peeks out. Pump to a pressure within the
      limits printed on the tire.} Finally, {3|replace the valve’s nut and cap, fasten the wheel as the
      maker’s guide directs, and reconnect the brake if you opened it}. Squeeze the brake to be sure that it
      stops the wheel.
    broken: Now just put everything back together, and you’re done.
    sound: Drop the valve through its hole in the rim and tuck the rest of the tube inside the tire.
    reason: A whole stage has been squeezed into one word, “everything.” The directions stop while the beginner’s wheel is still in pieces.
  - text: >-
      Press the tire with your thumb, pack up your tools, and press it again. {1|If it is just as hard, ride;
      if it is still hard tomorrow, the patch is good.} A tire that softens has a second hole or a loose
      patch, and you know how to find either. My back tube has four patches now. {2|I used to ride only as far
      from home as I was willing to walk back.} Last Sunday I rode out to the reservoir, nineteen miles, with
      the kit in my pocket.
    broken: Put your tools away. That is how you patch a bicycle tube.
    sound: If it is just as hard, ride; if it is still hard tomorrow, the patch is good.
    reason: The opening promised a tube that holds air. With no test, the reader finds out whether they have one a mile down the road.
